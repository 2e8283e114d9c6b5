import { useColors } from '@/hooks/use-colors';
import { tva } from '@gluestack-ui/utils/nativewind-utils';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { Icon, type IconName } from './icon';
import { Pressable } from './pressable';
import { Text } from './text';

const buttonStyle = tva({
  base: 'flex-row items-center justify-center gap-2 px-3 py-2',
  variants: {
    kind: {
      primary: 'min-h-12 rounded-full bg-primary px-6',
      danger: 'min-h-12 rounded-full bg-danger px-6',
      secondary: 'rounded-xl bg-card',
      plain: 'rounded-xl',
    },
    // It cannot be pressed, but its label says what is going on.
    isWorking: { true: 'opacity-100' },
  },
});

interface ButtonProps {
  label: string;
  onPress?(): void;
  kind?: 'primary' | 'danger' | 'secondary' | 'plain';
  icon?: IconName;
  /** It is shown in place of the label, which is then only spoken. */
  shortLabel?: string;
  /** The label is then only spoken. */
  iconOnly?: boolean;
  disabled?: boolean;
  busy?: boolean;
  /** Both taps of a double tap count, for an action that an owner may want twice. */
  repeats?: boolean;
  className?: string;
}

export function Button(props: ButtonProps): ReactElement {
  const {
    label,
    shortLabel = label,
    onPress,
    kind = 'secondary',
    icon,
    iconOnly,
    disabled,
    busy,
    repeats,
    className,
  } = props;
  const tone = kind === 'primary' || kind === 'danger' ? 'inverse' : 'body';
  const color = useColors()[tone];
  return (
    <Pressable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      repeats={repeats}
      onPress={() => onPress?.()}
      className={buttonStyle({ kind, isWorking: busy && !disabled, class: className })}
    >
      {busy ? <ActivityIndicator size="small" color={color} aria-hidden /> : icon && <Icon name={icon} tone={tone} />}
      {!iconOnly && (
        <Text kind={tone === 'inverse' ? 'body' : 'label'} tone={tone} className="shrink text-center font-medium">
          {shortLabel}
        </Text>
      )}
    </Pressable>
  );
}
