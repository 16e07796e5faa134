import { compare } from '@/planning/comparison';
import { shoppingList, storesOf } from '@/planning/shopping';
import figures from '../fixtures/household.figures.json';
import { startWithHousehold } from '../support/app';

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

test('the shopping list keeps each store together, with unplanned materials last', async () => {
  const plan = await planOf('Bathroom refit');
  expect(shoppingList(plan).map(({ material }) => material.name)).toEqual([
    'Tile adhesive',
    'Grout',
    'Silicone',
    'Edge trim',
    'Grout sealer',
  ]);
  expect(storesOf(plan)).toEqual(['Brindlow DIY', 'Quarnby Trade', 'Tessaly Tile Yard']);
});
