import NetInfo, { useNetInfo } from '@react-native-community/netinfo';

// By default it polls a third party's address.
NetInfo.configure({ reachabilityShouldRun: () => false });

export function useIsOffline(): boolean {
  return useNetInfo().isConnected === false;
}

/** It also fires when the phone moves from one kind of connection to another, such as Wi-Fi to cellular. */
export function onReconnect(listener: () => void): void {
  let previous: string | undefined;
  NetInfo.addEventListener(({ isConnected, type }) => {
    const connection = isConnected ? type : 'none';
    if (isConnected && previous && connection !== previous) listener();
    previous = connection;
  });
}
