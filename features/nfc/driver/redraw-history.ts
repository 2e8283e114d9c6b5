// This decides what a unit's earlier redraws mean for its next one.
import type { RedrawHistory } from '@/features/devices/settings';
import type { DeviceModel, RefreshForm } from '@/features/devices/types';
import { LEAST_REDRAW_SHARE, GRACE_MS, type Redraw } from './redraw';

/** An end a little earlier than one that the owner has approved is believed too, since redraws vary. */
const APPROVED_SHARE = 0.8;
/** A time that changes by less is left alone, so that an ordinary cast writes nothing. */
const LEAST_CHANGE_MS = 250;

export function redrawTimes(
  { refreshSeconds }: DeviceModel,
  { lastMs, allowedMs }: RedrawHistory,
): { allowedMs: number; expectedMs: number } {
  allowedMs ??= refreshSeconds * 1000;
  return { allowedMs, expectedMs: lastMs ?? allowedMs };
}

/** Where contact is limited, a redraw is held unless it is too short to be told from a mere acceptance. */
export function firstForm(allowedMs: number, isContactLimited: boolean): RefreshForm {
  return isContactLimited && allowedMs * LEAST_REDRAW_SHARE >= GRACE_MS ? 'held' : 'polled';
}

/** A Done can lengthen the allowed time, but never shorten it. */
export function afterDone(model: DeviceModel, history: RedrawHistory, { form, cleanEndMs }: Redraw): RedrawHistory {
  const isMuchTheSame = Math.abs(cleanEndMs! - (history.lastMs ?? Infinity)) < LEAST_CHANGE_MS;
  const lastMs = isMuchTheSame ? history.lastMs! : Math.ceil(cleanEndMs!);
  const allowedMs = lastMs > redrawTimes(model, history).allowedMs ? lastMs : history.allowedMs;
  return { lastMs, allowedMs, form, isFormProven: true };
}

/** A tag that answered throughout and gave no clean end may suit the other form. */
export function afterUnconfirmed(history: RedrawHistory, redraw: Redraw): RedrawHistory {
  if (history.isFormProven || redraw.hasBeenSilent || redraw.cleanEndMs !== null) return history;
  return { ...history, form: redraw.form === 'held' ? 'polled' : 'held' };
}

/** Only the owner can shorten the allowed time, by saying that the picture looks right after an early end. */
export function afterApproval(history: RedrawHistory, { form, cleanEndMs }: Redraw): RedrawHistory {
  if (cleanEndMs === null) return history;
  const allowedMs = Math.ceil((cleanEndMs * APPROVED_SHARE) / LEAST_REDRAW_SHARE);
  return { ...history, lastMs: Math.ceil(cleanEndMs), allowedMs, form };
}
