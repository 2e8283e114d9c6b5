import { panels } from '@/features/nfc/stand-in/panels';
import { StandInTag } from '@/features/nfc/stand-in/stand-in-tag';

const [RAW, COMPRESSED, REFRESH] = [0xd2, 0xd3, 0xd4];

/** The length of the run of literals that an LZO1X stream opens with. */
function openingRun([first, ...rest]: number[]) {
  if (first > 0) return first > 17 ? first - 17 : first + 3;
  const zeros = rest.findIndex((byte) => byte > 0);
  return 18 + 255 * zeros + rest[zeros];
}

/** A stand-in that takes one form of upload, or of refresh, and gives `status` to the others. */
export class PickyTag extends StandInTag {
  constructor(
    modelId: string,
    public takesOnly: 'raw' | 'compressed' | 'literal' | 'polled' | null,
    private readonly status = [0x6a, 0x80],
  ) {
    super(panels[modelId]);
  }

  answer(command: Uint8Array) {
    return this.refuses([...command]) ? { reply: Uint8Array.from(this.status), workMs: 0 } : super.answer(command);
  }

  private refuses([, instruction, , parameter, , block, fragment, ...stream]: number[]) {
    const { width, height, bits, slots = 1 } = this.panel;
    const blockBytes = Math.min(2000, (width * height * bits) / 8 / slots - block * 2000);
    const hasMatches = instruction === COMPRESSED && fragment === 0 && openingRun(stream) < blockBytes;
    return {
      raw: instruction === COMPRESSED,
      compressed: instruction === RAW,
      literal: instruction === RAW || hasMatches,
      polled: instruction === REFRESH && parameter === 0,
    }[this.takesOnly];
  }
}
