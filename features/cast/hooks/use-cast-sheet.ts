import { notify } from '@/services/notify';
import { useFocusEffect, useIsFocused, usePreventRemove } from '@react-navigation/native';
import { useCallback } from 'react';
import { AppState } from 'react-native';
import { isActive, isRedrawing } from '../cast-run';
import { caster, useCastStore } from '../stores/cast-store';
import { describeLeaving } from '../utils/wording';

/** Returns whether this screen's Cast sheet is open. Leaving the screen, or the app, ends its session. */
export function useCastSheet(): boolean {
  useFocusEffect(
    useCallback(() => {
      const subscription = AppState.addEventListener('change', (state) => caster.onAppState(state));
      return () => {
        subscription.remove();
        leave();
      };
    }, []),
  );
  const isFocused = useIsFocused();
  // A swipe back during a redraw stays on the screen, so that the sheet can say what it has done.
  usePreventRemove(useCastStore((store) => isRedrawing(store.session)) && isFocused, () => caster.cancel());
  return useCastStore((store) => store.session !== null) && isFocused;
}

function leave(): void {
  const { session } = useCastStore.getState();
  caster.dismiss();
  if (isActive(session)) notify.problem(describeLeaving(isRedrawing(session)));
}
