// Random owners, tags and phones. `PROPERTY_RUNS=20000` runs it at length.
import {
  advance,
  ASK_BUSY,
  COMPRESSED,
  DEVICE_INFO,
  isAndroid,
  LOW_POWER,
  MARKER,
  OK,
  RAW,
  REFRESH,
  REFUSAL,
  Rig,
  shows,
  SMALL,
  tagOf,
  UNLOCK,
} from '../rig';

import { isActive, isRedrawing } from '@/features/cast/cast-run';
import { defaultBehaviour } from '@/features/nfc/stand-in/redraw-behaviour';
import * as fc from 'fast-check';

const RUNS = Number(process.env.PROPERTY_RUNS ?? 150);
const SEED = 20_270_106;
const ALLOWED = [DEVICE_INFO, UNLOCK, MARKER, RAW, COMPRESSED, REFRESH, ASK_BUSY];
const BY_OWNER_OR_SYSTEM = [
  'closed',
  'redraw-cancelled',
  'interrupted',
  'redraw-interrupted',
  'redraw-time-limit',
  'nfc-off',
];
const FAILURES = [
  ...['no-device', 'unsupported', 'low-power', 'chunk-refused', 'refresh-refused', 'unconfirmed'],
  ...[
    'redraw-weak-contact',
    'redraw-moved-away',
    'redraw-cancelled',
    'redraw-interrupted',
    'interrupted',
    ...(isAndroid ? ['nfc-off'] : ['redraw-time-limit']),
  ],
];

const usually = (value, ...others) =>
  fc.oneof({ weight: 2, arbitrary: fc.constant(value) }, fc.constantFrom(...others));

const phones = isAndroid
  ? fc.record({
      announces: usually('when-found', 'when-on', 'once'),
      discoveryMs: usually(150, 20, 2000),
      dropsTagWithReader: usually(true, false),
      takesOldHandles: fc.boolean(),
      closeDropsPower: usually(false, true),
    })
  : fc.record({
      closeMs: fc.constantFrom(0, 2500),
      pendingRefreshSurvives: fc.boolean(),
      pollingResetsContact: fc.boolean(),
      cutCode: fc.constantFrom(100, 103, 202),
    });

const glitch = fc.oneof(
  // Three idles in a row are what Done means, so a tag strays less than that.
  fc.record({ answer: fc.constant('idle'), polls: fc.constantFrom(1, 2) }),
  fc.record({
    answer: fc.constantFrom('silence', 'low-power'),
    polls: usually(1, 3, 25, 40),
    losesPower: usually(false, true),
  }),
);
const tags = fc.record({
  /** A model that is assumed to take 5 s or 20 s, and what this unit takes. */
  unit: fc.constantFrom(
    ...[1200, 1200, 2500, 5000, 24_000].map((ms) => [SMALL, ms]),
    ...[2500, 4000, 8000, 21_000].map((ms) => ['sign-2.9-color4', ms]),
  ),
  acceptsRepeats: fc.boolean(),
  behaviour: fc.record({
    missesPresenceChecks: usually(true, false),
    acceptMs: usually(700, 1000, 2300),
    idleAtFirstMs: usually(0, 1000, 2900),
    isAlwaysBusy: usually(false, true),
    glitches: fc.array(glitch, { maxLength: 3 }),
    heldRefresh: fc.constantFrom(
      { isEarly: false, draws: true, data: [] },
      { isEarly: false, draws: true, data: [0] },
      { isEarly: false, draws: true, data: [1] },
      { isEarly: true, draws: true, data: [1] },
      { isEarly: true, draws: true, data: [] },
      { isEarly: true, draws: false, data: [] },
    ),
  }),
});

const action = fc.oneof(
  { weight: 5, arbitrary: fc.constantFrom('cast', 'cast', 'again') },
  { weight: 2, arbitrary: fc.constantFrom('cancel', 'cancel', 'leave', 'look') },
  { weight: 2, arbitrary: fc.constantFrom('touch', 'foreground', 'restore') },
  {
    weight: 3,
    arbitrary: fc.constantFrom(
      ...['remove', 'refuse', 'refuse chunks', 'silence', 'weak', 'lose reply', 'skip redraw', 'background'],
      ...['refuse redraw', 'system stops', 'system cancels'],
    ),
  },
);
const wait = fc.oneof(fc.nat(10), fc.nat(500), fc.nat(3000), fc.constantFrom('drawing', 'ended', 'ended'));
const scripts = fc.array(fc.tuple(action, wait), { maxLength: 12, size: 'max' });

/** Watches a rig from outside, and notes each promise that the app breaks. */
class Witness {
  readonly broken: string[] = [];
  picture = 0;
  doneCount = 0;
  private last = null;
  private answeredAt = -Infinity;
  private busyAt = -Infinity;
  private dueAt = Infinity;
  private limitAt = Infinity;
  private isUnlockSpent = false;
  private refreshes = 0;

  constructor(
    private readonly rig: Rig,
    private readonly assumedMs: number,
    private readonly outcomes: Set<string>,
  ) {
    rig.onChange = (session) => this.onChange(session);
  }

  onCommand([, instruction]: number[]): void {
    if (!ALLOWED.includes(instruction)) this.broken.push(`instruction ${instruction}`);
    // A command that the last session left on its way says nothing of this one.
    if (!isActive(this.last) || this.last.state === 'waiting') return;
    if (this.refreshes > 0 && this.rig.tag.isDrawing && instruction !== ASK_BUSY)
      this.broken.push('more than polls after the refresh');
    if (instruction !== REFRESH) return;
    this.refreshes++;
    const allowedMs = this.rig.histories.get(this.rig.previewedId)?.allowedMs ?? this.assumedMs;
    this.dueAt = performance.now() + allowedMs - 50;
    this.limitAt = performance.now() + 2 * allowedMs + 10_000 - 50;
  }

  onUnlock(isAnswered: boolean): void {
    if (!isAnswered && this.isUnlockSpent) this.broken.push('a failed unlock repeated');
    this.isUnlockSpent = !isAnswered;
  }

  onAnswer(isBusy: boolean): void {
    if (isBusy) this.busyAt = performance.now();
    if (isActive(this.last)) this.answeredAt = performance.now();
  }

  private onChange(session): void {
    const { rig, last, broken } = this;
    if (isActive(session) && !isActive(last)) {
      if (session.state !== 'waiting') broken.push('an ended session spoke again');
      Object.assign(this, { answeredAt: -Infinity, isUnlockSpent: false, refreshes: 0 });
    } else if (session && session.startedAt !== last.startedAt) {
      broken.push('two sessions');
    }
    if (session?.state === 'done') {
      this.doneCount++;
      if (!shows(rig.tag, this.picture) || rig.tag.isDrawing) broken.push('done without the whole picture');
    }
    if (isActive(last) && !isActive(session)) this.judgeEnding(session);
    this.outcomes.add(rig.outcome);
    this.last = session;
  }

  private judgeEnding(session): void {
    const { rig, broken } = this;
    if (session?.failure && ![...FAILURES, 'moved-away', 'locked'].includes(rig.outcome)) broken.push(rig.outcome);
    if (session?.failure && isRedrawing(this.last) && rig.tag.isDrawing && !/half drawn|not confirmed/.test(rig.words))
      broken.push('no warning');
    const isAnswering = performance.now() - this.answeredAt < 3000;
    const seemsFinished = performance.now() >= Math.max(this.dueAt, this.busyAt + 3000);
    const isExcused = seemsFinished || BY_OWNER_OR_SYSTEM.includes(rig.outcome) || performance.now() >= this.limitAt;
    // The close has not crossed the bridge yet, so the tag is as the app left it.
    if (rig.tag.isDrawing && isAnswering && !isExcused) broken.push(`let go of a drawing panel as ${rig.outcome}`);
  }
}

async function play(switches, { unit: [modelId, refreshMs], acceptsRepeats, behaviour }, script, outcomes) {
  const rig = new Rig(modelId, switches);
  const { phone, caster, tag } = rig;
  const witness = new Witness(rig, tagOf(modelId).refreshMs, outcomes);
  const glitches = behaviour.glitches.map((each, at) => ({ ...each, afterMs: 1000 + 1500 * at }));
  // Two stray runs could meet after an unanswered poll, and make three.
  const isSecondStray = (each, at) => each.answer === 'idle' && glitches.findIndex((g) => g.answer === 'idle') < at;
  Object.assign(tag, {
    refreshMs,
    acceptsRepeats,
    behaviour: { ...behaviour, glitches: glitches.filter((g, at) => !isSecondStray(g, at)) },
  });

  let [faults, losesReply, refreshFault] = [[], false, null];
  phone.onCommand = (command) => {
    witness.onCommand(command);
    if (command[1] === UNLOCK && faults[0] !== LOW_POWER) witness.onUnlock(false);
    return refreshFault && command[1] === REFRESH ? refreshFault : faults.shift();
  };
  phone.onReply = (command, reply) => {
    if (losesReply) return ((losesReply = false), 'silence');
    if (reply.at(-2) !== OK[0]) return;
    witness.onAnswer(command[1] === ASK_BUSY && reply[0] === 1);
    if (command[1] === UNLOCK) witness.onUnlock(true);
  };

  const actions = {
    // A tap during a session must not change what is cast.
    cast: () => rig.start(isActive(rig.session) ? 99 : (witness.picture = (witness.picture % 20) + 1)),
    again: () => caster.repeat(),
    cancel: () => caster.cancel(),
    leave: () => caster.dismiss(),
    look: () => !tag.isDrawing && shows(tag, witness.picture) && caster.approveRedraw(),
    touch: () => phone.place(tag),
    remove: () => phone.place(null),
    refuse: () => (faults = Array(4).fill(REFUSAL)),
    'refuse chunks': () => (tag.packetsToRefuse = 12),
    silence: () => (faults = ['silence']),
    weak: () => (faults = Array(5).fill(LOW_POWER)),
    'lose reply': () => (losesReply = true),
    'skip redraw': () => (refreshFault = refreshFault ? null : OK),
    'refuse redraw': () => (refreshFault = refreshFault ? null : REFUSAL),
    'system stops': () => (isAndroid ? phone.setEnabled(false) : phone.cut()),
    'system cancels': () => phone.tapCancel?.(),
    restore: () => phone.setEnabled?.(true),
    background: () => (phone.pause?.(), caster.onAppState('background')),
    foreground: () => (phone.resume?.(), caster.onAppState('active')),
  };
  for (const [name, until] of script) {
    actions[name]();
    if (typeof until === 'number') await advance(until);
    else await advance(30_000, () => !isActive(rig.session) || (until === 'drawing' && tag.isDrawing));
  }
  await rig.ending();
  expect(isActive(rig.session)).toBe(false);
  actions.look();

  // Whatever happened, a fresh touch by a tag with no faults casts.
  [faults, losesReply, refreshFault] = [[], false, null];
  Object.assign(tag, {
    behaviour: defaultBehaviour(),
    packetsToRefuse: 0,
    refreshMs: Math.max(2500, tagOf(modelId).refreshMs / 2.5),
  });
  rig.histories.clear();
  for (const name of ['restore', 'foreground', 'touch', 'cast']) actions[name]();
  if (switches.announces === 'once' || switches.dropsTagWithReader === false) {
    // Such a phone can miss a case that is already on, so the owner follows the hint.
    await advance(15_000, () => rig.outcome !== 'waiting');
    if (rig.outcome === 'waiting') actions.touch();
  }
  expect(await rig.ending()).toBe('done');

  await rig.expectCleanClose();
  expect(witness.broken).toEqual([]);
  expect(rig.records).toHaveLength(witness.doneCount);
}

test(
  `over ${RUNS} runs, Done is true, a drawing panel is not let go, and the radio never sticks`,
  async () => {
    const outcomes = new Set<string>();
    await fc.assert(
      fc.asyncProperty(phones, tags, scripts, (switches, tag, script) => play(switches, tag, script, outcomes)),
      { seed: SEED, numRuns: RUNS },
    );
    // The scripts must be rough enough to reach every failure.
    expect(FAILURES.filter((code) => !outcomes.has(code))).toEqual([]);
  },
  Math.max(120_000, RUNS * 500),
);
