import type { FieldTag } from '@/features/nfc/stand-in/stand-in-tag';

const RUN = /^\d+ \+(\d+) x(\d+) \w\w(\w\w)\S* > (.*)$/gm;
/** In place of the serial, which a report leaves out. */
const UNLOCKABLE_SERIAL = `C00A${Buffer.from('SEAB000000').toString('hex')}`;
const UPLOADS = [0xd2, 0xd3];

/**
 * A tag that answers as one did in a "Copy details" report: each instruction gets its replies in order, and then its
 * last one for good. The picture is not the owner's, so an upload may be raw where theirs was compressed.
 */
export function reportedTag(report: string, commandMs: number): FieldTag {
  const kindOf = (instruction: number) => (UPLOADS.includes(instruction) ? UPLOADS[0] : instruction);
  const runs = [...report.matchAll(RUN)].map(([, ms, count, instruction, text]) => {
    const bytes = `${text.includes('takes the unlock') ? UNLOCKABLE_SERIAL : ''}${text.replace(/\(.*\)| /g, '')}`;
    return {
      kind: kindOf(parseInt(instruction, 16)),
      left: Number(count),
      reply: text === 'no reply' ? null : Uint8Array.from(Buffer.from(bytes, 'hex')),
      // The length of a longer run holds the app's own pauses too.
      workMs: count === '1' ? Math.max(0, Number(ms) - commandMs) : 0,
    };
  });
  return {
    answer([, instruction]) {
      const own = runs.filter(({ kind }) => kind === kindOf(instruction));
      const run = own.find(({ left }) => left > 0) ?? own.at(-1);
      if (!run) throw new Error(`The report has no reply to instruction ${instruction.toString(16)}`);
      run.left--;
      return run;
    },
    losePower() {},
  };
}
