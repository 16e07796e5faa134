import { newestFirst } from '@/planning/lists';
import { ownerOf, startWithBathroom } from '../support/app';
import { aLine, aMaterial, aProject, aPurchase, aQuote, aReturn } from '../support/inputs';

afterEach(() => jest.useRealTimers());

test('a project moves through its statuses', async () => {
  const { actions, plan, projectId } = await startWithBathroom();
  const after = async (change) => change.then(() => plan(projectId).project.status);
  const move = (transition) => after(actions.changeProjectStatus(projectId, transition));

  expect([await move('complete'), await move('reopen')]).toEqual(['completed', 'planning']);
  expect(await after(actions.savePurchase(projectId, aPurchase()))).toBe('purchasing');
  expect([await move('complete'), await move('archive')]).toEqual(['completed', 'archived']);
  await expect(move('complete')).rejects.toThrow('You cannot complete a project that is archived.');
  expect(await move('reopen')).toBe('purchasing');
});

test.each(['complete', 'archive'])(
  'after %s, storage refuses every change but Copy and Delete',
  async (transition) => {
    const { actions, addPhotos, records, projectId, material, quoteId } = await startWithBathroom();
    const batchId = await actions.savePurchase(projectId, aPurchase());
    await actions.changeProjectStatus(projectId, transition);
    const before = await records();

    for (const change of [
      () => actions.saveProject(aProject({ name: 'Other' }), projectId),
      () => actions.saveMaterial(projectId, aMaterial()),
      () => actions.saveMaterial(projectId, aMaterial(), material.id),
      () => addPhotos(material, 'abc'),
      () => actions.deletePhoto(ownerOf(material), 'any'),
      () => actions.deleteMaterial(material),
      () => actions.markMaterials(projectId, [material.id], { isTicked: true }),
      () => actions.markMaterials(projectId, [material.id], { hasEnough: true }),
      () => actions.savePurchase(projectId, aReturn()),
      () => actions.saveQuote(material, aQuote(1, 1)),
      () => actions.saveQuote(material, aQuote(1, 1), quoteId),
      () => actions.selectQuote(material, null),
      () => actions.deleteQuote(material, quoteId),
      () => actions.savePurchase(projectId, aPurchase()),
      () => actions.savePurchase(projectId, aPurchase(), batchId),
      () => actions.deletePurchase({ projectId, id: batchId }),
    ]) {
      await expect(change()).rejects.toThrow(/Reopen it/);
    }
    await actions.deleteProject(await actions.copyProject(projectId));
    expect(await records()).toEqual(before);
  },
);

test('the currency is locked while there is a purchase, and converts nothing', async () => {
  const { actions, plan, projectId } = await startWithBathroom();
  const toDollars = () => actions.saveProject(aProject({ currencyCode: 'usd' }), projectId);
  const id = await actions.savePurchase(projectId, aPurchase());
  await expect(toDollars()).rejects.toThrow(/currency cannot change/);
  await actions.saveProject(aProject({ budget: 40 }), projectId);

  await actions.deletePurchase({ projectId, id });
  await toDollars();
  expect(plan(projectId).project).toMatchObject({ currencyCode: 'USD', status: 'planning' });
  expect(plan(projectId).totals.planned.toFixed()).toBe('48');
});

test('a copy has the plan in its order, its own selection and no purchases', async () => {
  const { actions, plan, projectId, material } = await startWithBathroom();
  const chosen = await actions.saveQuote(material, aQuote(5, 8, 'Second'));
  await actions.saveQuote(material, aQuote(5, 8, 'Third'));
  await actions.selectQuote(material, chosen);
  await actions.savePurchase(projectId, aPurchase({ lines: [aLine(material.id, 4, 5)] }));

  const copy = plan(await actions.copyProject(projectId));
  const { quotes, selectedQuoteId } = copy.materials[0].material;
  expect(copy.project).toMatchObject({
    name: 'Bathroom (copy)',
    status: 'planning',
    copiedFromId: projectId,
  });
  expect(quotes.map(({ label }) => label)).toEqual(['Store', 'Second', 'Third']);
  expect(selectedQuoteId).toBe(quotes[1].id);
  expect(selectedQuoteId).not.toBe(chosen);
  expect(copy.purchases).toEqual([]);
});

test('a copy keeps a material’s sum, and leaves its leftover out', async () => {
  const { actions, plan, projectId, material } = await startWithBathroom();
  await actions.saveMaterial(
    projectId,
    aMaterial({ requiredSum: '20 + 3', alreadyHave: 4 }),
    material.id,
  );
  expect(plan(projectId).project.status).toBe('planning');
  expect(plan(await actions.copyProject(projectId)).materials[0].material).toMatchObject({
    requiredSum: '20 + 3',
    alreadyHave: null,
  });
});

test('a long name is shortened so that its copy fits', async () => {
  const { actions, plan, projectId } = await startWithBathroom();
  await actions.saveProject(aProject({ name: '🧱'.repeat(80) }), projectId);
  expect(plan(await actions.copyProject(projectId)).project.name).toBe(`${'🧱'.repeat(73)} (copy)`);
});

test('deleting a project unlinks its copies, read-only ones too, without dating a change', async () => {
  const { actions, plan, records, projectId } = await startWithBathroom();
  const copyId = await actions.copyProject(projectId);
  await actions.changeProjectStatus(copyId, 'archive');
  const { project } = plan(copyId);
  await actions.deleteProject(projectId);
  expect((await records()).projects).toEqual([{ ...project, copiedFromId: null }]);
  expect(plan(copyId).project.copiedFromId).toBeNull();
});

test('a change to anything in a project puts it first', async () => {
  const { actions, store, material } = await startWithBathroom();
  const first = () => newestFirst(store.getState().projects, ({ updatedAt }) => updatedAt)[0].name;
  await actions.saveProject(aProject({ name: 'Deck' }));
  expect(first()).toBe('Deck');
  jest.useFakeTimers({ now: Date.now() + 1000 });
  await actions.selectQuote(material, null);
  expect(first()).toBe('Bathroom');
});
