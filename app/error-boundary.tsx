import { Button } from '@/components/ui/button';
import { EmptyScreen } from '@/components/ui/empty-state';
import { Text } from '@/components/ui/text';
import { Component, type ReactNode } from 'react';
import { View } from 'react-native';

interface State {
  failure: { cause: unknown } | null;
}

/** This replaces a screen that throws. Its children are mounted again, so the owner returns to Home. */
export class ErrorBoundary extends Component<{ children: ReactNode }, State> {
  state: State = { failure: null };

  static getDerivedStateFromError(cause: unknown): State {
    return { failure: { cause } };
  }

  render(): ReactNode {
    const { failure } = this.state;
    if (!failure) return this.props.children;
    return (
      <View className="flex-1 bg-page py-8">
        <EmptyScreen
          icon="alert-triangle"
          message="A fault in the app closed that screen, and any cast has stopped. Your recent casts and settings are safe."
        >
          <Text selectable kind="caption" tone="muted" numberOfLines={4} className="text-center">
            {String(failure.cause)}
          </Text>
          <Button kind="primary" label="Back to Home" onPress={() => this.setState({ failure: null })} />
        </EmptyScreen>
      </View>
    );
  }
}
