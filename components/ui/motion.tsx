import { MOTION_MS } from '@/constants/layout';
// Moti's main entry also loads framer-motion, and React Native's deprecated SafeAreaView.
import { useMotify } from 'moti/author';
import type { ReactElement, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated from 'react-native-reanimated';

type Pose = { opacity?: number; translateX?: number };

interface MotionProps {
  from?: Pose;
  to: Pose;
  style: StyleProp<ViewStyle>;
  children?: ReactNode;
}

const TRANSITION = { type: 'timing', duration: MOTION_MS } as const;

export function Motion({ from, to, style, children }: MotionProps): ReactElement {
  const moving = useMotify({ from, animate: to, transition: TRANSITION });
  return <Animated.View style={[style, moving.style]}>{children}</Animated.View>;
}
