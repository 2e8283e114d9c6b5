import colors from '@/constants/colors.json';
import { useColorScheme } from 'react-native';

export type Colors = typeof colors.light;

export function useColors(): Colors {
  return useColorScheme() === 'dark' ? colors.dark : colors.light;
}
