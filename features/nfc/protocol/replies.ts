/** A missing reply is `maybe-cut` when the system's limit on contact is the likely reason. */
export type Silence = 'silent' | 'maybe-cut';

export type Status = 'ok' | 'locked' | 'low-power' | 'out-of-step' | 'refused' | Silence;

export interface Reply {
  status: Status;
  data: Uint8Array;
}

const STATUS_WORDS: Partial<Record<number, Status>> = {
  0x9000: 'ok',
  0x6985: 'locked',
  0x6982: 'locked',
  0x68ca: 'low-power',
  0x698a: 'low-power',
  0x6502: 'low-power',
  0x6995: 'out-of-step',
  0x6992: 'out-of-step',
};

export function parseReply(bytes: Uint8Array | Silence): Reply {
  if (typeof bytes === 'string') return { status: bytes, data: new Uint8Array() };
  const end = bytes.length - 2;
  const status = end < 0 ? undefined : STATUS_WORDS[(bytes[end] << 8) | bytes[end + 1]];
  return { status: status ?? 'refused', data: bytes.subarray(0, Math.max(0, end)) };
}

export function isSilence({ status }: Reply): boolean {
  return status === 'silent' || status === 'maybe-cut';
}

export function panelActivity({ status, data }: Reply): 'busy' | 'idle' | 'unknown' {
  if (status !== 'ok' || data.length !== 1 || data[0] > 1) return 'unknown';
  return data[0] === 1 ? 'busy' : 'idle';
}

export function hasFourColorMarker({ status, data }: Reply): boolean {
  return status === 'ok' && String.fromCharCode(...data) === '4_color Screen';
}
