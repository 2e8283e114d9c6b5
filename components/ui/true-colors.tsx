import type { ComponentPropsWithRef, ReactElement } from 'react';
import { View } from 'react-native';

/** An iPhone's Smart Invert leaves this view alone. React Native would otherwise flatten it, and lose that setting. */
export function TrueColors(props: ComponentPropsWithRef<typeof View>): ReactElement {
  return <View collapsable={false} accessibilityIgnoresInvertColors {...props} />;
}
