import { ASK_BUSY, DEVICE_INFO, READ_MARKER, REFRESH_ANSWER_AT_END } from '../protocol/commands';
import { parseDeviceInfo } from '../protocol/device-info';
import { hex } from '../protocol/hex';
import { hasFourColorMarker, parseReply, type Silence } from '../protocol/replies';

const MESSAGE_LENGTH = 200;

interface Entry {
  /** Neighbours of one kind fold into a run. */
  kind: string;
  text: string;
  lastHeader?: string;
  count: number;
  startedAt: number;
  endedAt: number;
}

/** Logs one cast, for an owner's report. Nothing of the picture or the tag's identity ever enters it. */
export class CastLog {
  private readonly startedAt = performance.now();
  private readonly entries: Entry[] = [];
  /** This command has no reply yet. */
  private pending: { command: Uint8Array; sentAt: number } | null = null;

  note(event: string, error?: unknown): void {
    const text = `# ${event}${error === undefined ? '' : `: ${scrubbed(error)}`}`;
    this.add({ kind: text, text, startedAt: performance.now() });
  }

  sent(command: Uint8Array): void {
    this.pending = { command, sentAt: performance.now() };
  }

  answered(reply: Uint8Array | Silence): void {
    if (!this.pending) return;
    const { command, sentAt } = this.pending;
    this.pending = null;
    const answer = typeof reply === 'string' ? 'no reply' : describeReply(command, reply);
    const header = hex(command.subarray(0, 4));
    this.add({ kind: `${command[1]} ${answer}`, text: `${header} > ${answer}`, lastHeader: header, startedAt: sentAt });
  }

  /** Returns a line for each run: when it began and how long it took, in milliseconds, then how many it holds. */
  finish(): string {
    this.answered('silent');
    return this.entries
      .sort((a, b) => a.startedAt - b.startedAt)
      .map(({ text, lastHeader, count, startedAt, endedAt }) => {
        const run = lastHeader && !text.startsWith(lastHeader) ? text.replace(' ', `..${lastHeader} `) : text;
        return `${Math.round(startedAt - this.startedAt)} +${Math.round(endedAt - startedAt)} x${count} ${run}`;
      })
      .join('\n');
  }

  private add(entry: Omit<Entry, 'count' | 'endedAt'>): void {
    const last = this.entries.at(-1);
    const endedAt = performance.now();
    if (last?.kind !== entry.kind) this.entries.push({ ...entry, count: 1, endedAt });
    else Object.assign(last, { count: last.count + 1, lastHeader: entry.lastHeader, endedAt });
  }
}

/** Gives the status word, and only such data as is known to say nothing of the unit. */
function describeReply(command: Uint8Array, bytes: Uint8Array): string {
  if (bytes.length < 2) return 'no status';
  const reply = parseReply(bytes);
  const { data } = reply;
  const word = hex(bytes.subarray(-2));
  const instruction = command[1];

  const info = instruction === DEVICE_INFO[1] && parseDeviceInfo(reply);
  if (info) return `${info.productFields.join(' ')} ${word}${info.takesUnlock ? ' (takes the unlock)' : ''}`;
  const isMarker = instruction === READ_MARKER[1] && hasFourColorMarker(reply);
  const isActivity = [ASK_BUSY[1], REFRESH_ANSWER_AT_END[1]].includes(instruction) && data.length === 1;
  if (isMarker || isActivity) return `${hex(data)} ${word}`;
  return data.length > 0 ? `${word} (${data.length} bytes withheld)` : word;
}

/** Others' messages can quote a file's address, the bytes that were passed, or the tag's UID. */
function scrubbed(error: unknown): string {
  return String(error)
    .slice(0, MESSAGE_LENGTH)
    .replace(/\S*[/\\]\S*/g, '[address]')
    .replace(/(?:\b[\da-f]{1,3}\b[ ,:-]*){4,}|\w*[\da-f]{7}\w*/gi, '[bytes]')
    .replace(/\s+/g, ' ');
}
