import { DOUBLE_TAP } from '@/constants/layout';
import { useId } from 'react';
import type { GestureResponderEvent } from 'react-native';

type OnPress = (event: GestureResponderEvent) => void;

let last = { control: '', at: -Infinity, x: 0, y: 0 };

/**
 * Drops the second tap of a double tap, whichever control it lands on. A tap anywhere else acts at once, and so does
 * a key or a screen reader, which have no place. A control that `repeats` takes both of its own taps.
 */
export function useSingleTap(onPress: OnPress | null | undefined, repeats = false): OnPress {
  const control = useId();
  return (event) => {
    const { pageX: x = 0, pageY: y = 0 } = event?.nativeEvent ?? {};
    if (x !== 0 || y !== 0) {
      // It uses the touch's own time, since the handler is late by however long the first tap kept the app busy.
      const at = event.nativeEvent.timestamp ?? event.timeStamp;
      const isSecond = at - last.at < DOUBLE_TAP.ms && Math.hypot(x - last.x, y - last.y) < DOUBLE_TAP.points;
      if (isSecond && !(repeats && control === last.control)) return;
      last = { control, at, x, y };
    }
    onPress?.(event);
  };
}
