import { explain } from '@/device/failures';
import { purchaseForm, startReturn } from '@/planning/input/purchaseForm';
import { estimateOf } from '@/planning/input/purchaseLines';
import { movementsByMaterial, returnablePacks } from '@/planning/ledger';
import { purchaseSteps } from '@/planning/wording/calculationSteps';
import { describeLines } from '@/planning/wording/purchases';
import { resolverFor } from '@/screens/editor/resolver';
import { startApp } from '../support/app';
import { aLine, aMaterial, aProject, aPurchase, aQuote, aReturn, plain } from '../support/inputs';

/** 21.307 m² of tiles, with 15 boxes of 1.44 bought for 538.95. */
async function withTiles(linePrice = null) {
  const app = await startApp();
  const { actions } = app;
  const projectId = await actions.saveProject(aProject());
  const id = await actions.saveMaterial(
    projectId,
    aMaterial({ name: 'Tiles', requiredQty: 19.37, unit: 'm²' }),
  );
  const quoteId = await actions.saveQuote(
    { projectId, id },
    { ...aQuote(1.44, 35.93), selects: true },
  );
  const boxes = (count, fields) => [{ ...aLine(id, count, 1.44, quoteId), ...fields }];
  const save = (...call) => actions.savePurchase(projectId, ...call);
  await save(
    aPurchase({ store: 'Yard', amountPaid: 538.95, lines: boxes(15, { linePrice }) }),
    'bought',
  );
  return { ...app, projectId, boxes, save, plan: () => app.plan(projectId) };
}

test.each([
  [false, 2],
  [true, 0],
])('two boxes go back, with I have enough %s, and %d are left to buy', async (hasEnough, packs) => {
  const { save, boxes, plan } = await withTiles();
  await save(aReturn({ amountPaid: 71.86, lines: boxes(2, { hasEnough }) }));
  const {
    materials: [figures],
    totals,
    purchases,
  } = plan();
  expect(
    [figures.purchased, totals.actual, totals.planned, figures.choice.remaining.packs].join(),
  ).toBe(`18.72,467.09,538.95,${packs}`);
  const [step] = purchaseSteps(
    figures,
    movementsByMaterial(purchases).get(figures.material.id),
    figures.choice,
  );
  expect(step.working).toBe('15 × 1.44 − 2 × 1.44 =');
});

test('a second return can say I have enough again', async () => {
  const { save, boxes, plan } = await withTiles();
  for (const count of [1, 2]) await save(aReturn({ lines: boxes(count, { hasEnough: true }) }));
  expect(plan().shortages).toEqual([]);
});

test('a return with no lines is money back alone', async () => {
  const { save, plan } = await withTiles();
  await save(aReturn({ amountPaid: 38.95 }));
  expect([plan().totals.actual, plan().materials[0].purchased].join()).toBe('500,21.6');
});

test.each([
  [
    '1.44 m² more Tiles returned than bought',
    ({ save, boxes }) => save(aReturn({ lines: boxes(14) })),
  ],
  ['€0.01 more refunded than paid', ({ save }) => save(aReturn({ amountPaid: 467.1 }))],
  [
    'more Tiles returned',
    ({ save, boxes }) => save(aPurchase({ amountPaid: 99, lines: boxes(1) }), 'bought'),
  ],
  ['more refunded', ({ save, boxes }) => save(aPurchase({ lines: boxes(15) }), 'bought')],
  [
    '2.88 m² more Tiles',
    ({ actions, projectId }) => actions.deletePurchase({ projectId, id: 'bought' }),
  ],
])('a change that would leave %s is refused', async (reason, change) => {
  const app = await withTiles();
  await app.save(aReturn({ amountPaid: 71.86, lines: app.boxes(2) }));
  const before = await app.records();
  expect(plain(await change(app).catch(explain))).toContain(reason);
  expect(await app.records()).toEqual(before);
});

test.each([
  [null, '71.86 quoted'],
  [500, '66.67 paid'],
])(
  'with a line price of %s, the refund offered for two boxes is %s',
  async (linePrice, expected) => {
    const { boxes, plan } = await withTiles(linePrice);
    const { amount, source } = estimateOf(
      boxes(2, { bought: returnablePacks(plan().purchases)[0] }),
      plan(),
    );
    expect(`${amount} ${source}`).toBe(expected);
  },
);

test('a return from one purchase is not priced by another', async () => {
  const { save, boxes, plan } = await withTiles();
  await save(aPurchase({ lines: boxes(2, { linePrice: 50 }) }));
  expect(returnablePacks(plan().purchases, 'bought')).toMatchObject([
    { bought: 17, priced: undefined },
  ]);
});

test('the form takes no more of a pack than were bought, whatever else of the material was', async () => {
  const { save, boxes, plan } = await withTiles();
  await save(aPurchase({ lines: boxes(9, { packSize: 2 }) }));
  const form = purchaseForm(plan(), startReturn(plan(), plan().purchases[0]));
  const values = { ...form.start('.'), amountPaid: '1' };
  const fails = (packsBought) =>
    'lines' in
    resolverFor(form, '.')({ ...values, lines: [{ ...values.lines[0], packsBought }] }).errors;
  expect(['15', '16'].map(fails)).toEqual([false, true]);
});

test('a return starts from its purchase, and offers only packs that have not gone back', async () => {
  const { save, boxes, plan } = await withTiles();
  expect(startReturn(plan(), plan().purchases[0])).toMatchObject({
    store: 'Yard',
    lines: [{ packsBought: 1, packSize: 1.44 }],
  });
  await save(aReturn({ lines: [...boxes(14), ...boxes(1)] }));
  expect(returnablePacks(plan().purchases)).toEqual([]);
  expect(plain(describeLines(plan().purchases[1], plan()))).toBe(
    'Returned 14 × Tiles (1.44 m²), 1 × Tiles (1.44 m²)',
  );
});
