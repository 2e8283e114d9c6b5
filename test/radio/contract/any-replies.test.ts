// A tag that says anything at all from the refresh on. `PROPERTY_RUNS=20000` runs it at length.
import { advance, ASK_BUSY, CASE, isAndroid, REFRESH, Rig, SMALL } from '../rig';

import { isRedrawFailure } from '@/features/nfc/failure';
import * as fc from 'fast-check';

const RUNS = Number(process.env.PROPERTY_RUNS ?? 150);
const [BUSY, IDLE, SILENCE] = ['019000', '009000', 'silence'];
const WEAK = ['68ca', '698a', '6502'];
const LOST = [SILENCE, '6985', '6982'];

/** Android sets its timeout before a held refresh, so the command goes a moment after the app's clock starts. */
const CALLS_MS = 2;
const ENDINGS = ['done', 'unconfirmed', 'redraw-weak-contact', 'redraw-moved-away', 'refresh-refused', 'low-power'];

const isWeak = ({ said: [first] }) => WEAK.includes(first.reply.slice(-4));
const hexOf = (bytes) => Buffer.from(bytes).toString('hex');
const anyReply = fc.oneof(
  fc.constantFrom(...LOST, ...WEAK),
  fc.constantFrom('9000', BUSY, IDLE, '029000', '00009000', '68cb', '6986', '6a86', '6d00', '6995'),
  fc.uint8Array({ minLength: 2, maxLength: 4 }).map(hexOf),
);
const mostly = (...replies) => fc.oneof({ weight: 2, arbitrary: fc.constantFrom(...replies) }, anyReply);
const refresh = fc.record({
  reply: fc.oneof(fc.constant('9000'), anyReply),
  // Android gives up on a command after 5 s.
  workMs: fc.oneof({ weight: 2, arbitrary: fc.nat(2300) }, fc.noBias(fc.nat(isAndroid ? 4900 : 30_000))),
});
const run = fc.tuple(mostly(BUSY, IDLE), fc.oneof(fc.integer({ min: 1, max: 4 }), fc.integer({ min: 1, max: 80 })));
const scripts = fc.record({
  /** A model, and the time that its redraw is allowed. */
  panel: fc.constantFrom([SMALL, 5000], [SMALL, 2000], [SMALL, 10_000], [CASE, 20_000]),
  form: fc.constantFrom(null, 'held'),
  refreshes: fc.tuple(refresh, refresh),
  polls: fc
    .array(run, { minLength: 1, maxLength: 12, size: 'max' })
    .map((runs) => runs.flatMap(([reply, count]) => Array(count).fill(reply))),
  /** Or else its last reply goes on for good. */
  loops: fc.boolean(),
});

/** Puts the tag on the phone. For each refresh it notes what was said, and how long after the command that arrived. */
function placeScripted({ phone, tag }: Rig, { refreshes, polls, loops }) {
  const redraws = [];
  let pollCount = 0;
  const nextPoll = () => ({
    reply: polls[loops ? pollCount++ % polls.length : pollCount++] ?? polls.at(-1),
    workMs: 0,
  });
  const scripted = {
    losePower: () => tag.losePower(),
    answer(command) {
      if (command[1] !== REFRESH && command[1] !== ASK_BUSY) return tag.answer(command);
      // The command took 1 ms to cross the bridge.
      const sentAt = performance.now() - 1;
      if (command[1] === REFRESH) redraws.push({ sentAt, isHeld: command[3] === 0, said: [] });
      const { reply, workMs } = command[1] === REFRESH ? refreshes[redraws.length - 1] : nextPoll();
      const redraw = redraws.at(-1);
      redraw.said.push({ reply, ms: sentAt - redraw.sentAt + phone.commandMs + (reply === SILENCE ? 0 : workMs) });
      return { reply: reply === SILENCE ? null : Buffer.from(reply, 'hex'), workMs };
    },
  };
  phone.place(scripted);
  return { redraws, behave: () => (scripted.answer = (command) => tag.answer(command)) };
}

function cleanEndsOf({ isHeld, said: [first, ...polls] }) {
  const lastFour = (at) => polls.slice(Math.max(0, at - 3), at + 1).map(({ reply }) => reply);
  const isHeldEnd = isHeld && /^(00)*9000$/.test(first.reply) && first.ms >= 3000;
  const polled = polls.filter((_, at) => lastFour(at).join() === [BUSY, IDLE, IDLE, IDLE].join());
  return [...(isHeldEnd ? [first] : []), ...polled].map(({ ms }) => ms);
}

function isRefused({ said: [first] }) {
  return first.reply !== SILENCE && !first.reply.endsWith('9000') && first.ms < 3000;
}

async function play(script, seen: Set<string>) {
  const [modelId, expectedMs] = script.panel;
  const rig = new Rig(modelId);
  const { phone } = rig;
  rig.allowRedraw(expectedMs, script.form);
  const { redraws, behave } = placeScripted(rig, script);
  const outcome = await rig.cast();
  seen.add(outcome);

  const last = redraws.at(-1);
  const endMs = performance.now() - last.sentAt;
  const sheet = phone.sheets?.at(-1);
  const wasCut = sheet?.closedBy === 'system';
  const isDone = outcome === 'done';
  const lateEnds = cleanEndsOf(last).filter((ms) => ms >= expectedMs / 3);
  const isLost = ({ reply }) => LOST.some((ending) => reply.endsWith(ending));
  const lostFrom = last.said[last.said.findLastIndex((said) => !isLost(said)) + 1];
  const hasLeft = lostFrom !== undefined && endMs - lostFrom.ms >= 3000;
  const lastBusy = last.said.slice(1).findLast(({ reply }) => reply === BUSY);
  const mayLetGo = isDone || isRefused(last) || hasLeft || wasCut;
  const promises = {
    'it ends': [...ENDINGS, 'redraw-time-limit', 'time-limit'].includes(outcome),
    'by its limit, and one command that times out': endMs <= Math.max(2 * expectedMs + 10_000, last.said[0].ms) + 5500,
    'Done only after a clean end that is late enough': !isDone || lateEnds.some((ms) => ms <= endMs),
    'and always then': isDone || wasCut || lateEnds.length === 0,
    'held until the expected time': mayLetGo || endMs >= expectedMs - CALLS_MS,
    'and while it is busy':
      mayLetGo || !lastBusy || endMs >= Math.min(lastBusy.ms + 3000, 2 * expectedMs + 10_000 - CALLS_MS),
    'moved away only if it has':
      outcome !== 'redraw-moved-away' || hasLeft || (wasCut && last.said.slice(-2).some(isLost)),
    'a refusal ends it at once': !isRefused(last) || (last.said.length === 1 && endMs < 3000),
    'the owner may approve, unless refused': isDone || wasCut || isRedrawFailure(outcome) !== isRefused(last),
    'too little power is called that': (outcome === 'low-power') === (isRefused(last) && isWeak(last)),
    'sent again only for a refused held one': redraws
      .slice(0, -1)
      .every((one) => one.isHeld && isRefused(one) && !isWeak(one)),
    'which is never the last word': outcome !== 'refresh-refused' || !last.isHeld,
    'recorded only if Done': rig.records.length === Number(isDone),
    'learned only if Done': Math.abs(rig.learnedMs - (isDone ? endMs : expectedMs)) <= 250,
  };
  expect([outcome, ...Object.keys(promises).filter((promise) => !promises[promise])]).toEqual([outcome]);

  behave();
  const sentBefore = phone.commands.length;
  rig.caster.repeat();
  expect(rig.outcome).toBe('waiting');
  const hasStarted = () => phone.commands.length > sentBefore;
  // An iPhone takes 2.5 s to close a session. It is busy for 3 s after a cut, which can come as our close is on its way.
  await advance(isAndroid ? 400 : 2700, hasStarted);
  if (sheet?.closedBy === 'system') await advance(1300, hasStarted);
  expect(hasStarted()).toBe(true);
  await rig.reach('transferring');
}

test(
  `over ${RUNS} runs, whatever follows the refresh is judged by the one rule, and the next cast starts at once`,
  async () => {
    const seen = new Set<string>();
    await fc.assert(
      fc.asyncProperty(scripts, (script) => play(script, seen)),
      { seed: 20_270_107, numRuns: RUNS },
    );
    expect([...seen]).toEqual(expect.arrayContaining(ENDINGS));
  },
  Math.max(120_000, RUNS * 500),
);
