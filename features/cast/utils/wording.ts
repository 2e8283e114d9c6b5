import type { FailureCode, RefusedPanel } from '@/features/nfc/failure';
import type { CastSession, CastState, Failure } from '../types';

export const PROMPT = "Hold the phone's back to the device";
const HALF_DRAWN = 'The picture may be half drawn.';
const WAS_CUT = "iPhone's time limit ended the refresh.";
const WHERE_TO_HOLD = "Hold the phone's antenna on it: an iPhone's top edge, or another phone's upper back.";
const LACKED_POWER = `The device had too little power. ${WHERE_TO_HOLD}`;

interface Message {
  title: string;
  advice: string;
}

const FAILURES: Record<FailureCode, Message> = {
  'no-device': {
    title: 'Cast failed: no device',
    advice: "Nothing answered in 30 seconds. Lay the phone's back flat on the device and retry.",
  },
  'moved-away': { title: 'Cast failed: moved away', advice: 'Retry, and hold still until the tick shows.' },
  unsupported: {
    title: 'Unsupported device',
    advice: 'This tag is not an e-ink device of this series. Move any cards or other tags aside and retry.',
  },
  'wrong-device': {
    title: 'That is another device',
    advice:
      'It is not the one being set up, so it was sent nothing. Move it aside, or take it off the phone, and retry.',
  },
  'low-power': {
    title: 'Too little power',
    advice: `The device draws its power from the phone. ${WHERE_TO_HOLD} Then retry.`,
  },
  'chunk-refused': {
    title: 'The device refused part of the picture',
    advice: 'It failed after 3 retries, however it was sent. Hold the phone flat against the device and retry.',
  },
  'refresh-failed': {
    title: 'The refresh failed',
    advice: 'The device refused to redraw, so its picture is unchanged. Shift the phone a little and retry.',
  },
  unconfirmed: {
    title: 'Sent but not confirmed',
    advice: 'Look at the device, and retry if it is not right.',
  },
  cancelled: { title: 'Cancelled', advice: 'Cast again, and hold still until the tick shows.' },
  'nfc-off': { title: 'NFC is off', advice: "Turn NFC on in the phone's settings, then retry." },
  'nfc-busy': { title: 'NFC is busy', advice: 'The phone is using NFC for something else. Wait a moment and retry.' },
  'nfc-stuck': {
    title: 'NFC is still busy',
    advice: 'The iPhone has not released NFC, which no app can mend. Restart the phone, then cast again.',
  },
  'nfc-forbidden': {
    title: 'This build may not use NFC',
    advice: 'It lacks the NFC entitlement. Copy the details for whoever built the app.',
  },
  'time-limit': {
    title: "iPhone's time limit ran out",
    advice: 'The picture on the device is unchanged. Put the phone in place first, then retry.',
  },
  'too-long': {
    title: 'Too long for an iPhone',
    advice: 'This cast needs more time than iPhone allows, so the device is unchanged. A plainer picture sends faster.',
  },
  interrupted: { title: 'The cast was interrupted', advice: 'Retry, and keep the app open until the tick shows.' },
  'picture-failed': {
    title: 'The picture could not be prepared',
    advice: 'Nothing was sent. Free some storage and retry, or choose the picture again.',
  },
  unexpected: {
    title: 'Something went wrong in the app',
    advice: 'It is not your doing. Retry, and if it happens again, copy the details and report them.',
  },
};

const REFUSALS: Record<RefusedPanel['reason'], string> = {
  unlisted: 'This model is not known yet, but you can set it up.',
  locked: 'It is locked, and the app cannot unlock it.',
  undrawable: 'The app cannot draw on this kind of panel.',
};

const PROGRESS: Record<Exclude<CastState, 'failed'>, Message> = {
  waiting: { title: PROMPT, advice: 'It connects by itself as soon as they touch.' },
  connected: { title: 'Connected', advice: 'Hold still.' },
  transferring: { title: 'Transferring', advice: 'The screen will flash next. Keep holding until the tick shows.' },
  refreshing: { title: 'Refreshing', advice: 'The screen flashes as it redraws. Keep holding until the tick shows.' },
  done: { title: 'Done', advice: 'The picture stays on the screen, with no power.' },
};

const OUTWAITING: Message = {
  title: 'Finishing the last redraw',
  advice: 'The screen is still flashing from the last cast. Keep holding: this picture goes next.',
};

export function describeSession({ state, failure, isOutwaiting, hold }: CastSession): Message {
  if (state === 'failed') return describeFailure(failure!);
  if (hold?.isOverdue) return { ...PROGRESS[state], advice: 'It is taking longer than expected. Keep holding.' };
  return isOutwaiting ? OUTWAITING : PROGRESS[state];
}

export function describeFailure({ code, refused, doubts, mayBeHalfDrawn }: Failure): Message {
  const { title, advice } = FAILURES[code];
  if (refused) return { title, advice: `${REFUSALS[refused.reason]} Its code is ${refused.panelCode}.` };
  const sentences = [
    mayBeHalfDrawn && HALF_DRAWN,
    doubts?.wasCut && WAS_CUT,
    doubts?.lackedPower && LACKED_POWER,
    advice,
  ];
  return { title, advice: sentences.filter(Boolean).join(' ') };
}

export function describeLeaving(wasRedrawing: boolean): string {
  return `The cast was stopped. ${wasRedrawing ? HALF_DRAWN : 'The device is unchanged.'}`;
}

export function adjustmentNote({ adjusted }: CastSession): string | null {
  return adjusted && `Adjusted for ${adjusted.model.name}`;
}

export function percentSent({ bytesSent, bytesTotal }: CastSession): number {
  return bytesTotal === 0 ? 0 : Math.floor((100 * bytesSent) / bytesTotal);
}

export function spokenSeconds(seconds: number): string {
  return `${seconds} ${seconds === 1 ? 'second' : 'seconds'}`;
}
