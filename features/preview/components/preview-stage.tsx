import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { onWholePixels } from '@/features/imaging/components/ink-image';
import { fitInside, turned } from '@/features/imaging/crop';
import type { Frame, Picture, Size } from '@/features/imaging/types';
import { useColors } from '@/hooks/use-colors';
import { useMeasuredSize } from '@/hooks/use-measured-size';
import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import type { FramingEditor } from '../hooks/use-framing';
import { CropViewport } from './crop-viewport';

const BEZEL = 6;
/** A tool's button, and its gap from the picture. */
const TOOL_ROOM = 50;

interface PreviewStageProps {
  picture: Picture;
  panel: Size;
  editor: FramingEditor;
  /** The dither to show over the original. */
  effect: Frame | undefined;
  isPreparing: boolean;
  onEffectError(): void;
}

/** The tools keep to the lower corners, and the picture goes between or above them, whichever makes it larger. */
function placeViewport(panel: Size, stage: Size): { size: Size; isAboveTools: boolean } {
  const [width, height] = [stage.width - BEZEL * 2, stage.height - BEZEL * 2];
  const between = fitInside(panel, { width: width - TOOL_ROOM * 2, height });
  const above = fitInside(panel, { width, height: height - TOOL_ROOM });
  const isAboveTools = above.width >= between.width;
  return { size: onWholePixels(isAboveTools ? above : between), isAboveTools };
}

export function PreviewStage(props: PreviewStageProps): ReactElement {
  const { picture, panel, editor, effect, isPreparing, onEffectError } = props;
  const [stage, onLayout] = useMeasuredSize();
  const color = useColors().body;
  const placed = stage && placeViewport(panel, stage);
  const hasMargin = editor.recipe.scale < 1;

  return (
    <View className="min-h-40 flex-1 px-5 pt-1">
      <View testID="crop-stage" className="flex-1 items-center justify-center" onLayout={onLayout}>
        {placed && (
          <View
            className="rounded-xl bg-line"
            style={{ padding: BEZEL, marginBottom: placed.isAboveTools ? TOOL_ROOM : 0 }}
          >
            <CropViewport
              picture={picture}
              size={placed.size}
              editor={editor}
              effect={effect}
              onEffectError={onEffectError}
            />
            {isPreparing && (
              <View
                accessible
                role="progressbar"
                aria-label="Preparing the preview"
                className="absolute right-3 top-3 rounded-full bg-page p-1.5"
              >
                <ActivityIndicator size="small" color={color} aria-hidden />
              </View>
            )}
          </View>
        )}
        <View
          className="absolute bottom-0 w-full flex-row items-center justify-between"
          style={{ pointerEvents: 'box-none', maxWidth: placed?.isAboveTools ? 500 : undefined }}
        >
          <Button
            icon={hasMargin ? 'maximize-2' : 'minimize-2'}
            iconOnly
            label={hasMargin ? 'Fill the screen' : 'Show the whole picture'}
            onPress={editor.toggleWhole}
          />
          {placed?.isAboveTools && (
            <Text kind="caption" tone="muted" maxFontSizeMultiplier={1.3} className="shrink px-2 text-center">
              Drag to move, pinch to zoom
            </Text>
          )}
          <Button
            icon="rotate-cw"
            iconOnly
            repeats
            label="Rotate a quarter turn"
            onPress={() => editor.reframe(turned(editor.live.get()))}
          />
        </View>
      </View>
    </View>
  );
}
