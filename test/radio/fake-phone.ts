import type { FieldTag } from '@/features/nfc/stand-in/stand-in-tag';

/** `silence` is a tag briefly lost, with its power kept. Bytes are a reply that the tag itself never gave. */
export type Fault = 'silence' | number[] | undefined | void;

export interface Command {
  bytes: number[];
  at: number;
}

/** What the two native fakes share, which is all that the contract suite may use. */
export abstract class FakePhone {
  hasNfc = true;
  /** One command and its reply, the bridge included. */
  abstract commandMs: number;
  /** Runs as each command goes out, and may stand in for the tag. */
  onCommand: (command: number[]) => Fault = () => {};
  /** Runs as each reply of the tag's own comes back, and may replace it. */
  onReply: (command: number[], reply: number[]) => Fault = () => {};
  /** Runs as JavaScript makes each native call. */
  onCall: (method: string) => void = () => {};

  readonly calls: string[] = [];
  readonly commands: Command[] = [];

  /** Null takes the tag away. */
  abstract place(tag: FieldTag | null, options?: { isIsoDep: boolean }): void;
  /** Whatever the app holds of the radio, and whatever it did that the system would refuse. */
  abstract get held(): string[];

  clearFaults(): void {
    Object.assign(this, { onCall() {}, onCommand() {}, onReply() {} });
  }

  protected logCall(method: string): void {
    this.calls.push(method);
    this.onCall(method);
  }

  protected logCommand(bytes: number[]): Fault {
    this.commands.push({ bytes, at: performance.now() });
    return this.onCommand(bytes);
  }

  /** The reply is asked for when it arrives, and is null for silence. */
  protected pass(bytes: number[], tag: FieldTag, fault: Fault) {
    if (fault) return { isSilent: fault === 'silence', workMs: 0, reply: () => fault as number[] };
    const { reply, workMs } = tag.answer(Uint8Array.from(bytes));
    const heard = () => {
      const replaced = this.onReply(bytes, [...reply]);
      return replaced === 'silence' ? null : replaced || [...reply];
    };
    return { isSilent: !reply, workMs, reply: heard };
  }
}
