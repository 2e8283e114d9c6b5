// The iPhone's own sheet covers ours, so its two short lines are all that the owner sees.
import type { CastSession } from '../types';
import { adjustmentNote, describeSession, percentSent, PROMPT } from './wording';

/** The sheet takes its size from its first text, so that has two lines as well. */
export const SYSTEM_PROMPT = `${PROMPT}\nSearching`;

export function systemSheetText(session: CastSession): string {
  const { state, hold, secondsLeft } = session;
  const { title, advice } = describeSession(session);
  if (state === 'failed') return `${title}. ${advice}`;
  if (state === 'done') return title;
  if (state === 'waiting') return `${SYSTEM_PROMPT} · ${secondsLeft} s`;

  const sending = `${adjustmentNote(session) ?? 'Sending'} · ${percentSent(session)}% · ${secondsLeft} s`;
  const count = hold ? ` ${hold.secondsLeft} s` : '';
  const headline = hold?.isOverdue ? 'Keep holding a little longer' : `Keep holding${count} · the screen will flash`;
  return `${headline}\n${state === 'transferring' ? sending : title}`;
}
