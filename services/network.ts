import NetInfo, { useNetInfo } from '@react-native-community/netinfo';

// By default it polls a third party's address.
NetInfo.configure({ reachabilityShouldRun: () => false });

export function useIsOffline(): boolean {
  return useNetInfo().isConnected === false;
}
