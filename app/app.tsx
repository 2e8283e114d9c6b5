import '@/global.css';
import { PersistentMessage } from '@/components/ui/toasts';
import { DemoCaseFrame } from '@/features/demo-case/components/demo-case-frame';
import { radio } from '@/features/nfc/radio';
import { UndoOffer } from '@/features/recents/components/undo-offer';
import { useColors } from '@/hooks/use-colors';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { vars } from 'nativewind';
import { Fragment, useEffect, useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary } from './error-boundary';
import { Navigator } from './navigator';
import { startUp } from './start-up';

void preventAutoHideAsync();

const Surround = radio.isDemo ? DemoCaseFrame : Fragment;

export function App(): ReactElement {
  const colors = useColors();
  const theme = useMemo(
    () => vars(Object.fromEntries(Object.entries(colors).map(([name, color]) => [`--${name}`, color]))),
    [colors],
  );
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    void startUp().then(() => {
      setIsReady(true);
      hide();
    });
  }, []);

  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <SafeAreaProvider>
        <View role="main" style={theme} className="flex-1 bg-page web:overflow-clip">
          <StatusBar style="auto" />
          {isReady && (
            <Surround>
              <ErrorBoundary>
                <PersistentMessage value={<UndoOffer />}>
                  <Navigator />
                </PersistentMessage>
              </ErrorBoundary>
            </Surround>
          )}
        </View>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
