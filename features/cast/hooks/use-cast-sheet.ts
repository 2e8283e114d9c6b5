import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { useCallback } from 'react';
import { AppState } from 'react-native';
import { caster, useCastStore } from '../stores/cast-store';

/** Whether this screen's Cast sheet is open. Leaving the screen, or the app, ends its session. */
export function useCastSheet(): boolean {
  useFocusEffect(
    useCallback(() => {
      const subscription = AppState.addEventListener('change', (state) => caster.onAppState(state));
      return () => {
        subscription.remove();
        caster.dismiss();
      };
    }, []),
  );
  const hasSession = useCastStore((store) => store.session !== null);
  return useIsFocused() && hasSession;
}
