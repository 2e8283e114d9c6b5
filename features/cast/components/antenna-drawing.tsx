import { useColors } from '@/hooks/use-colors';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import Svg, { Circle, Rect } from 'react-native-svg';

/** An iPhone's antenna is at its top edge. Other phones vary, and most have it in the upper half of the back. */
const ANTENNA = Platform.OS === 'ios' ? { y: 16, place: 'top edge' } : { y: 38, place: 'upper back' };

export const WHERE_TO_TOUCH = `Touch with the phone's ${ANTENNA.place}`;

/** Draws the back of this phone, with the spot that must touch the device. */
export function AntennaDrawing(): ReactElement {
  const { body, muted } = useColors();
  const spot = { cx: 40, cy: ANTENNA.y, stroke: body, strokeWidth: 1.5 };
  return (
    <Svg testID="antenna-drawing" width={80} height={96} fill="none">
      <Rect x={20} y={10} width={40} height={76} rx={8} stroke={muted} strokeWidth={2} />
      <Rect x={24.5} y={14.5} width={7} height={10} rx={3.5} stroke={muted} strokeWidth={1.5} />
      <Circle {...spot} r={3} fill={body} />
      <Circle {...spot} r={8} />
      <Circle {...spot} r={12.5} opacity={0.4} />
    </Svg>
  );
}
