import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

interface Size {
  width: number;
  height: number;
}

export function useMeasuredSize(): [Size | null, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size | null>(null);
  return [
    size,
    ({ nativeEvent: { layout } }) => {
      // A view that is not laid out measures nothing, which is no size to draw at.
      if (layout.width > 0) setSize({ width: layout.width, height: layout.height });
    },
  ];
}
