import './backend';
import { advance, cast, hasRecords, openPreview, press, startApp } from './owner';

import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { placeDevice } from './phone-nfc';

const isInk = (node) => /^rgb\(/.test(StyleSheet.flatten(node.props.style)?.backgroundColor ?? '');
/** A view that React Native flattens loses the prop. */
const isSpared = (node) =>
  Boolean(node) &&
  ((node.props.accessibilityIgnoresInvertColors && node.props.collapsable === false) || isSpared(node.parent));

test('Smart Invert turns no picture, ink or test card into its negative', async () => {
  await startApp();
  placeDevice('sign-2.9-bw');
  await openPreview();
  await cast();
  await hasRecords(1);
  await press('Close');
  placeDevice('unlisted-color4');
  for (const step of [/ · /, 'Close', 'Cast Now', 'Set it up', '4-color', 'Cast test card', 'Choose what it shows']) {
    await (step === 'Cast test card' ? cast(step) : press(step));
    await advance(1500);
    const shown = [...screen.UNSAFE_queryAllByType('ExpoImage'), ...screen.UNSAFE_getAllByType('View').filter(isInk)];
    expect(shown.length).toBeGreaterThan(3);
    expect([step, shown.filter((node) => !isSpared(node)).length]).toEqual([step, 0]);
  }
});
