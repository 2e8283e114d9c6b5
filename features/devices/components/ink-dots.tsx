import { TrueColors } from '@/components/ui/true-colors';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Rgb } from '../types';

export function InkDots({ palette }: { palette: readonly Rgb[] }): ReactElement {
  return (
    <TrueColors className="flex-row gap-1">
      {palette.map((ink) => (
        <View
          key={ink.join()}
          className="h-3.5 w-3.5 rounded-full border border-muted"
          style={{ backgroundColor: `rgb(${ink.join()})` }}
        />
      ))}
    </TrueColors>
  );
}
