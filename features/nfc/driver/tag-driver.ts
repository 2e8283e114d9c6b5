import type { CastDriver, RadioLink, RedrawStore } from '../types';
import { CommandTime } from './command-time';
import { TagTransport, type DriverMemory } from './transport';
import { uploadsFor } from './upload-plan';

/** Only this driver knows the tags' commands. A link only carries them. */
export function createDriver(link: RadioLink, redraws: RedrawStore): CastDriver {
  const memory: DriverMemory = {
    commandTime: new CommandTime(link.commandMs),
    redraws: link.redraws ?? redraws,
    refusedUploads: new Map(),
  };
  return {
    // If it fails, the cast's own request reports that.
    prepare: (frame) => void uploadsFor(frame).catch(() => {}),
    open: (prompt, signal) => new TagTransport(link, prompt, signal, memory),
    releaseRadio: () => link.releaseRadio(),
  };
}
