import { TrueColors } from '@/components/ui/true-colors';
import { InkImage } from '@/features/imaging/components/ink-image';
import { dragged, magnification, visibleRect, zoomed } from '@/features/imaging/crop';
import { MARGIN_LEVELS } from '@/features/imaging/margin';
import { cropKey } from '@/features/imaging/recipe';
import type { Frame, Picture, Rect } from '@/features/imaging/types';
import { useColors } from '@/hooks/use-colors';
import { Image } from 'expo-image';
import { useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useCropGestures } from '../hooks/use-crop-gestures';
import type { FramingEditor } from '../hooks/use-framing';
import { useOriginal } from '../hooks/use-original';

/** The dimming is a border round the frame, wide enough to reach the stage's edges. */
const DIMMED_WIDTH = 1000;
const BEZEL = 2;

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
  /** The device's picture lies here on the stage. */
  frame: Rect;
  editor: FramingEditor;
  /** This dither of the editor's recipe shows over the original. */
  effect: Frame | undefined;
  onEffectError(): void;
}

/** Fills its parent. The original lies under the frame and shows dimmed all round it, so that there is more to drag to. */
export function CropViewport({ picture, frame, editor, effect, onEffectError }: CropViewportProps): ReactElement {
  const { recipe, live: liveCrop, reframe } = editor;
  const original = useOriginal(picture);
  const colors = useColors();
  const background = MARGIN_LEVELS[recipe.margin];
  const stage = useRef<View>(null);
  const size = { width: frame.width, height: frame.height };
  const source = { width: picture.width, height: picture.height };
  const effectCrop = cropKey(recipe);
  const gesture = useCropGestures(stage, frame, source, editor);
  const around = (width: number) => ({
    left: frame.left - width,
    top: frame.top - width,
    width: frame.width + width * 2,
    height: frame.height + width * 2,
    borderWidth: width,
  });

  function step(name: string): void {
    const { factor, dx, dy } = STEP_ACTIONS[name as keyof typeof STEP_ACTIONS];
    const centre = { x: size.width / 2, y: size.height / 2 };
    reframe(dragged(zoomed(liveCrop.get(), factor, centre, source, size), dx, dy, source, size));
  }

  // It has about the viewport's size and is centred in it, so that the transforms turn about the viewport's centre.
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

  const centred = {
    left: frame.left + (size.width - layout.width) / 2,
    top: frame.top + (size.height - layout.height) / 2,
  };

  return (
    <GestureDetector gesture={gesture}>
      <TrueColors ref={stage} style={styles.stage}>
        <View
          testID="crop-margin"
          style={[styles.layer, frame, { backgroundColor: `rgb(${background}, ${background}, ${background})` }]}
        />
        <Animated.View style={[styles.layer, layout, centred, placement]}>
          <Image
            source={{ uri: original }}
            style={layout}
            contentFit="fill"
            cachePolicy="none"
            allowDownscaling={false}
            accessibilityLabel=""
          />
        </Animated.View>
        <View style={[styles.layer, around(DIMMED_WIDTH), { borderColor: colors.page, opacity: 0.7 }]} />
        <View style={[styles.layer, around(BEZEL), { borderColor: colors.muted }]} />
        <View
          testID="crop-viewport"
          collapsable={false}
          accessible
          role="img"
          aria-label={`${effect ? 'Preview effect' : 'Original'}. Drag to move the picture, and pinch to zoom.`}
          accessibilityActions={Object.entries(STEP_ACTIONS).map(([name, { label }]) => ({ name, label }))}
          onAccessibilityAction={(event) => step(event.nativeEvent.actionName)}
          style={[styles.frame, frame]}
        >
          <Animated.View style={[styles.layer, size, onlyOverItsCrop]}>
            {effect && (
              <InkImage testID="preview-effect" picture={effect.shown} size={size} label="" onError={onEffectError} />
            )}
          </Animated.View>
        </View>
      </TrueColors>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, overflow: 'hidden' },
  frame: { position: 'absolute' },
  layer: { position: 'absolute', pointerEvents: 'none' },
});
