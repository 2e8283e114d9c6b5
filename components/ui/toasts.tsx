import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { Icon } from './icon';
import { Text } from './text';

function renderToast({ type, text1, isVisible }: ToastConfigParams<unknown>): ReactElement {
  return (
    <View
      aria-hidden={!isVisible}
      role="alert"
      className="mx-5 max-w-column flex-row items-center gap-3 rounded-xl bg-primary px-4 py-3"
    >
      <Icon name={type === 'success' ? 'check-circle' : 'alert-circle'} tone="inverse" />
      <Text kind="label" tone="inverse" className="shrink">
        {text1}
      </Text>
    </View>
  );
}

const config: ToastConfig = { success: renderToast, error: renderToast };

/** Above the tabs and the main action, so that a message never covers the way to try again. */
export function Toasts(): ReactElement {
  return <Toast config={config} position="bottom" bottomOffset={useSafeAreaInsets().bottom + 84} />;
}
