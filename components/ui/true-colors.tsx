import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

/** An iPhone's Smart Invert leaves this view alone. React Native would otherwise flatten it, and lose that setting. */
export function TrueColors(props: ViewProps): ReactElement {
  return <View collapsable={false} accessibilityIgnoresInvertColors {...props} />;
}
