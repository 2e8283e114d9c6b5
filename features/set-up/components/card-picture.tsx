import { whiteOf } from '@/features/devices/inks';
import type { Layout, Rgb } from '@/features/devices/types';
import { cardCells, seenAs } from '@/features/imaging/test-card';
import type { ReactElement } from 'react';
import { View } from 'react-native';

interface CardPictureProps {
  palette: readonly Rgb[];
  seen: Layout;
  /** It is a whole number of points, so that no seam shows between cells. */
  cell: number;
}

/** Draws the test card's marks. Its parent must be white. */
export function CardPicture({ palette, seen, cell }: CardPictureProps): ReactElement {
  const { width, height, indices } = seenAs(cardCells(palette), seen);
  const white = whiteOf(palette);
  return (
    <View style={{ width: width * cell, height: height * cell }}>
      {Array.from(
        indices,
        (ink, at) =>
          ink !== white && (
            <View
              key={at}
              style={{
                position: 'absolute',
                left: (at % width) * cell,
                top: Math.floor(at / width) * cell,
                width: cell,
                height: cell,
                backgroundColor: `rgb(${palette[ink].join()})`,
              }}
            />
          ),
      )}
    </View>
  );
}
