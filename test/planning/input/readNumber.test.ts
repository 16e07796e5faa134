import * as fc from 'fast-check';
import { moneyIn, PACKS_FIELD, quantityIn, WASTE_FIELD } from '@/planning/input/fieldRules';
import { canBecomeValid, fieldText, moneyText, readNumber } from '@/planning/input/readNumber';
import { formatMoney } from '@/planning/wording/format';
import { money, quantity, waste } from '../../support/arbitraries';
import { SEEDED } from '../../support/inputs';

const EUR = moneyIn('EUR');
const each = (rows) =>
  test.each(rows.flatMap(([rule, expected, texts]) => texts.map((text) => [text, expected, rule])));

const READABLE = [
  [quantityIn(''), 1.44, ['1.44', '1,44', ' 1.44 ', '01.440', '١٫٤٤', '１.４４']],
  [moneyIn(), 1.44, ['01.440']],
  [quantityIn(''), 0.5, ['.5', ',5', '0,500']],
  [quantityIn(''), 5, ['5.']],
  [quantityIn(''), 1.125, ['1.125']],
  [
    quantityIn(''),
    1234.5,
    ['1,234.50', '1.234,50', '1 234,50', '1\u00a0234,50', '1\u202f234,50', "1'234.50"],
  ],
  [quantityIn(''), 1_200_000, ['1,200,000', '1.200.000', '1 200 000', '12,00,000']],
  [EUR, 8, ['€8', '8 €', 'eur 8', '8,00 EUR']],
  [moneyIn('CAD'), 8, ['$8', 'CA$8']],
  [quantityIn('m²'), 6.2, ['6,2 m²']],
  [quantityIn('2x4'), 24, ['24']],
  [WASTE_FIELD, 10, ['10%', '10 %']],
  [moneyIn(), 0, ['0']],
  [moneyIn(), 1e9, ['1,000,000,000.00']],
];

each(READABLE)('%j reads as %d, with no message on the way', (text, value, rule) => {
  expect(readNumber(text, rule)).toEqual({ value });
  const beginnings = [...text].map((_, length) => text.slice(0, length));
  expect(beginnings.filter((beginning) => !canBecomeValid(beginning, rule))).toEqual([]);
});

each([
  [quantityIn(''), [1.2, 1200], ['1,200']],
  [quantityIn(''), [8.999, 8999], ['8,999']],
  [EUR, [1.2, 1200], ['1,200', '1.200']],
  [EUR, [8999], ['8,999']],
  [PACKS_FIELD, [1200], ['1,200']],
])('%j is ambiguous, and offers %j', (text, choices, rule) => {
  expect(readNumber(text, rule)).toEqual({ fault: expect.stringContaining('mean'), choices });
});

each([
  [
    quantityIn(''),
    'Enter a number, such as 2.5',
    ['1e3', '1.2.3', '12 1/2', 'abc', '0x10', 'Infinity', '5²'],
  ],
  [EUR, 'Enter a number, such as 19.90', ['$8']],
  [quantityIn(''), 'Enter a number above 0', ['-1']],
  [EUR, 'Enter 0 or more', ['-1']],
  [EUR, 'Use at most 2 decimals', ['0.125']],
  [quantityIn(''), 'Use at most 4 decimals', ['0.00001']],
  [WASTE_FIELD, 'Enter at most 100', ['100.01']],
  [quantityIn(''), 'Enter at most 1,000,000,000', ['1000000001']],
  [PACKS_FIELD, 'Enter at most 1,000,000', ['1000001']],
])('%j is refused at once: %s', (text, fault, rule) => {
  expect(readNumber(text, rule)).toEqual({ fault });
  expect(canBecomeValid(text, rule)).toBe(false);
});

each([
  [quantityIn(''), 'Enter a number, such as 2.5', ['', ' ', '.']],
  [quantityIn(''), 'Enter a number above 0', ['0']],
  [EUR, 'Use at most 2 decimals', ['1.125']],
  [PACKS_FIELD, 'Enter a whole number', ['1.5']],
])('%j is refused as it stands: %s', (text, fault, rule) => {
  expect(readNumber(text, rule)).toEqual({ fault });
});

test('a stored number, put back in its field, reads as itself', () => {
  fc.assert(
    fc.property(quantity, waste, money, (amount, allowance, price) => {
      expect(readNumber(fieldText(amount), quantityIn('')).value).toBe(amount);
      expect(readNumber(fieldText(allowance), WASTE_FIELD).value).toBe(allowance);
      expect(readNumber(moneyText(price), EUR).value).toBe(price);
      expect(readNumber(formatMoney(price, 'EUR'), EUR).value).toBe(price);
    }),
    { ...SEEDED, numRuns: 500 },
  );
});
