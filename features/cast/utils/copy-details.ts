import { radio } from '@/features/nfc/radio';
import { notify } from '@/services/notify';
import { setStringAsync } from 'expo-clipboard';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { version as nfcVersion } from 'react-native-nfc-manager/package.json';
import type { CastSession } from '../types';
import { describeSession } from './wording';

function describePhone(): string {
  if (Platform.OS === 'ios') return `iOS ${Platform.Version}`;
  if (Platform.OS !== 'android') return 'A browser';
  const { Release, Manufacturer, Model } = Platform.constants;
  return `Android ${Release}, ${Manufacturer} ${Model}`;
}

/** The clipboard is the only place that a report ever goes. */
export async function copyDetails(session: CastSession): Promise<boolean> {
  const { code, details } = session.failure!;
  const { title, advice } = describeSession(session);
  const { name, version, sdkVersion } = Constants.expoConfig ?? {};
  const report = [
    `${name} ${version}, Expo ${sdkVersion}, react-native-nfc-manager ${nfcVersion}`,
    `${describePhone()}${radio.isDemo ? ', with the Demo case' : ''}`,
    `Outcome: ${code}`,
    `Shown: ${title}. ${advice}`,
    'start ms, +length ms, times, command > reply',
    details,
  ].join('\n');
  const isCopied = await setStringAsync(report).catch(() => false);
  if (!isCopied) notify.problem('The details could not be copied. Try again.');
  return isCopied;
}
