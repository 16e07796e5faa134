import * as fc from 'fast-check';
import { decimal } from '@/planning/decimal';
import { percentBought } from '@/planning/materialFigures';
import { cover, neededFor, packsFor, withOneFewer } from '@/planning/packs';
import published from '../fixtures/published-examples.json';
import { quantity, waste } from '../support/arbitraries';
import { aJob, aQuote, SEEDED } from '../support/inputs';

test.each([
  [23, 10, 5, '25.3', 6, '4.7'],
  [50, 10, 5, '55', 11, '0'],
  [4.35, 15, 5, '5.0025', 2, '4.9975'],
  [21_000, 10, 0.001, '23100', 23_100_000, '0'],
  [0.0001, 0, 1_000_000, '0.0001', 1, '999999.9999'],
  [1_000_000.0001, 0, 1_000_000, '1000000.0001', 1, '0'],
  [1_000_000.0011, 0, 1_000_000, '1000000.0011', 2, '999999.9989'],
])('%d + %d%% in packs of %d', (requiredQty, wastePct, packSize, ...expected) => {
  const needed = neededFor({ requiredQty, wastePct });
  const { packs, surplus } = cover(needed, aQuote(packSize, 1));
  expect([needed.toFixed(), packs, surplus.toFixed()]).toEqual(expected);
});

test.each(published)('the published example of $requiredQty $unit of $material', (example) => {
  const needed = neededFor({
    requiredQty: Number(example.requiredQty),
    wastePct: Number(example.wastePct),
  });
  const { packs, surplus, cost } = cover(
    needed,
    aQuote(Number(example.packSize), Number(example.packPrice)),
  );
  expect({ cost: '0', ...example }).toMatchObject({
    needed: needed.toFixed(),
    packs,
    surplus: surplus.toFixed(),
    cost: cost.toFixed(),
  });
});

test.each([
  [[50, 10], [11, 5], '0', '0', 0, 100],
  [[0.7, 0], [7, 0.1], '0', '0', 0, 100],
  [[100, 10], [11, 10], '0', '0', 0, 100],
  [[1_000_000.0001, 0], [1, 1_000_000], '0', '0', 0, 100],
  [[5.2, 0], [1, 5], '0.2', '0', 1, 96],
  [[5.0001, 0], [1, 5], '0.0001', '0', 1, 99],
  [[23, 10], [4, 5], '5.3', '0', 2, 79],
  [[23, 10], [6, 5], '0', '4.7', 0, 100],
])('need %j with %j bought', (need, bought, ...expected) => {
  const { figures } = aJob({ need, quotes: [aQuote(bought[1], 1)], selected: 0, bought: [bought] });
  expect([
    figures.shortage.toFixed(),
    figures.extra.toFixed(),
    figures.choice.remaining.packs,
    percentBought(figures),
  ]).toEqual(expected);
});

test('the allowance at which the last pack goes is rounded down, so that it holds', () => {
  const { packs, shortage, coversWastePct } = withOneFewer({ requiredQty: 23, wastePct: 10 }, 5);
  expect([packs, shortage.toFixed(), coversWastePct.toFixed()]).toEqual([5, '0.3', '8.69']);
  expect(
    [8.69, 8.7].map((wastePct) => packsFor(neededFor({ requiredQty: 23, wastePct }), 5)),
  ).toEqual([5, 6]);
  expect(withOneFewer({ requiredQty: 78, wastePct: 10 }, 15).coversWastePct).toBeNull();
});

test('within the tolerance the packs cover the need, and one fewer would not', () => {
  fc.assert(
    fc.property(quantity, waste, quantity, (requiredQty, wastePct, packSize) => {
      const needed = neededFor({ requiredQty, wastePct });
      const reach = (packs) => decimal(packs).plus('1e-9').times(packSize);
      const packs = packsFor(needed, packSize);
      expect(reach(packs).gte(needed)).toBe(true);
      expect(packs === 1 || reach(packs - 1).lt(needed)).toBe(true);
      expect(
        aJob({ need: [requiredQty, wastePct], bought: [[packs, packSize]] }).figures.isCovered,
      ).toBe(true);
    }),
    { ...SEEDED, numRuns: 500 },
  );
});

test('surplus, shortage and extra are never negative', () => {
  fc.assert(
    fc.property(quantity, waste, quantity, fc.nat(50), (required, wastePct, size, packs) => {
      const { figures } = aJob({
        need: [required, wastePct],
        quotes: [aQuote(size, 1)],
        selected: 0,
        bought: [[packs, size]],
      });
      expect(
        [figures.choice.surplus, figures.shortage, figures.extra].filter((value) => value.lt(0)),
      ).toEqual([]);
    }),
    SEEDED,
  );
});
