import * as fc from 'fast-check';
import { betterSwitch, cheapestForUnplanned } from '@/planning/materialFigures';
import { formatMoney, formatPer, formatUnitPrice } from '@/planning/wording/format';
import { describeChoice, describeSwitch } from '@/planning/wording/phrases';
import { money, quantity, waste } from '../support/arbitraries';
import { aJob, aQuote, plain, quotesOf, SEEDED } from '../support/inputs';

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
  ['20@26.9', ['€1.35 per piece']],
  ['10@1', ['€0.10 per piece']],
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

test('what is already in hand comes off the need before packs are counted', () => {
  const { figures, options } = aJob({
    need: [2.33, 0, 1.25],
    quotes: quotesOf('2.5@39.95 0.75@17.95'),
  });
  expect([figures.toBuy, figures.shortage, options[0].packs, options[0].cost].join()).toBe(
    '1.08,1.08,2,35.9',
  );
});

test('a material that is all in hand is covered, costs nothing and is not unplanned', () => {
  const { figures, plan } = aJob({ need: [2, 10, 3], quotes: quotesOf('1@5') });
  expect([figures.isCovered, plan.totals.unplanned, plan.totals.planned.toFixed()]).toEqual([
    true,
    0,
    '0',
  ]);
  expect(cheapestForUnplanned([figures])).toEqual([]);
});

test('Select cheapest and Switch pass over a free quote that takes several packs', () => {
  const quotes = quotesOf('3@0 20@30 5@8');
  expect(
    cheapestForUnplanned([aJob({ quotes }).figures, aJob({ quotes, selected: 1 }).figures]),
  ).toEqual([quotes[2]]);
  expect(betterSwitch(aJob({ quotes, selected: 2 }).figures)).toBeNull();
});

test.each([
  [1, 'pcs', 1, '1 pc · Store'],
  [6, 'pcs', 1, '6 pcs · Store'],
  [2, 'rolls', 1, '2 packs × 1 roll · Store'],
  [6, 'pcs', 4, '2 packs × 4 pcs · Store'],
])('%d %s in packs of %d read as %s', (required, unit, size, expected) => {
  expect(
    plain(
      describeChoice(
        aJob({ need: [required, 0], unit, quotes: [aQuote(size, 1)], selected: 0 }).figures,
      ),
    ),
  ).toBe(expected);
});

test.each([
  [1, [], 'Switching to A saves €12.00'],
  [1, [[1, 20]], null],
  [0, [[2, 5]], null],
  [0, [], null],
  [1, [[2, 20]], null],
  [undefined, [], null],
])('switching from quote %s with %j bought', (selected, bought, expected) => {
  const { figures, options } = aJob({ quotes: quotesOf('5@8 20@30'), selected, bought });
  const better = betterSwitch(figures);
  expect(better && describeSwitch(better, figures, 'EUR')).toBe(expected);
  expect(options[0]).toMatchObject({ quote: { label: 'A' }, lowestCost: true });
});
