import { useColors } from '@/hooks/use-colors';
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, ScrollView, View } from 'react-native';
import { Icon, type IconName } from './icon';
import { Text } from './text';

interface EmptyStateProps {
  icon: IconName;
  message: string;
  children?: ReactNode;
}

export function EmptyState({ icon, message, children }: EmptyStateProps): ReactElement {
  return (
    <View className="grow items-center justify-center gap-4 px-8 py-10">
      <Icon name={icon} size={56} tone="line" />
      <Text tone="muted" className="max-w-sm text-center">
        {message}
      </Text>
      {children}
    </View>
  );
}

/** With no list round it, an empty state must scroll by itself, for large type. */
export function EmptyScreen(props: EmptyStateProps): ReactElement {
  return (
    <ScrollView alwaysBounceVertical={false} contentContainerClassName="grow">
      <EmptyState {...props} />
    </ScrollView>
  );
}

export function Loading({ label }: { label: string }): ReactElement {
  return (
    <View accessible role="progressbar" aria-label={label} className="grow items-center justify-center gap-3 py-10">
      <ActivityIndicator color={useColors().muted} aria-hidden />
      <Text kind="note" tone="muted">
        {label}
      </Text>
    </View>
  );
}
