// The iPhone's own sheet covers ours, so its few lines are all that the owner sees.
import type { CastSession } from '../types';
import { adjustmentNote, describeSession, percentSent, PROMPT } from './wording';

const searching = (seconds: number): string =>
  `${PROMPT}\nUse its top edge. Case already on? Leave it on and wait. Searching for ${seconds} s more`;

/** The sheet takes its size from its first text, so that is the longest. */
export const SYSTEM_PROMPT = searching(30);

export function systemSheetText(session: CastSession): string {
  const { state, hold, secondsLeft } = session;
  const { title, advice } = describeSession(session);
  if (state === 'failed') return `${title}. ${advice}`;
  if (state === 'done') return title;
  if (state === 'waiting') return searching(secondsLeft);

  const count = hold?.isOverdue ? ' a little longer' : hold ? ` for ${hold.secondsLeft} s` : '';
  const sending = `${adjustmentNote(session) ?? title} · ${percentSent(session)}% · ${secondsLeft} s`;
  return `Keep still${count}. Flickering is normal\n${state === 'transferring' ? sending : title}`;
}
