import { startPurchase } from '@/planning/input/purchaseForm';
import { listToBuy } from '@/planning/listToBuy';
import { describeGap } from '@/planning/wording/phrases';
import { startApp, startWithBathroom } from '../support/app';
import { aLine, aMaterial, aPurchase, aQuote, aReturn, plain } from '../support/inputs';

/** The bathroom with four of its six bags bought, and this mark set. */
async function marked(mark) {
  const app = await startWithBathroom();
  const { actions, projectId, material, quoteId } = app;
  const line = (packs) => aLine(material.id, packs, 5, quoteId);
  const buy = (packs, id) =>
    actions.savePurchase(projectId, aPurchase({ lines: [line(packs)] }), id);
  await buy(4, 'first');
  await actions.markMaterials(projectId, [material.id], { [mark]: true });
  return {
    ...app,
    buy,
    giveBack: () => actions.savePurchase(projectId, aReturn({ lines: [line(1)] })),
    edit: (fields) => actions.saveMaterial(projectId, aMaterial(fields), material.id),
    isMarked: (id = projectId) => app.plan(id).materials[0].material[mark],
  };
}

test.each([
  ['a new name', true, true, ({ edit }) => edit({ name: 'Glue' })],
  ['a higher need', true, false, ({ edit }) => edit({ requiredQty: 24 })],
  ['a lower need', true, true, ({ edit }) => edit({ requiredQty: 22 })],
  ['a need that is met', false, false, ({ edit }) => edit({ requiredQty: 10 })],
  [
    'less in hand',
    true,
    false,
    ({ edit }) => edit({ alreadyHave: 2 }).then(() => edit({ alreadyHave: 1 })),
  ],
  ['a new purchase of it', false, true, ({ buy }) => buy(1)],
  ['less bought', true, false, ({ buy }) => buy(3, 'first')],
  ['a return', true, false, ({ giveBack }) => giveBack()],
  [
    'a delivery',
    true,
    true,
    ({ actions, projectId }) => actions.savePurchase(projectId, aPurchase()),
  ],
  [
    'another selection',
    false,
    true,
    ({ actions, material }) => actions.saveQuote(material, { ...aQuote(2, 4), selects: true }),
  ],
])('after %s, a tick stays: %s, and I have enough: %s', async (_, isTicked, hasEnough, change) => {
  for (const [mark, stays] of Object.entries({ isTicked, hasEnough })) {
    const app = await marked(mark);
    await change(app);
    expect([mark, app.isMarked()]).toEqual([mark, stays]);
  }
});

test.each(['isTicked', 'hasEnough'])('%s survives a backup, but not a copy', async (mark) => {
  const app = await marked(mark);
  const otherPhone = await startApp();
  await otherPhone.restore(await app.exportText());
  expect((await otherPhone.records()).materials[0][mark]).toBe(true);
  expect(app.isMarked(await app.actions.copyProject(app.projectId))).toBe(false);
});

test.each([
  ['isTicked', '48,16', '5.3 kg short · 2 packs', 1],
  ['hasEnough', '48,0', 'Enough', 0],
])('%s leaves the plan and still to buy at %s', async (mark, ...expected) => {
  const { plan, projectId } = await marked(mark);
  const { totals, materials, shortages } = plan(projectId);
  expect([
    [totals.planned, totals.stillToBuy].join(),
    plain(describeGap(materials[0])),
    shortages.length,
  ]).toEqual(expected);
});

test('rows share a store whatever its letter case, and a purchase takes it only if they all do', async () => {
  const { actions, plan, projectId, quoteId } = await startWithBathroom();
  const ids = [quoteId];
  for (const label of ['STORE', 'Yard']) {
    const id = await actions.saveMaterial(projectId, aMaterial());
    ids.push(
      await actions.saveQuote({ projectId, id }, { ...aQuote(20, 30, label), selects: true }),
    );
  }
  const { stores } = listToBuy(plan(projectId).materials);
  expect(stores.map(({ name, subtotal }) => `${name} ${subtotal}`)).toEqual([
    'Store 108',
    'Yard 60',
  ]);
  expect(startPurchase(plan(projectId), ids.slice(0, 2))).toMatchObject({
    store: 'Store',
    lines: [{ packsBought: 6 }, { packsBought: 2 }],
  });
  expect(startPurchase(plan(projectId), ids).store).toBe('');
});
