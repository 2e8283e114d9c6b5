import { TrueColors } from '@/components/ui/true-colors';
import { useResult } from '@/hooks/use-result';
import { deleteTemporary, writeTemporary } from '@/services/files';
import { createYieldToUi } from '@/utils/yield-to-ui';
import { Image } from 'expo-image';
import { useCallback, useEffect, useEffectEvent, type ReactElement } from 'react';
import { PixelRatio, View } from 'react-native';
import { blendDots } from '../blend-dots';
import { encodeColorPng, encodeInkPng } from '../png/encode';
import type { InkPicture, Size } from '../types';
import { crispStyle, ENLARGES_CRISPLY } from './crisp-dots';

interface InkImageProps {
  picture: InkPicture;
  size: Size;
  label: string;
  /** It is far smaller than the panel, so its dots are mixed. A browser would drop most of them. */
  isThumbnail?: boolean;
  testID?: string;
  onError?(): void;
}

/** Returns a size that layout will not round, wherever the view lies. */
export function onWholePixels({ width, height }: Size): Size {
  const [across, down] = [width, height].map((side) => PixelRatio.roundToNearestPixel(Math.max(1, side)));
  return { width: across, height: down };
}

async function draw(picture: InkPicture, pixels: Size, signal: AbortSignal): Promise<string> {
  const yieldToUi = createYieldToUi(signal);
  // A little smaller, most dots still get a pixel of their own.
  const blends = pixels.width < picture.width * 0.75;
  return writeTemporary(
    await (blends
      ? encodeColorPng(await blendDots(picture, pixels, yieldToUi), yieldToUi)
      : encodeInkPng(picture, pixels, yieldToUi)),
  );
}

/** Shows square dots in the inks' own colours. It shows nothing rather than an earlier picture. */
export function InkImage({ picture, size: wanted, label, isThumbnail, testID, onError }: InkImageProps): ReactElement {
  const size = onWholePixels(wanted);
  const [width, height] =
    ENLARGES_CRISPLY && !isThumbnail
      ? [picture.width, picture.height]
      : [size.width, size.height].map((side) => PixelRatio.getPixelSizeForLayoutSize(side));
  const { value: uri, failure } = useResult(
    useCallback((signal) => draw(picture, { width, height }, signal), [picture, width, height]),
    deleteTemporary,
  );
  const reportError = useEffectEvent(() => onError?.());
  useEffect(() => {
    if (failure) reportError();
  }, [failure]);

  return (
    <TrueColors style={[size, crispStyle]}>
      {uri && (
        <View testID={testID}>
          <Image
            source={{ uri }}
            style={size}
            contentFit="fill"
            cachePolicy="none"
            allowDownscaling={false}
            accessible
            accessibilityLabel={label}
            onError={onError}
          />
        </View>
      )}
    </TrueColors>
  );
}
