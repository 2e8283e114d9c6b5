import { dragged, zoomed } from '@/features/imaging/crop';
import type { Point, Rect, Size } from '@/features/imaging/types';
import type { RefObject } from 'react';
import { Platform, type View } from 'react-native';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { FramingEditor } from './use-framing';
import { useWheelZoom } from './use-wheel-zoom';

/** Phones give a pinch's focus within the view, and browsers within the window. */
const IS_FOCUS_IN_WINDOW = Platform.OS === 'web';

/** Drag, pinch and double tap work anywhere on `stage`. `frame` is the part of it that the device will show. */
export function useCropGestures(
  stage: RefObject<View | null>,
  frame: Rect,
  picture: Size,
  editor: FramingEditor,
): ComposedGesture {
  const { live, reframe, toggleZoom } = editor;
  const stageOrigin = useSharedValue({ x: 0, y: 0 });
  const zoom = (factor: number, { x, y }: Point) => {
    'worklet';
    live.set(zoomed(live.get(), factor, { x: x - frame.left, y: y - frame.top }, picture, frame));
  };
  const end = () => {
    'worklet';
    scheduleOnRN(reframe, live.get());
  };
  useWheelZoom(stage, zoom, end);

  return Gesture.Simultaneous(
    Gesture.Pan()
      .withTestId('crop-drag')
      .averageTouches(true)
      .minDistance(2)
      .onChange(({ changeX, changeY }) => live.set(dragged(live.get(), changeX, changeY, picture, frame)))
      .onEnd(end),
    Gesture.Pinch()
      .withTestId('crop-pinch')
      .onTouchesDown(({ changedTouches: [touch] }) => {
        if (IS_FOCUS_IN_WINDOW && touch)
          stageOrigin.set({ x: touch.absoluteX - touch.x, y: touch.absoluteY - touch.y });
      })
      .onChange(({ scaleChange, focalX, focalY }) => {
        const origin = stageOrigin.get();
        zoom(scaleChange, { x: focalX - origin.x, y: focalY - origin.y });
      })
      .onEnd(end),
    Gesture.Tap()
      .withTestId('crop-double-tap')
      .numberOfTaps(2)
      // Two quick drags are no double tap.
      .maxDistance(24)
      .onEnd(({ x, y }) => scheduleOnRN(toggleZoom, { x: x - frame.left, y: y - frame.top }, frame)),
  );
}
