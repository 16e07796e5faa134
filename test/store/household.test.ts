import { compare } from '@/planning/comparison';
import { storesOf } from '@/planning/listToBuy';
import { listAsText } from '@/planning/wording/sharedList';
import figures from '../fixtures/household.figures.json';
import { startWithHousehold } from '../support/app';
import { plain } from '../support/inputs';

async function planOf(name) {
  const app = await startWithHousehold();
  const { id } = app.store.getState().projects.find((project) => project.name === name);
  await app.actions.loadProject(id);
  return app.plan(id);
}

const cents = (amount) => amount?.toFixed(2) ?? null;

test.each(figures)('every figure of $name', async (expected) => {
  const { project, totals, materials } = await planOf(expected.name);
  expect({
    name: project.name,
    planned: cents(totals.planned),
    actual: cents(totals.actual),
    variance: cents(totals.variance),
    budgetRemaining: cents(totals.budgetRemaining),
    stillToBuy: cents(totals.stillToBuy),
    forecast: cents(totals.forecast),
    unplanned: totals.unplanned,
    materials: materials.map(({ material, choice, needed, purchased, shortage, extra }) => ({
      name: material.name,
      unit: material.unit,
      needed: needed.toFixed(),
      cost: cents(choice?.cost),
      purchased: purchased.toFixed(),
      shortage: shortage.toFixed(),
      extra: extra.toFixed(),
      remainingPacks: choice?.remaining.packs ?? null,
      stillToBuy: cents(choice?.remaining.cost),
      ranking: compare(material, material.quotes).options.map(
        ({ quote, packs, cost, surplus, lowestCost, lowestUnitPrice }) => ({
          label: quote.label,
          packSize: quote.packSize,
          packs,
          cost: cents(cost),
          surplus: surplus.toFixed(),
          lowestCost,
          lowestUnitPrice,
        }),
      ),
    })),
  }).toEqual(expected);
});

test('the list to buy reads store by store, with unplanned materials last', async () => {
  const plan = await planOf('Bathroom refit');
  expect(plain(listAsText(plan))).toBe(`To buy for Bathroom refit

Brindlow DIY
• Tile adhesive: 2 × 15 kg, €39.80
• Grout: 3 × 2 kg, €28.20
• Silicone: 2 × 310 ml, €17.50
Subtotal €85.50

Tessaly Tile Yard
• Edge trim: 1 × 2.5 m, €12.40
Subtotal €12.40

Not planned
• Grout sealer: 0.4 L

Total €97.90, without what is not planned`);
  expect(storesOf(plan)).toEqual(['Brindlow DIY', 'Quarnby Trade', 'Tessaly Tile Yard']);
});
