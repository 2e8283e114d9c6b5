import { useColors, type Colors } from '@/hooks/use-colors';
import Feather from '@expo/vector-icons/Feather';
import type { ReactElement } from 'react';

export type IconName = keyof typeof Feather.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: keyof Colors;
}

export function Icon({ name, size = 20, tone = 'body' }: IconProps): ReactElement {
  return <Feather name={name} size={size} color={useColors()[tone]} aria-hidden />;
}
