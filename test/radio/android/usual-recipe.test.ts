// The control: if the library's usual recipe could cast again at once here, the fake would be too kind.
import { advance, Rig, SMALL } from '../rig';

import NfcManager, { NfcTech } from 'react-native-nfc-manager';

async function usualRecipe({ awaitsCancel }) {
  try {
    await NfcManager.requestTechnology(NfcTech.IsoDep);
    await NfcManager.isoDepHandler.transceive([0x00, 0xd1, 0x00, 0x00, 0x00]);
  } finally {
    const cancel = NfcManager.cancelTechnologyRequest();
    if (awaitsCancel) await cancel;
  }
}

async function runTwice(switches, { awaitsCancel = true, fittedMs = 0 } = {}) {
  const { phone } = new Rig(SMALL, switches);
  await advance(fittedMs);
  let finished = 0;
  void (async () => {
    for (; finished < 2; finished++) await usualRecipe({ awaitsCancel });
  })();
  await advance(120_000);
  return { phone, finished };
}

test('the first request hangs with a case that was fitted beforehand', async () => {
  const { phone, finished } = await runTwice({}, { fittedMs: 1000 });
  expect(finished).toBe(0);
  expect(phone.slot.waiting).toBeDefined();
});

test('the second request hangs with a tag that stays', async () => {
  const { phone, finished } = await runTwice({});
  expect(finished).toBe(1);
  expect(phone.slot.waiting).toBeDefined();
});

test('awaiting the cancel costs 1,000 ms and a system tag screen, on a phone that announces again', async () => {
  const { phone, finished } = await runTwice({ announces: 'when-on' });
  expect(finished).toBe(2);
  expect(phone.commands[1].at - phone.commands[0].at).toBeGreaterThan(1000);
  expect(phone.systemTagScreens).toBe(2);
});

test('not awaiting the cancel unregisters the second request, which hangs', async () => {
  const { phone, finished } = await runTwice({ announces: 'when-on' }, { awaitsCancel: false });
  expect(finished).toBe(1);
  expect(phone.slot.waiting).toBeDefined();
  expect(phone.registration).toBeNull();
});
