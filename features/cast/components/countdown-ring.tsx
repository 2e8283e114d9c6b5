import { Text } from '@/components/ui/text';
import { useColors } from '@/hooks/use-colors';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { spokenSeconds } from '../utils/wording';

const SIZE = 112;
const STROKE = 6;
const ring = { cx: SIZE / 2, cy: SIZE / 2, r: (SIZE - STROKE) / 2, strokeWidth: STROKE, fill: 'none' };
const CIRCUMFERENCE = 2 * Math.PI * ring.r;

interface CountdownRingProps {
  /** Null while it cannot be told. */
  seconds: number | null;
  totalSeconds: number;
  /** Under the number: what the time is for. */
  purpose?: string;
}

export function CountdownRing({ seconds, totalSeconds, purpose }: CountdownRingProps): ReactElement {
  const colors = useColors();
  const label = seconds === null ? 'Working out the time' : [spokenSeconds(seconds), 'left', purpose].join(' ').trim();
  return (
    <View accessible role="timer" aria-label={label} className="items-center justify-center">
      <Svg width={SIZE} height={SIZE} style={{ transform: [{ rotate: '-90deg' }] }}>
        <Circle {...ring} stroke={colors.line} />
        <Circle
          {...ring}
          stroke={colors.primary}
          strokeDasharray={[CIRCUMFERENCE, CIRCUMFERENCE]}
          strokeDashoffset={CIRCUMFERENCE * (1 - Math.min(1, (seconds ?? totalSeconds) / totalSeconds))}
        />
      </Svg>
      <View className="absolute items-center">
        <Text maxFontSizeMultiplier={1.2} className="font-digits text-3xl">
          {seconds ?? '…'}
        </Text>
        {purpose && (
          <Text maxFontSizeMultiplier={1.2} kind="caption" tone="muted">
            {purpose}
          </Text>
        )}
      </View>
    </View>
  );
}
