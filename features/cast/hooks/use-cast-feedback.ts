import { announce } from '@/services/announce';
import { impactAsync, ImpactFeedbackStyle, notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';
import { isActive } from '../cast-run';
import { useCastStore } from '../stores/cast-store';
import type { CastSession, CastState } from '../types';
import { adjustmentNote, describeSession, spokenSeconds } from '../utils/wording';

const KEEP_AWAKE_ID = 'cast';

const HAPTICS: Partial<Record<CastState, () => Promise<void>>> = {
  connected: () => impactAsync(ImpactFeedbackStyle.Medium),
  done: () => notificationAsync(NotificationFeedbackType.Success),
  failed: () => notificationAsync(NotificationFeedbackType.Error),
};

/** A phone that cannot buzz or stay awake can still cast. */
const ignore = (): void => {};

function announceState(session: CastSession): void {
  const { title, advice } = describeSession(session);
  const note = session.state === 'transferring' ? adjustmentNote(session) : null;
  announce([note, title, advice].filter(Boolean).join('. '));
}

/** A case faces away from its owner, so each state is also felt and heard. */
export function useCastFeedback(session: CastSession, hint: string | undefined): void {
  // It listens to the store, since React may never render a state as brief as `connected`.
  useEffect(() => {
    const mark = (current: CastSession | null, previous: CastSession | null): void => {
      if (!current) return;
      if (current.state !== previous?.state) {
        HAPTICS[current.state]?.().catch(ignore);
        announceState(current);
      }
      if (current.hold && !previous?.hold) announce(`Keep still for ${spokenSeconds(current.hold.secondsLeft)}`);
    };
    mark(useCastStore.getState().session, null);
    return useCastStore.subscribe((current, previous) => mark(current.session, previous.session));
  }, []);

  useEffect(() => {
    if (hint) announce(hint);
  }, [hint]);

  const isRunning = isActive(session);
  useEffect(() => {
    if (!isRunning) return;
    const awake = activateKeepAwakeAsync(KEEP_AWAKE_ID);
    awake.catch(ignore);
    return () => void awake.then(() => deactivateKeepAwake(KEEP_AWAKE_ID)).catch(ignore);
  }, [isRunning]);
}
