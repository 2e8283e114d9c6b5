import { useSingleTap } from '@/hooks/use-single-tap';
import { createPressable } from '@gluestack-ui/core/pressable/creator';
import { tva } from '@gluestack-ui/utils/nativewind-utils';
import { forwardRef, type ReactElement } from 'react';
import { Pressable as NativePressable, Platform, type PressableProps, type View } from 'react-native';

const pressableStyle = tva({
  base: 'min-h-11 min-w-11',
  variants: { isPressed: { true: 'opacity-60' }, isDisabled: { true: 'opacity-40' } },
});

type RootProps = PressableProps & { states?: { active: boolean } };

const Root = forwardRef<View, RootProps>(function Root({ states, className, ...props }, ref) {
  const style = pressableStyle({ isPressed: states?.active, isDisabled: props.disabled === true, class: className });
  return <NativePressable ref={ref} className={style} {...props} />;
});

const StatefulPressable = createPressable({ Root });

/** It is at least 44 points square, dims while pressed, and ignores a double tap's second half unless it `repeats`. */
export function Pressable({
  role = 'button',
  onPress,
  repeats,
  ...props
}: PressableProps & { repeats?: boolean }): ReactElement {
  const onSingleTap = useSingleTap(onPress, repeats);
  // iOS has no trait for a tab, so VoiceOver would not say that it can be tapped.
  return (
    <StatefulPressable
      role={role === 'tab' && Platform.OS === 'ios' ? 'button' : role}
      onPress={onSingleTap}
      {...props}
    />
  );
}
