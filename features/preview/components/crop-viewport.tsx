import { InkImage } from '@/features/imaging/components/ink-image';
import { dragged, magnification, visibleRect, zoomed } from '@/features/imaging/crop';
import type { Crop, Frame, Picture, Size } from '@/features/imaging/types';
import { Image } from 'expo-image';
import { useRef, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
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

interface CropFrameProps {
  picture: Picture;
  size: Size;
  /** The crop on screen, which gestures change on the UI thread. */
  liveCrop: SharedValue<Crop>;
  /** The dither to show over the original, and the crop that it was made from. */
  effect: { frame: Frame; crop: Crop } | null;
  onCropEnd(crop: Crop): void;
  onEffectError(): void;
}

export function CropFrame({ picture, size, liveCrop, effect, onCropEnd, onEffectError }: CropFrameProps): ReactElement {
  const frameRef = useRef<View>(null);
  const pinchOrigin = useSharedValue({ x: 0, y: 0 });
  const source = { width: picture.width, height: picture.height };
  const effectCrop = effect?.crop;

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
    scheduleOnRN(onCropEnd, liveCrop.get());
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
  useWheelZoom(frameRef, zoom, end);

  function step(name: string): void {
    const { factor, dx, dy } = STEP_ACTIONS[name as keyof typeof STEP_ACTIONS];
    const centre = { x: size.width / 2, y: size.height / 2 };
    const crop = dragged(zoomed(liveCrop.get(), factor, centre, source, size), dx, dy, source, size);
    liveCrop.set(crop);
    onCropEnd(crop);
  }

  // Laid out at about the frame's size and centred in it, so that the transforms turn about the frame's centre.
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
    const { x, y, scale, rotation } = liveCrop.get();
    const isSame = effectCrop?.x === x && effectCrop.y === y && effectCrop.scale === scale;
    return { opacity: isSame && effectCrop.rotation === rotation ? 1 : 0 };
  });

  return (
    <GestureDetector gesture={gesture}>
      <View
        ref={frameRef}
        testID="crop-frame"
        collapsable={false}
        accessible
        role="img"
        aria-label={`${effect ? 'Preview effect' : 'Original'}. Drag to move the picture, and pinch to zoom.`}
        accessibilityActions={Object.entries(STEP_ACTIONS).map(([name, { label }]) => ({ name, label }))}
        onAccessibilityAction={(event) => step(event.nativeEvent.actionName)}
        style={[styles.frame, size]}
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
            source={{ uri: picture.uri }}
            style={layout}
            contentFit="fill"
            cachePolicy="none"
            allowDownscaling={false}
            accessibilityLabel=""
          />
        </Animated.View>
        <Animated.View style={[styles.layer, size, onlyOverItsCrop]}>
          {effect && (
            <InkImage
              testID="preview-effect"
              picture={effect.frame.shown}
              size={size}
              label=""
              onError={onEffectError}
            />
          )}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  // White in both themes, since the dither flattens transparency onto white.
  frame: { overflow: 'hidden', backgroundColor: 'white' },
  layer: { position: 'absolute', pointerEvents: 'none' },
});
