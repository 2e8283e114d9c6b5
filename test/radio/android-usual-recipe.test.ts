// The control: if the library's usual recipe could cast again at once here, the fake would be too kind.
import { advance, Rig, SMALL } from './rig-android';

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

async function runTwice(announces, options) {
  const { nfc } = new Rig(SMALL, { announces });
  let finished = 0;
  void (async () => {
    for (; finished < 2; finished++) await usualRecipe(options);
  })();
  await advance(120_000);
  return { nfc, finished };
}

test('awaiting the cancel costs 1,000 ms and a system tag screen, on a phone that announces again', async () => {
  const { nfc, finished } = await runTwice('at-once', { awaitsCancel: true });
  expect(finished).toBe(2);
  expect(nfc.commands[1].at - nfc.commands[0].at).toBeGreaterThan(1000);
  expect(nfc.systemTagScreens).toBe(2);
});

test('the second request hangs on a phone that announces a tag once', async () => {
  const { nfc, finished } = await runTwice('once', { awaitsCancel: true });
  expect(finished).toBe(1);
  expect(nfc.slot.waiting).toBeDefined();
});

test('not awaiting the cancel unregisters the second request, which hangs', async () => {
  const { nfc, finished } = await runTwice('at-once', { awaitsCancel: false });
  expect(finished).toBe(1);
  expect(nfc.slot.waiting).toBeDefined();
  expect(nfc.registration).toBeNull();
});
