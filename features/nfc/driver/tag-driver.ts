import type { CastDriver, RadioLink, RedrawTimes } from '../types';
import { CommandPace } from './command-pace';
import { Redraws } from './redraws';
import { TagTransport } from './transport';
import { packetsFor } from './upload-plan';

/** The one driver for the series. It owns all that is the tag's, and what one cast leaves for the next. */
export function createDriver(link: RadioLink, times: RedrawTimes): CastDriver {
  const pace = new CommandPace(link.commandMs);
  const redraws = new Redraws(link.redrawTimes ?? times);
  return {
    // If it fails, the cast's own request reports that.
    prepare: (frame) => void packetsFor(frame).catch(() => {}),
    open: (prompt) => new TagTransport(link, prompt, pace, redraws),
    rest: () => link.rest(),
  };
}
