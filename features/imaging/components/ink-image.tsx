import { deleteTemporary, writeTemporary } from '@/services/files';
import { createPace } from '@/utils/pace';
import { Image } from 'expo-image';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { encodeInkPng } from '../png/encode';
import type { InkPicture, Size } from '../types';
import { crispStyle, enlargementFor } from './crisp-dots';

interface InkImageProps {
  picture: InkPicture;
  size: Size;
  label: string;
  testID?: string;
  onError?(): void;
}

/** Square dots in the inks' own colours. It shows nothing rather than an earlier picture. */
export function InkImage({ picture, size, label, testID, onError }: InkImageProps): ReactElement {
  const [drawn, setDrawn] = useState<{ picture: InkPicture; uri: string } | null>(null);
  const enlargement = enlargementFor(picture.width, size.width);
  const reportError = useEffectEvent(() => onError?.());

  useEffect(() => {
    const unwanted = new AbortController();
    const file = encodeInkPng(picture, enlargement, createPace(unwanted.signal)).then(writeTemporary);
    file.then(
      (uri) => unwanted.signal.aborted || setDrawn({ picture, uri }),
      () => unwanted.signal.aborted || reportError(),
    );
    return () => {
      unwanted.abort();
      file.then(deleteTemporary, () => {});
    };
  }, [picture, enlargement]);

  return (
    <View style={[size, crispStyle]}>
      {drawn?.picture === picture && (
        <View testID={testID}>
          <Image
            source={{ uri: drawn.uri }}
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
    </View>
  );
}
