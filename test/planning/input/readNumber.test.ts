import { decimal } from '@/planning/decimal';
import { moneyIn, PACKS_FIELD, quantityIn, WASTE_FIELD } from '@/planning/input/fieldRules';
import { readNumber } from '@/planning/input/readNumber';
import { packsFor } from '@/planning/packs';

const pack = (unit = '') => quantityIn(unit, 'up');
const need = (unit = '') => quantityIn(unit, 'down');
const EUR = moneyIn('EUR');
const read = (text, rule, mark = '.') => readNumber(text, rule, mark);
const each = (rows) =>
  test.each(rows.flatMap(([rule, expected, texts]) => texts.map((text) => [text, expected, rule])));
const isRefusedAtOnce = ({ status, isMendable }) => status === 'wrong' && !isMendable;

each([
  [pack(), 1.44, ['1.44', '1,44', ' 1.44 ', '01.440', '١٫٤٤', '１.４４']],
  [pack(), 0.5, ['.5', ',5', '0,500', '1/2', '½']],
  [pack(), 5, ['5.', '100/2/5/2']],
  [pack(), 250, ['1 000/4']],
  [need('SF'), 120, ["10' x 12'"]],
  [pack(), 2.131, ['2.131']],
  [pack(), 30.5, ['30 1/2', '30½', '30 ½']],
  [
    pack(),
    1234.5,
    ['1,234.50', '1.234,50', '1 234,50', '1\u00a0234,50', '1\u202f234,50', "1'234.50"],
  ],
  [pack(), 1_200_000, ['1,200,000', '1.200.000', '1 200 000', '12,00,000']],
  [
    pack(),
    19.37,
    ['(2,6 + 1,9) × 2 × 2,4 − 2,23', '(2.6+1.9)*2x2.4-2.23', '21.6 - 2.23', '21.6 – 2.23'],
  ],
  [pack(), 20, ['10 ÷ 1/2', '10 / ½']],
  [need(), 1, ['1 ÷ 3 × 3']],
  [pack(), 3.3334, ['10 ÷ 3']],
  [need(), 3.3333, ['10 ÷ 3']],
  [pack('L'), 0.75, ['750 ml', '750ML']],
  [pack('L'), 2.5, ['2.5 litres', '2,5l']],
  [pack('Litres'), 0.75, ['750 ml']],
  [pack('kg'), 0.5, ['500 g']],
  [pack('gal'), 0.25, ['1 qt']],
  [pack('lb'), 1.25, ['1 lb 4 oz']],
  [pack('m²'), 1.44, ['1,44 m2', '1.44 m²', '600 mm × 300 mm × 8', '600mmx300mmx8']],
  [pack('m²'), 20, ['21.6 − 80 cm × 2 m', '(4 + 6) m × 2 m']],
  [pack('m'), 100, ['14 m² ÷ 140 mm']],
  [pack('sq ft'), 32, ['32 ft²', '4 ft. x 8 ft.']],
  [need('ft²'), 246.6666, [`30' 10" × 8'`, '30’10” × 8’']],
  [need('yd³'), 1.4814, ['10′ × 12′ × 4″']],
  [need('linear feet'), 30.875, ['30′ 10½″']],
  [pack('rolls'), 3, ['3 Rolls', '1 roll + 2']],
  [pack('2x4'), 8, ['2x4']],
  [EUR, 8, ['€8', '8 €', 'eur 8', '8,00 EUR', '8,-', '8.– €', '5,- + 3,-']],
  [EUR, 35.93, ['24.95 × 1.44']],
  [EUR, 17.91, ['19.90 − 10%']],
  [EUR, 17.3, ['15.98 + 8.25%']],
  [EUR, 13.5, ['10 + 5 − 10%']],
  [EUR, 0, ['0', '5 − 5']],
  [EUR, 1e9, ['1,000,000,000.00']],
  [moneyIn('PLN'), 12.5, ['12,50 zł']],
  [moneyIn('SGD'), 8, ['$8', 'S$8']],
  [moneyIn('CAD'), 8, ['$8', 'CA$8']],
  [moneyIn('DKK'), 8, ['8 kr.', 'kr. 8,-']],
  [moneyIn('XOF'), 8, ['XOF 8', '8 xof']],
  [WASTE_FIELD, 10, ['10%', '10 %']],
])('%j reads as %d, with no message on the way', (text, value, rule) => {
  expect(read(text, rule)).toMatchObject({ status: 'value', value });
  const beginnings = [...text].map((_, length) => text.slice(0, length));
  expect(
    beginnings.filter((beginning) => beginning !== 'X' && isRefusedAtOnce(read(beginning, rule))),
  ).toEqual([]);
});

each([
  [pack(), [1.2, 1200], ['1,200']],
  [pack(), [8.999, 8999], ['8,999']],
  [pack(), [2.5, 2500], ['2.500']],
  [pack(), [1.25, 1250], ['1.250']],
  [pack(), [10, 10_000], ['10.000']],
  [pack(), [12.5, 11.5], ['12-1/2', '12-½']],
  [pack(), [2.4, 8.4], ['2 100/250']],
  [pack('ft'), [5.5, 4.5], [`5'-6"`]],
  [EUR, [1.2, 1200], ['1,200', '1.200']],
  [EUR, [8999], ['8,999']],
  [EUR, [1299], ['1.299']],
  [PACKS_FIELD, [1200], ['1,200']],
])('%j is ambiguous, and its chips read as %j', (text, values, rule) => {
  for (const mark of '.,') {
    const { status, choices } = read(text, rule, mark);
    expect([status, choices.map((choice) => read(choice.text, rule, mark).value)]).toEqual([
      'ambiguous',
      values,
    ]);
  }
});

test('three decimals after a point are asked about where the decimal mark is a comma', () => {
  expect(read('2.131', pack(), ',').choices.map(({ label }) => label)).toEqual(['2.131', '2131']);
});

test('the ambiguous numbers of a sum are asked about in turn', () => {
  const first = read('1,200 + 2.500', pack());
  const second = read(first.choices[1].text, pack());
  expect([first.message, second.message]).toEqual([
    'Which do you mean by 1,200?',
    'Which do you mean by 2.500?',
  ]);
  expect(read(second.choices[0].text, pack())).toMatchObject({ value: 1202.5, sum: '1200 + 2.5' });
});

each([
  [pack(), 'Enter a number, such as 2.5', ['1.2.3', '× 2']],
  [pack('kg'), 'Enter a number in kg', ['1e3', 'abc', 'Infinity', '5²', '5 lb', 'alert(1)']],
  [pack('pcs'), 'Enter a number in pcs, without “lb”', ['5 lb']],
  [pack('kg'), 'without “%”', ['10 + 5%']],
  [EUR, 'Enter an amount in EUR, without “£”', ['£8']],
  [EUR, 'without “k”', ['8k']],
  [EUR, 'percentage', ['10%', '20 × 10%', '20 − 10% × 3']],
  [pack(), 'Enter a number above 0', ['-1']],
  [EUR, 'Enter 0 or more', ['-1']],
  [EUR, 'Use at most 2 decimals', ['0.125']],
  [pack(), 'Use at most 4 decimals', ['0.00001']],
  [WASTE_FIELD, 'Enter at most 100', ['100.01']],
  [pack(), 'Enter at most 1,000,000,000', ['1000000001']],
  [PACKS_FIELD, 'Enter at most 1,000,000', ['1000001']],
  [PACKS_FIELD, 'Enter a whole number', ['1.5']],
  [pack(), 'Use at most 200 characters', [`${'1+'.repeat(100)}1`]],
  [pack(), 'never opened', ['2 + 1)']],
  [pack(), 'between the numbers', ['2(3)']],
  [pack(), 'A number is missing', ['2 × × 3']],
])('%j is refused at once: %s', (text, message, rule) => {
  expect(read(text, rule).message).toContain(message);
  expect(isRefusedAtOnce(read(text, rule))).toBe(true);
});

each([
  [pack('m²'), 'Give each length its unit', ['600 × 300 mm', '(2.6 + 190 cm) × 2 m']],
  [pack('kg'), 'does not come to kg', ['2 kg × 3 kg']],
  [pack(), 'divided by 0', ['5 ÷ 0', '5/0']],
  [pack(), 'That comes to −1. Enter a number above 0', ['2 − 3']],
])('%j is wrong as it stands: %s', (text, message, rule) => {
  expect(read(text, rule)).toEqual({
    status: 'wrong',
    isMendable: true,
    message: expect.stringContaining(message),
  });
});

test.each(['', ' ', '.', '0', '3 ×', '(2 + 1', '30 1/', "30' 10", '2 f'])(
  '%j is unfinished',
  (text) => {
    expect(read(text, pack('ft')).status).toBe('unfinished');
  },
);

each([
  [need('m²'), '(2.6 + 1.9) × 2 − 80 cm × 2 m', ['( 2,6+1,9 )*2-80CM x 2 metres']],
  [need('ft²'), '30′ 10 1/2″ × 8′', [`30'10½"x8'`]],
  [need('kg'), null, ['5', '5,0 kilos']],
])('%j is kept as %j', (text, sum, rule) => {
  expect(read(text, rule).sum).toBe(sum);
});

test('rounding never adds a pack', () => {
  expect(packsFor(decimal(10), read('10 ÷ 3', pack()).value)).toBe(3);
});
