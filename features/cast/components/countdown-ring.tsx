import { Text } from '@/components/ui/text';
import { useColors } from '@/hooks/use-colors';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

const SIZE = 112;
const STROKE = 6;
const ring = { cx: SIZE / 2, cy: SIZE / 2, r: (SIZE - STROKE) / 2, strokeWidth: STROKE, fill: 'none' };
const CIRCUMFERENCE = 2 * Math.PI * ring.r;

export function CountdownRing({ seconds, totalSeconds }: { seconds: number; totalSeconds: number }): ReactElement {
  const colors = useColors();
  const label = `${seconds} ${seconds === 1 ? 'second' : 'seconds'} left`;
  return (
    <View accessible role="timer" aria-label={label} className="items-center justify-center">
      <Svg width={SIZE} height={SIZE} style={{ transform: [{ rotate: '-90deg' }] }}>
        <Circle {...ring} stroke={colors.line} />
        <Circle
          {...ring}
          stroke={colors.primary}
          strokeDasharray={[CIRCUMFERENCE, CIRCUMFERENCE]}
          strokeDashoffset={CIRCUMFERENCE * (1 - Math.min(1, seconds / totalSeconds))}
        />
      </Svg>
      <Text maxFontSizeMultiplier={1.2} className="absolute font-digits text-3xl">
        {seconds}
      </Text>
    </View>
  );
}
