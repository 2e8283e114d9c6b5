import type { FailureCode } from '@/features/nfc/failure';
import type { CastSession, CastState } from '../types';

export const PROMPT = "Hold the phone's back to the device";

interface Message {
  title: string;
  advice: string;
}

const FAILURES: Record<FailureCode, Message> = {
  'no-device': {
    title: 'Cast failed: no device',
    advice: "Nothing answered in 30 seconds. Lay the phone's back flat on the device and retry.",
  },
  'moved-away': {
    title: 'Cast failed: moved away',
    advice: 'Contact was lost before the picture was sent. Hold still and retry.',
  },
  'moved-during-refresh': {
    title: 'Cast failed: moved away during the refresh',
    advice: 'The picture may be half drawn. Retry, and hold still until the tick shows.',
  },
  unsupported: {
    title: 'Unsupported device',
    advice: 'The app cannot cast to this tag. Move any cards or other tags aside and retry.',
  },
  'low-power': {
    title: 'Too little power',
    advice: 'The device draws its power from the phone. Shift the phone a little and retry.',
  },
  'chunk-refused': {
    title: 'The device refused part of the picture',
    advice: 'It failed after 3 retries. Hold the phone flat against the device and retry.',
  },
  'refresh-failed': {
    title: 'The refresh failed',
    advice: 'The picture was sent, but the device did not redraw. Shift the phone a little and retry.',
  },
  'nfc-off': { title: 'NFC is off', advice: "Turn NFC on in the phone's settings, then retry." },
  'nfc-busy': { title: 'NFC is busy', advice: 'The phone is using NFC for something else. Wait a moment and retry.' },
  'nfc-stuck': {
    title: 'NFC is still busy',
    advice: 'The system has not released NFC. Retry, and if it stays busy, restart the phone.',
  },
  'time-limit': {
    title: "iPhone's time limit ran out",
    advice: 'The picture on the device is unchanged. Put the phone in place first, then retry.',
  },
  unconfirmed: {
    title: 'Sent but not confirmed',
    advice: "iPhone's time limit ended the cast during the refresh. Check the case, and retry if it is half drawn.",
  },
  interrupted: {
    title: 'The cast was interrupted',
    advice: 'The picture may be unchanged or half drawn. Retry, and keep the app open until the tick shows.',
  },
  'picture-failed': {
    title: 'The picture could not be prepared',
    advice: 'Nothing was sent. Free some storage and retry, or choose the picture again.',
  },
};

const PROGRESS: Record<Exclude<CastState, 'failed'>, Message> = {
  waiting: { title: PROMPT, advice: 'It connects by itself as soon as they touch.' },
  connected: { title: 'Connected', advice: 'Hold still.' },
  transferring: { title: 'Transferring', advice: 'Hold still while the picture goes across.' },
  refreshing: { title: 'Refreshing', advice: 'The screen is redrawing, so keep holding.' },
  done: { title: 'Done', advice: 'The picture stays on the screen, with no power.' },
};

export function describeSession({ state, failure }: CastSession): Message {
  if (state !== 'failed') return PROGRESS[state];
  const { title, advice } = FAILURES[failure!.code];
  if (!failure?.panelCode) return { title, advice };
  return { title, advice: `This model is not known yet. To have it added, report the code ${failure.panelCode}.` };
}

export function adjustmentNote({ adjusted }: CastSession): string | null {
  return adjusted && `Adjusted for ${adjusted.model.name}`;
}

export function percentSent({ bytesSent, bytesTotal }: CastSession): number {
  return bytesTotal === 0 ? 0 : Math.floor((100 * bytesSent) / bytesTotal);
}

/** For the iPhone's own sheet, which covers ours. */
export function systemSheetText(session: CastSession): string {
  const { title, advice } = describeSession(session);
  if (session.state === 'failed') return `${title}. ${advice}`;
  const countdown = `${session.secondsLeft} s`;
  return {
    waiting: `${title} · ${countdown}`,
    connected: title,
    transferring: `${adjustmentNote(session) ?? 'Sending'} · ${percentSent(session)}% · ${countdown}`,
    refreshing: `Refreshing, keep holding · ${countdown}`,
    done: title,
  }[session.state];
}
