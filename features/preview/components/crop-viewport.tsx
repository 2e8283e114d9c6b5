import { InkImage } from '@/features/imaging/components/ink-image';
import { dragged, magnification, visibleRect, zoomed } from '@/features/imaging/crop';
import { MARGIN_LEVELS } from '@/features/imaging/margin';
import { cropKey } from '@/features/imaging/recipe';
import type { Frame, Picture, Size } from '@/features/imaging/types';
import { Image } from 'expo-image';
import { useRef, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { FramingEditor } from '../hooks/use-framing';
import { useOriginal } from '../hooks/use-original';
import { useWheelZoom } from '../hooks/use-wheel-zoom';

/** Phones give a pinch's focus within the view, and browsers within the window. */
const IS_FOCUS_IN_WINDOW = Platform.OS === 'web';

const STEP_ACTIONS = {
  zoomIn: { label: 'Zoom in', factor: 1.25, dx: 0, dy: 0 },
  zoomOut: { label: 'Zoom out', factor: 0.8, dx: 0, dy: 0 },
  moveLeft: { label: 'Move left', factor: 1, dx: -40, dy: 0 },
  moveRight: { label: 'Move right', factor: 1, dx: 40, dy: 0 },
  moveUp: { label: 'Move up', factor: 1, dx: 0, dy: -40 },
  moveDown: { label: 'Move down', factor: 1, dx: 0, dy: 40 },
};

interface CropViewportProps {
  picture: Picture;
  size: Size;
  editor: FramingEditor;
  /** The dither of the editor's recipe, to show over the original. */
  effect: Frame | undefined;
  onEffectError(): void;
}

export function CropViewport({ picture, size, editor, effect, onEffectError }: CropViewportProps): ReactElement {
  const { recipe, live: liveCrop, reframe } = editor;
  const original = useOriginal(picture);
  const ground = MARGIN_LEVELS[recipe.margin];
  const viewportRef = useRef<View>(null);
  const pinchOrigin = useSharedValue({ x: 0, y: 0 });
  const source = { width: picture.width, height: picture.height };
  const effectCrop = cropKey(recipe);

  const zoom = (factor: number, focus: { x: number; y: number }) => {
    'worklet';
    liveCrop.set(zoomed(liveCrop.get(), factor, focus, source, size));
  };
  const drag = (dx: number, dy: number) => {
    'worklet';
    liveCrop.set(dragged(liveCrop.get(), dx, dy, source, size));
  };
  const end = () => {
    'worklet';
    scheduleOnRN(reframe, liveCrop.get());
  };
  const gesture = Gesture.Simultaneous(
    Gesture.Pan()
      .withTestId('crop-drag')
      .averageTouches(true)
      .minDistance(2)
      .onChange((event) => drag(event.changeX, event.changeY))
      .onEnd(end),
    Gesture.Pinch()
      .withTestId('crop-pinch')
      .onTouchesDown(({ changedTouches: [touch] }) => {
        if (IS_FOCUS_IN_WINDOW && touch)
          pinchOrigin.set({ x: touch.absoluteX - touch.x, y: touch.absoluteY - touch.y });
      })
      .onChange((event) => {
        const origin = pinchOrigin.get();
        zoom(event.scaleChange, { x: event.focalX - origin.x, y: event.focalY - origin.y });
      })
      .onEnd(end),
  );
  useWheelZoom(viewportRef, zoom, end);

  function step(name: string): void {
    const { factor, dx, dy } = STEP_ACTIONS[name as keyof typeof STEP_ACTIONS];
    const centre = { x: size.width / 2, y: size.height / 2 };
    reframe(dragged(zoomed(liveCrop.get(), factor, centre, source, size), dx, dy, source, size));
  }

  // Laid out at about the viewport's size and centred in it, so that the transforms turn about the viewport's centre.
  const base = Math.max(size.width / picture.width, size.height / picture.height);
  const layout = { width: picture.width * base, height: picture.height * base };
  const placement = useAnimatedStyle(() => {
    const crop = liveCrop.get();
    const { left, top, width, height } = visibleRect(crop, source, size);
    return {
      transform: [
        { rotate: `${crop.rotation * 90}deg` },
        { scale: magnification(crop, source, size) / base },
        { translateX: (source.width / 2 - left - width / 2) * base },
        { translateY: (source.height / 2 - top - height / 2) * base },
      ],
    };
  });
  const onlyOverItsCrop = useAnimatedStyle(() => {
    return { opacity: cropKey(liveCrop.get()) === effectCrop ? 1 : 0 };
  });

  return (
    <GestureDetector gesture={gesture}>
      <View
        ref={viewportRef}
        testID="crop-viewport"
        collapsable={false}
        accessible
        role="img"
        aria-label={`${effect ? 'Preview effect' : 'Original'}. Drag to move the picture, and pinch to zoom.`}
        accessibilityActions={Object.entries(STEP_ACTIONS).map(([name, { label }]) => ({ name, label }))}
        onAccessibilityAction={(event) => step(event.nativeEvent.actionName)}
        style={[styles.viewport, size, { backgroundColor: `rgb(${ground}, ${ground}, ${ground})` }]}
      >
        <Animated.View
          style={[
            styles.layer,
            layout,
            { left: (size.width - layout.width) / 2, top: (size.height - layout.height) / 2 },
            placement,
          ]}
        >
          <Image
            source={{ uri: original }}
            style={layout}
            contentFit="fill"
            cachePolicy="none"
            allowDownscaling={false}
            accessibilityLabel=""
          />
        </Animated.View>
        <Animated.View style={[styles.layer, size, onlyOverItsCrop]}>
          {effect && (
            <InkImage testID="preview-effect" picture={effect.shown} size={size} label="" onError={onEffectError} />
          )}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { overflow: 'hidden' },
  layer: { position: 'absolute', pointerEvents: 'none' },
});
