import type { CastDriver, RadioLink, RedrawTimes } from '../types';
import { CommandTime } from './command-time';
import { Redraws } from './redraws';
import { TagTransport, type Experience } from './transport';
import { uploadsFor } from './upload-plan';

/** The one driver for the series. It owns all that is the tag's. */
export function createDriver(link: RadioLink, times: RedrawTimes): CastDriver {
  const experience: Experience = {
    commandTime: new CommandTime(link.commandMs),
    redraws: new Redraws(link.redrawTimes ?? times),
    habitsByUnit: new Map(),
  };
  return {
    // If it fails, the cast's own request reports that.
    prepare: (frame) => void uploadsFor(frame).catch(() => {}),
    open: (prompt, signal) => new TagTransport(link, prompt, signal, experience),
    rest: () => link.rest(),
  };
}
