import { formatPrice } from '@/features/shop/utils/price';

/** Prices follow the phone's language, so the tests set one. */
function priceIn(locale, priceMinor, currency) {
  const { toLocaleString } = Number.prototype;
  const spy = jest.spyOn(Number.prototype, 'toLocaleString').mockImplementation(function (asked, options) {
    return toLocaleString.call(this, asked ?? locale, options);
  });
  try {
    return formatPrice({ priceMinor, currency }).replace(/\s/g, ' ');
  } finally {
    spy.mockRestore();
  }
}

test.each([
  [4900, 'JPY', '¥4,900'],
  [4900, 'KRW', '₩4,900'],
  [4900, 'USD', '$49.00'],
  [5, 'EUR', '€0.05'],
  [0, 'USD', '$0.00'],
  [123456789, 'GBP', '£1,234,567.89'],
  [4901, 'KWD', 'KWD 4.901'],
  // Everyday use drops these two currencies' decimals, but ISO 4217 counts them.
  [4900, 'IDR', 'IDR 49.00'],
  [4900, 'IQD', 'IQD 4.900'],
])('%i minor units of %s are %s', (priceMinor, currency, shown) => {
  expect(priceIn('en-US', priceMinor, currency)).toBe(shown);
});

test("a price is written the way of the phone's language", () => {
  expect(priceIn('de-DE', 123450, 'EUR')).toBe('1.234,50 €');
});
