import { Icon, type IconName } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { onWholePixels } from '@/features/imaging/components/ink-image';
import { fitInside, turned } from '@/features/imaging/crop';
import { filled } from '@/features/imaging/framing';
import type { Frame, Picture, Rect, Size } from '@/features/imaging/types';
import { useColors } from '@/hooks/use-colors';
import { useMeasuredSize } from '@/hooks/use-measured-size';
import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import type { FramingEditor } from '../hooks/use-framing';
import { CropViewport } from './crop-viewport';

/** At least this much is left round the frame, and the tools lie there. */
const [PADDING, TOOL_ROOM] = [6, 64];

interface PreviewStageProps {
  picture: Picture;
  panel: Size;
  editor: FramingEditor;
  /** This dither shows over the original. */
  effect: Frame | undefined;
  isPreparing: boolean;
  onEffectError(): void;
}

/** The frame goes between the tools or above them, whichever makes it larger. */
function placeFrame(panel: Size, { width, height }: Size): Rect {
  const between = fitInside(panel, { width: width - TOOL_ROOM * 2, height: height - PADDING * 2 });
  const above = fitInside(panel, { width: width - PADDING * 6, height: height - TOOL_ROOM - PADDING });
  const size = onWholePixels(above.width > between.width ? above : between);
  const centred = Math.round((height - size.height) / 2);
  const top = above.width > between.width ? Math.min(centred, Math.round(height - TOOL_ROOM - size.height)) : centred;
  return { ...size, top, left: Math.round((width - size.width) / 2) };
}

export function PreviewStage(props: PreviewStageProps): ReactElement {
  const { picture, panel, editor, effect, isPreparing, onEffectError } = props;
  const [stage, onLayout] = useMeasuredSize();
  const color = useColors().body;
  const frame = stage && placeFrame(panel, stage);
  const { recipe, live, reframe } = editor;
  const isWhole = recipe.fit !== 'cropped';

  return (
    <View testID="crop-stage" className="min-h-40 flex-1" onLayout={onLayout}>
      {frame && (
        <CropViewport picture={picture} frame={frame} editor={editor} effect={effect} onEffectError={onEffectError} />
      )}
      {frame && isPreparing && (
        <View
          accessible
          role="progressbar"
          aria-label="Preparing the preview"
          className="absolute rounded-full bg-page p-1.5"
          style={{ left: frame.left + PADDING, top: frame.top + PADDING }}
        >
          <ActivityIndicator size="small" color={color} aria-hidden />
        </View>
      )}
      <View
        className="absolute bottom-1.5 w-full max-w-column flex-row items-end justify-between self-center px-2"
        style={{ pointerEvents: 'box-none' }}
      >
        <View className={`gap-1.5 ${frame && frame.left < TOOL_ROOM ? 'flex-row' : 'flex-col-reverse'}`}>
          {!isWhole && (
            <Tool
              icon="minimize-2"
              word="Fit"
              label="Fit the whole picture"
              onPress={() => reframe({ ...live.get(), fit: 'whole' })}
            />
          )}
          {(isWhole || recipe.scale < 1) && (
            <Tool icon="maximize-2" word="Fill" label="Fill the screen" onPress={() => reframe(filled(live.get()))} />
          )}
        </View>
        <Tool
          icon="rotate-cw"
          word="Turn"
          label="Rotate a quarter turn"
          repeats
          onPress={() => reframe(turned(live.get()))}
        />
      </View>
    </View>
  );
}

interface ToolProps {
  icon: IconName;
  word: string;
  label: string;
  repeats?: boolean;
  onPress(): void;
}

function Tool({ icon, word, label, ...press }: ToolProps): ReactElement {
  return (
    <Pressable aria-label={label} {...press} className="w-12 items-center rounded-xl bg-card py-1.5">
      <Icon name={icon} size={18} />
      <Text kind="caption" maxFontSizeMultiplier={1.3}>
        {word}
      </Text>
    </Pressable>
  );
}
