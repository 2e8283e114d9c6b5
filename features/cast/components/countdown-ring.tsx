import { useColors } from '@/hooks/use-colors';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

const SIZE = 124;
const STROKE = 6;
const ring = { cx: SIZE / 2, cy: SIZE / 2, r: (SIZE - STROKE) / 2, strokeWidth: STROKE, fill: 'none' };
const CIRCUMFERENCE = 2 * Math.PI * ring.r;

export function CountdownRing({ shareLeft, children }: { shareLeft: number; children: ReactNode }): ReactElement {
  const colors = useColors();
  return (
    <View className="items-center justify-center">
      <Svg width={SIZE} height={SIZE} style={{ transform: [{ rotate: '-90deg' }] }}>
        <Circle {...ring} stroke={colors.line} />
        <Circle
          {...ring}
          stroke={colors.primary}
          strokeDasharray={[CIRCUMFERENCE, CIRCUMFERENCE]}
          strokeDashoffset={CIRCUMFERENCE * (1 - Math.min(1, shareLeft))}
        />
      </Svg>
      <View className="absolute items-center">{children}</View>
    </View>
  );
}
