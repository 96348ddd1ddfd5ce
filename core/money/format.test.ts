import fc from 'fast-check';
import { expect, it } from 'vitest';
import { formatAmount } from './format';

it.each([
  ['1250000', 'IQD', '1,250,000'],
  ['1250000.000', 'IQD', '1,250,000'],
  ['1250000.250', 'IQD', '1,250,000.25'],
  ['950', 'USD', '950.00'],
  ['1234.5', 'USD', '1,234.50'],
  ['1234.565', 'USD', '1,234.565'],
  ['812.5', 'KWD', '812.500'],
  ['0', 'IQD', '0'],
  ['-120000', 'IQD', '-120,000'],
  ['999999999999999.99', 'EUR', '999,999,999,999,999.99'],
])('writes %s %s as %s', (amount, currency, written) => {
  expect(formatAmount(amount, currency)).toBe(written);
});

it('never changes an amount', () => {
  const thousandths = (text: string) => {
    const [whole, fraction = ''] = text.replaceAll(',', '').split('.');
    return BigInt(whole + fraction.padEnd(3, '0'));
  };
  fc.assert(
    fc.property(
      fc.stringMatching(/^-?[1-9]\d{0,14}(\.\d{1,3})?$/),
      fc.constantFrom('IQD', 'USD', 'JOD'),
      (amount, currency) => {
        expect(thousandths(formatAmount(amount, currency))).toBe(
          thousandths(amount),
        );
      },
    ),
    { seed: 1 },
  );
});
