import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { AppState } from 'react-native';

/** Runs `check` when the screen gains focus, and whenever the owner comes back to it from system settings. */
export function useOnReturn(check: () => unknown): void {
  useFocusEffect(
    useCallback(() => {
      check();
      const subscription = AppState.addEventListener('change', (state) => state === 'active' && check());
      return () => subscription.remove();
    }, [check]),
  );
}
