import { createPhoneLink } from './links/phone-link';
import { StandInLink } from './stand-in/stand-in-link';
import type { RadioLink } from './types';

const phoneLink = process.env.EXPO_PUBLIC_DEMO_CASE === '1' ? null : createPhoneLink();

/** The app uses the phone's own radio, unless this is a browser or a build that asks for the demo case. */
export const radio: RadioLink = phoneLink ?? new StandInLink();
