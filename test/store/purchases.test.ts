import { latestPurchases } from '@/planning/ledger';
import { describeGap } from '@/planning/wording/phrases';
import { startWithBathroom } from '../support/app';
import { aLine, aMaterial, aProject, aPurchase, aQuote, plain } from '../support/inputs';

async function withFourBought() {
  const app = await startWithBathroom();
  const lines = [aLine(app.material.id, 4, 5, app.quoteId)];
  const batchId = await app.actions.savePurchase(
    app.projectId,
    aPurchase({ amountPaid: 31.5, lines }),
  );
  return { ...app, batchId, gap: () => plain(describeGap(app.plan(app.projectId).materials[0])) };
}

test('a line keeps its pack size when its quote changes and its purchase is saved again', async () => {
  const { actions, plan, gap, projectId, material, quoteId, batchId } = await withFourBought();
  await actions.saveQuote(material, aQuote(10, 8), quoteId);
  await actions.savePurchase(
    projectId,
    { ...plan(projectId).purchases[0], store: 'Other' },
    batchId,
  );
  expect(gap()).toBe('5.3 kg short · 1 pack');
});

test('deleting a quote keeps its lines and clears the selection', async () => {
  const { actions, plan, gap, projectId, material, quoteId } = await withFourBought();
  await actions.deleteQuote(material, quoteId);
  expect(plan(projectId).purchases[0].lines).toMatchObject([
    { quoteId: null, packsBought: 4, packSize: 5 },
  ]);
  expect(plan(projectId).materials[0].material.selectedQuoteId).toBeNull();
  expect(gap()).toBe('5.3 kg short · —');
});

test('a material can be deleted only once no purchase holds it', async () => {
  const { actions, records, projectId, material, batchId } = await withFourBought();
  await expect(actions.deleteMaterial(material)).rejects.toThrow(/Remove its lines/);
  await actions.savePurchase(projectId, aPurchase(), batchId);
  await actions.deleteMaterial(material);
  expect(await records()).toMatchObject({ materials: [], quotes: [], lines: [] });
});

test('lines may repeat a material, with another quote or none, and leave the selection alone', async () => {
  const { actions, plan, gap, projectId, material, quoteId } = await withFourBought();
  const other = await actions.saveQuote(material, aQuote(2, 4));
  const lines = [
    { ...aLine(material.id, 1, 2, other), linePrice: 99 },
    aLine(material.id, 2, 0.15),
  ];
  await actions.savePurchase(projectId, aPurchase({ amountPaid: 0.1, lines }));
  expect(gap()).toBe('3 kg short · 1 pack');
  expect(plan(projectId).materials[0].choice.quote.id).toBe(quoteId);
  expect(plan(projectId).totals.actual.toFixed()).toBe('31.6');
});

test('nothing can refer into another material or project', async () => {
  const { actions, projectId, material, quoteId } = await startWithBathroom();
  const grout = {
    projectId,
    id: await actions.saveMaterial(projectId, aMaterial({ name: 'Grout' })),
  };
  const deck = await actions.saveProject(aProject());
  await expect(actions.selectQuote(grout, quoteId)).rejects.toThrow(/quote no longer exists/);
  await expect(
    actions.savePurchase(projectId, aPurchase({ lines: [aLine(grout.id, 1, 5, quoteId)] })),
  ).rejects.toThrow(/not belong/);
  await expect(
    actions.savePurchase(deck, aPurchase({ lines: [aLine(material.id, 1, 5)] })),
  ).rejects.toThrow(/not belong/);
  await expect(actions.saveQuote({ ...material, projectId: deck }, aQuote(1, 1))).rejects.toThrow(
    /material no longer exists/,
  );
});

test('storage keeps the same limits as the forms', async () => {
  const { actions, projectId, material } = await startWithBathroom();
  await expect(actions.saveQuote(material, aQuote(5, 8.125))).rejects.toThrow(
    'Use at most 2 decimals',
  );
  await expect(actions.savePurchase(projectId, aPurchase({ date: '2027-02-30' }))).rejects.toThrow(
    'Choose a date',
  );
  await expect(
    actions.savePurchase(projectId, aPurchase({ store: 'x'.repeat(61) })),
  ).rejects.toThrow('Use at most 60 characters');
  await expect(
    actions.saveMaterial(projectId, aMaterial({ notes: 'x'.repeat(2001) })),
  ).rejects.toThrow('Use at most 2,000 characters');
});

test('purchases are newest first, and within a day the latest entry is', async () => {
  const { actions, plan, projectId } = await startWithBathroom();
  for (const [store, date] of Object.entries({
    a: '2027-01-05',
    b: '2026-12-31',
    c: '2027-01-05',
  })) {
    await actions.savePurchase(projectId, aPurchase({ store, date }));
  }
  const [first] = plan(projectId).purchases;
  await actions.savePurchase(projectId, first, first.id);
  expect(latestPurchases(plan(projectId).purchases).map(({ store }) => store)).toEqual([
    'c',
    'a',
    'b',
  ]);
});
