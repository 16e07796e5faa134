import * as fc from 'fast-check';
import { betterSwitch } from '@/planning/materialFigures';
import { formatMoney, formatPer, formatUnitPrice } from '@/planning/wording/format';
import { describeSwitch } from '@/planning/wording/phrases';
import { verdictOn } from '@/planning/wording/verdict';
import { money, quantity, waste } from '../support/arbitraries';
import { aJob, aQuote, plain, SEEDED } from '../support/inputs';

/** Reads `size@price` or `size@price@label`. Labels are A, B and C unless given. */
const quotesOf = (packs) =>
  packs.split(' ').map((pack, index) => {
    const [size, price, label = 'ABCDEF'[index]] = pack.split('@');
    return aQuote(Number(size), Number(price), label);
  });

test.each([
  ['the lowest unit price can be the dearer job', [23, 10], '20@30 5@8', ['B cost', 'A unit']],
  ['a tie badges both, the smaller surplus first', [2.8, 0], '5@20.7 1@6.9', ['B cost', 'A cost']],
  ['a full tie keeps the order of entry', [10, 0], '5@8 10@16', ['A cost', 'B cost']],
  ['unit prices that tie unrounded earn no badge', [4, 0], '3@3.3 1@1.1', ['B cost', 'A']],
  ['unit prices that tie only when rounded do', [1, 0], '1000@1099.99 1@1.1', ['B cost', 'A unit']],
  ['only the lowest unit price is badged', [1, 0], '1@3 2@5 4@8', ['A cost', 'B', 'C unit']],
  ['a lone quote is badged', [1, 0], '1@3', ['A cost']],
])('%s', (_, need, packs, expected) => {
  const { options, figures } = aJob({ need, quotes: quotesOf(packs) });
  expect(
    options.map(
      (o) => o.quote.label + (o.lowestCost ? ' cost' : '') + (o.lowestUnitPrice ? ' unit' : ''),
    ),
  ).toEqual(expected);
  expect(figures.choice).toBeNull();
});

test('the order of costs does not depend on the order of entry', () => {
  const packsTwice = fc
    .array(
      fc.tuple(quantity, money).map((pack) => pack.join('@')),
      { minLength: 1, maxLength: 6 },
    )
    .chain((packs) =>
      fc.tuple(fc.constant(packs), fc.shuffledSubarray(packs, { minLength: packs.length })),
    );
  fc.assert(
    fc.property(fc.tuple(quantity, waste), packsTwice, (need, orders) => {
      const [first, second] = orders.map((packs) =>
        aJob({ need, quotes: quotesOf(packs.join(' ')) }).options.map(
          ({ cost, surplus }) => `${cost} ${surplus}`,
        ),
      );
      expect(first).toEqual(second);
    }),
    SEEDED,
  );
});

test.each([
  ['20@26.9', ['€1.35 per pcs']],
  ['10@1', ['€0.10 per pcs']],
  ['1000@9.15', ['€0.92 per 100 pcs']],
  ['1@0 1@2 1000@9.15', ['€0.00 per 100 pcs', '€200.00 per 100 pcs', '€0.92 per 100 pcs']],
  ['10000@5', ['€0.50 per 1,000 pcs']],
  ['1000000@1', ['under €0.01 per 1,000 pcs']],
  ['1000000@7', ['under €0.01 per 1,000 pcs']],
])('unit prices of %j', (packs, expected) => {
  const shown = aJob({ need: [1, 0], quotes: quotesOf(packs) }).options.map(({ unitPrice }) =>
    plain(
      `${formatUnitPrice(unitPrice, (amount) => formatMoney(amount, 'EUR'))} ${formatPer(unitPrice, 'pcs')}`,
    ),
  );
  expect(shown).toEqual(expected);
});

test.each([
  ['5@8', 'A covers this job for €48.00. There is no other quote to compare it with.'],
  ['5@8 20@30', 'A is €12.00 cheaper for this job. B costs less per kg, but leaves 14.7 kg over.'],
  [
    '5@8 5@9',
    'A is €6.00 cheaper for this job. The next best is B. No other quote costs less per kg.',
  ],
  [
    '5@8 5@9 20@30',
    'A is €6.00 cheaper for this job. The next best is B. C costs less per kg, but leaves 14.7 kg over and comes to €12.00 more.',
  ],
  ['5@8 20@24', 'A and B tie at €48.00 for this job. A leaves the least over.'],
  ['5@8 10@16 15@24', 'A, B and C tie at €48.00 for this job.'],
  ['5@0 5@8', 'A covers this job for free. B costs €48.00 more.'],
  ['5@0 10@0', 'A and B are free for this job.'],
  [
    '5@8@DIY 20@30@DIY',
    'DIY (5 kg) is €12.00 cheaper for this job. DIY (20 kg) costs less per kg, but leaves 14.7 kg over.',
  ],
  [
    '5@0@DIY 5@8@DIY',
    'DIY (5 kg for €0.00) covers this job for free. DIY (5 kg for €8.00) costs €48.00 more.',
  ],
])('the verdict on %s', (packs, expected) => {
  const { material, options } = aJob({ quotes: quotesOf(packs) });
  const { headline, detail } = verdictOn(material, options, 'EUR');
  expect(plain(`${headline} ${detail}`.trim())).toBe(expected);
});

test.each([
  [1, [], 'Switching to A saves €12.00'],
  [1, [[1, 20]], 'Switching to A saves €14.00 on what is still short'],
  [0, [[2, 5]], 'Switching to B saves €2.00 on what is still short'],
  [0, [], null],
  [1, [[2, 20]], null],
  [undefined, [], null],
])('switching from quote %s with %j bought', (selected, bought, expected) => {
  const { figures, options } = aJob({ quotes: quotesOf('5@8 20@30'), selected, bought });
  const better = betterSwitch(figures);
  expect(better && describeSwitch(better, figures, 'EUR')).toBe(expected);
  expect(options[0]).toMatchObject({ quote: { label: 'A' }, lowestCost: true });
});
