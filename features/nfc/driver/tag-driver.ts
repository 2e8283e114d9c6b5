import type { CastDriver, RadioLink, RedrawStore } from '../types';
import { CommandTime } from './command-time';
import { TagTransport, type DriverMemory } from './transport';
import { uploadsFor } from './upload-plan';

/** The one driver for the series. It owns all that is the tag's. */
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
