import { dayOf } from '@/planning/days';
import { decimal } from '@/planning/decimal';
import { formatDay, formatInstant } from '@/planning/wording/dates';
import { formatAmount, formatCount, formatMoney, formatQuantity } from '@/planning/wording/format';
import { plain } from '../../support/inputs';

test.each([
  [1234.5, 'EUR', '€1,234.50'],
  [1200, 'JPY', '¥1,200.00'],
  [8, 'CHF', 'CHF 8.00'],
  [8, 'ZZZ', 'ZZZ 8.00'],
  [decimal('2e22'), 'USD', '$20,000,000,000,000,000,000,000.00'],
])('%d %s', (amount, currency, expected) => {
  expect(plain(formatMoney(amount, currency))).toBe(expected);
});

test('there is no minus zero', () => {
  expect([-0, -0.001].map(formatAmount)).toEqual(['0.00', '0.00']);
});

test.each([
  [0, '0 kg'],
  [1234.5, '1,234.5 kg'],
  [0.12345, '0.1235 kg'],
  [1e-8, 'under 0.0001 kg'],
])('the quantity %d', (value, expected) => {
  expect(plain(formatQuantity(value, 'kg'))).toBe(expected);
});

test('a number and its unit never part', () => {
  expect([formatQuantity(5, 'sq ft'), formatCount(1, 'pack')]).toEqual([
    '5\u00a0sq\u00a0ft',
    '1\u00a0pack',
  ]);
});

test('days and times follow the local clock', () => {
  expect(formatDay('2025-09-01')).toBe('Mon 1 Sep 2025');
  expect([0, 23].map((hour) => dayOf(new Date(2027, 0, 5, hour, 30)))).toEqual([
    '2027-01-05',
    '2027-01-05',
  ]);
  expect(formatInstant(new Date(2027, 0, 6, 18, 30).toISOString())).toBe('6 Jan 2027, 18:30');
});
