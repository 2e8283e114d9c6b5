// The promise that the next cast starts at once after any ending. `PROPERTY_RUNS=5000` runs it at length.
import {
  advance,
  CASE,
  COMPRESSED,
  DEVICE_INFO,
  isAndroid,
  LOW_POWER,
  OK,
  RAW,
  REFRESH,
  REFUSAL,
  Rig,
  shows,
  SMALL,
} from '../rig';

import { isActive } from '@/features/cast/cast-run';
import { defaultBehaviour } from '@/features/nfc/stand-in/redraw-behaviour';
import * as fc from 'fast-check';

const RUNS = Number(process.env.PROPERTY_RUNS ?? 250);

const fromNowOn = (fault) => (rig) => (rig.phone.onCommand = () => fault);
const DISTURBANCES = {
  nothing() {},
  cancel: ({ caster }) => caster.cancel(),
  close: ({ caster }) => caster.dismiss(),
  lift: ({ phone }) => phone.place(null),
  'lose power': ({ tag }) => tag.losePower(),
  'leave the app': ({ phone, caster }) => (phone.pause?.(), caster.onAppState('background')),
  'system stops': ({ phone }) => (isAndroid ? phone.setEnabled(false) : phone.cut()),
  silence: fromNowOn('silence'),
  'low power': fromNowOn(LOW_POWER),
  refusals: fromNowOn(REFUSAL),
  'empty answers': fromNowOn(OK),
};

const stories = fc.record({
  modelId: fc.constantFrom(SMALL, CASE),
  form: fc.constantFrom(null, 'held'),
  behaviour: fc.constantFrom({}, {}, { isAlwaysBusy: true }, { idleAtFirstMs: Infinity }, { weakRefreshes: 1 }),
  redrawShare: fc.constantFrom(1, 1, 0.2, 0.6),
  closeDropsPower: fc.constantFrom(false, false, true),
  disturbance: fc.constantFrom('cancel', 'cancel', 'lift', ...Object.keys(DISTURBANCES)),
  afterCommands: fc.noBias(fc.nat(20)),
  afterMs: fc.oneof(fc.constant(0), fc.noBias(fc.nat(6000))),
  isLifted: fc.boolean(),
  thinkingMs: fc.constantFrom(0, 100, 1000, 6000),
});

async function play(story, endings: Set<string>) {
  const rig = new Rig(story.modelId, isAndroid ? { closeDropsPower: story.closeDropsPower } : {});
  const { phone, tag, caster } = rig;
  rig.allowRedraw(tag.refreshMs, story.form);
  tag.refreshMs *= story.redrawShare;
  Object.assign(tag.behaviour, story.behaviour);

  rig.start(1);
  await advance(5000, () => phone.commands.length >= story.afterCommands);
  await advance(story.afterMs, () => !isActive(rig.session));
  if (isActive(rig.session)) DISTURBANCES[story.disturbance](rig);
  endings.add(await rig.ending());

  phone.clearFaults();
  phone.setEnabled?.(true);
  phone.resume?.();
  caster.onAppState('active');
  if (story.isLifted || story.disturbance === 'lift') phone.place(tag);
  await advance(story.thinkingMs);
  Object.assign(tag, { behaviour: defaultBehaviour(), refreshMs: tag.panel.refreshMs });

  // Android cannot stop a command that it has sent. A refresh takes its time, and one that is unanswered takes 5 s.
  const last = phone.commands.at(-1)?.bytes;
  const refreshMs = tag.isDrawing && last[1] === REFRESH ? (last[3] ? tag.behaviour.acceptMs : tag.refreshMs) : 0;
  const androidMs = Math.max(refreshMs, story.disturbance === 'silence' ? 5000 : 0);
  // An iPhone takes up to 3 s to release its last session.
  const excusedMs = isAndroid ? androidMs : 3000;
  const tappedAt = performance.now();
  let [answeredAt, packetAt] = [];
  phone.onReply = ([, instruction]) => void (instruction === DEVICE_INFO && (answeredAt ??= performance.now()));
  phone.onCommand = ([, instruction]) => {
    if (![RAW, COMPRESSED].includes(instruction) || rig.outcome !== 'transferring') return;
    packetAt ??= performance.now();
    expect(tag.isDrawing).toBe(false);
  };
  if (rig.session) caster.repeat();
  else rig.start(1);
  expect([await rig.ending(), shows(tag, 1)]).toEqual(['done', true]);
  expect(packetAt - answeredAt).toBeLessThan(1000);
  expect(packetAt - tappedAt).toBeLessThan(1000 + excusedMs);
}

test(
  `over ${RUNS} endings, the next cast's first packet goes within 1 s of the tag's first answer`,
  async () => {
    const endings = new Set<string>();
    await fc.assert(
      fc.asyncProperty(stories, (story) => play(story, endings)),
      { seed: 20_270_123, numRuns: RUNS },
    );
    const usual = ['done', 'closed', 'low-power', 'moved-away', 'redraw-moved-away', 'redraw-cancelled'];
    expect([...endings]).toEqual(expect.arrayContaining(usual));
  },
  Math.max(120_000, RUNS * 500),
);
