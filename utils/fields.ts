// The feeds and the stored documents share these rules for their fields.
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import * as v from 'valibot';

export const filledText = v.pipe(v.string(), v.nonEmpty('Expected some text'));
export const wholeNumber = v.pipe(v.number(), v.safeInteger('Expected a whole number'));
export const pixelCount = v.pipe(wholeNumber, v.minValue(1));

const TIME_FORM = 'Expected an ISO 8601 time, such as 2027-01-10T08:00:00Z';
export const isoTime = v.pipe(
  v.string(TIME_FORM),
  v.isoTimestamp(TIME_FORM),
  v.check((text) => isValid(parseISO(text)), TIME_FORM),
);

/** Keeps a feed from pointing the app at a local file or another app. */
export const webAddress = v.pipe(
  v.string(),
  v.regex(/^https?:\/\/[^\s/]+(\/\S*)?$/i, 'Expected an http or https address'),
);
