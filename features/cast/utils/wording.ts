import type { FailureCode } from '@/features/nfc/failure';
import type { CastSession, CastState } from '../types';

export const PROMPT = "Hold the phone's back to the device";
const HALF_DRAWN = 'The picture may be half drawn.';
const UNSUPPORTED = 'Unsupported device';
const UNCONFIRMED = 'Sent but not confirmed';
const MOVED_AWAY = 'Cast failed: moved away';
const KEEP_STILL = 'keep still until it has finished.';

type Message = [title: string, advice: string];

const nounFor = ({ isCase }: CastSession): string => (isCase ? 'case' : 'device');

function failureMessages(session: CastSession): Record<FailureCode, Message> {
  const device = nounFor(session);
  const { panelCode, device: other } = session.failure?.tag ?? {};
  const itsCode = `Its code is ${panelCode}.`;
  // A sign that fails in one position has been seen to work in another, but a case cannot be turned.
  const canTurn = session.deviceModelId !== null && !session.isCase;
  const reposition = canTurn
    ? 'Turn the phone a quarter, press it flat, and retry.'
    : 'Press the phone flat, and retry.';
  return {
    'no-device': [
      'Cast failed: no device',
      "Nothing answered in 30 seconds. Lay the phone's back flat on it, and retry.",
    ],
    'moved-away': [MOVED_AWAY, `The phone lost touch with your ${device}. Retry, and ${KEEP_STILL}`],
    unsupported: [UNSUPPORTED, 'That is not a device that this app knows. Remove any bank cards, and retry.'],
    unlisted: [UNSUPPORTED, `The app does not know this model yet, but you can set it up. ${itsCode}`],
    locked: [UNSUPPORTED, `Its maker has locked it, and the app cannot unlock it. ${itsCode}`],
    undrawable: [UNSUPPORTED, `The app cannot draw on this kind of device. ${itsCode}`],
    'wrong-device': [
      'That is another device',
      `The ${other?.name} that answered is not the one that this card is for. Set it up, or take it away and retry.`,
    ],
    'low-power': ['Move the phone closer', `Your ${device} was not close enough to draw. ${reposition}`],
    'chunk-refused': ['The picture did not get through', 'Press the phone flat, and retry.'],
    'refresh-refused': ['The picture was not drawn', `Your ${device} would not start. Shift the phone, and retry.`],
    unconfirmed: [UNCONFIRMED, `Your ${device} did not say that it had finished. Look at it, and retry if need be.`],
    'redraw-weak-contact': [UNCONFIRMED, `${HALF_DRAWN} If it is, the phone was not close enough. ${reposition}`],
    'redraw-moved-away': [MOVED_AWAY, `${HALF_DRAWN} ${reposition}`],
    'redraw-time-limit': [UNCONFIRMED, `The iPhone ran out of time. ${HALF_DRAWN} Look at your ${device}.`],
    'redraw-cancelled': ['Cancelled', `${HALF_DRAWN} Cast again, and ${KEEP_STILL}`],
    'redraw-interrupted': ['The cast was interrupted', `${HALF_DRAWN} Retry, and keep the app open.`],
    cancelled: ['Cancelled', 'Nothing new was drawn.'],
    'nfc-off': ['NFC is off', "The phone sends pictures by NFC. Turn it on in the phone's settings, and retry."],
    'nfc-busy': ['NFC is busy', 'The phone is using it for something else, such as a payment. Wait, and retry.'],
    'nfc-stuck': ['NFC is still busy', "The iPhone's own NFC is stuck. Restart the phone, and cast again."],
    'nfc-forbidden': ['This build may not use NFC', 'Copy the details, and send them to whoever built the app.'],
    'time-limit': ['The iPhone ran out of time', 'Nothing new was drawn. Put the phone in place first, and retry.'],
    'too-long': ['Too long for an iPhone', 'Nothing new was drawn. Choose a plainer picture, which sends faster.'],
    interrupted: ['The cast was interrupted', 'Retry, and keep the app open until it has finished.'],
    'picture-failed': ['The picture could not be prepared', 'Free some storage and retry, or choose it again.'],
    unexpected: ['Something went wrong in the app', 'Retry. If it happens again, copy the details and report them.'],
  };
}

function progressMessages(session: CastSession): Record<Exclude<CastState, 'failed'>, Message> {
  const device = nounFor(session);
  const flicker = `Your ${device} will flicker. That is normal. Keep still until it has finished.`;
  return {
    waiting: [PROMPT, 'Case already on? Leave it on and wait.'],
    connected: ['Connected', 'Keep still.'],
    transferring: ['Transferring', flicker],
    refreshing: ['Refreshing', session.hold?.isOverdue ? 'It is taking longer than usual. Keep still.' : flicker],
    done: ['Done', 'You can let go. The picture stays there without a battery.'],
  };
}

export function describeSession(session: CastSession): { title: string; advice: string } {
  const { state, failure } = session;
  const [title, advice] =
    state === 'failed' ? failureMessages(session)[failure!.code] : progressMessages(session)[state];
  return { title, advice };
}

export function describeLeaving(wasRedrawing: boolean): string {
  return `The cast was stopped. ${wasRedrawing ? HALF_DRAWN : 'Nothing new was drawn.'}`;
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
