import { resumedValues } from '@/planning/drafts';
import { purchaseForm, startPurchase } from '@/planning/input/purchaseForm';
import { startApp, startWithBathroom } from '../support/app';
import { aJob, aMaterial, aProject, aPurchase, aQuote } from '../support/inputs';

const draftAfterRestart = async ({ drafts, device }) => {
  await drafts.flush();
  return (await startApp(device)).drafts.state.getState().draft;
};

const SAVES = {
  project: ({ actions }) => actions.saveProject(aProject(), 'new'),
  material: ({ actions, projectId }) => actions.saveMaterial(projectId, aMaterial(), 'new'),
  quote: ({ actions, material }) => actions.saveQuote(material, aQuote(1, 1), 'new'),
  purchase: ({ actions, projectId }) => actions.savePurchase(projectId, aPurchase(), 'new'),
};

test.each(Object.keys(SAVES))(
  'a new %s outlives the app until its save has landed',
  async (kind) => {
    const app = await startWithBathroom();
    const projectId = kind === 'project' ? 'new' : app.projectId;
    app.drafts.keep(
      { kind, id: 'new', isNew: true, projectId, materialId: app.material.id },
      { note: 'typed' },
    );
    expect((await draftAfterRestart(app)).values).toEqual({ note: 'typed' });

    await SAVES[kind](app);
    const count = Object.values(await app.records()).flat().length;
    expect(await draftAfterRestart(app)).toBeNull();
    await SAVES[kind](app);
    expect(Object.values(await app.records()).flat()).toHaveLength(count);
  },
);

test.each([
  ['its material is deleted', ({ actions, material }) => actions.deleteMaterial(material)],
  [
    'its record is deleted',
    ({ actions, material, quoteId }) => actions.deleteQuote(material, quoteId),
  ],
  ['its project is deleted', ({ actions, projectId }) => actions.deleteProject(projectId)],
  [
    'its project is archived',
    ({ actions, projectId }) => actions.changeProjectStatus(projectId, 'archive'),
  ],
])('a draft is passed over once %s', async (_, change) => {
  const app = await startWithBathroom();
  const { projectId, material, quoteId } = app;
  app.drafts.keep(
    { kind: 'quote', id: quoteId, isNew: false, projectId, materialId: material.id },
    {},
  );
  await change(app);
  expect(await draftAfterRestart(app)).toBeNull();
});

test.each(['', '{"draft":', 'null', '{"projectId":"p","routes":[],"fileNames":[]}'])(
  'the draft file %j blocks no launch',
  async (text) => {
    const app = await startWithBathroom();
    await app.device.files.drafts.write('form.json', text, 'utf8');
    expect(await draftAfterRestart(app)).toBeNull();
  },
);

test('a resumed form keeps what still fits the data', () => {
  const { plan } = aJob();
  const line = { materialId: 'm', quoteId: 'gone', packsBought: '2', packSize: '5', linePrice: '' };
  const typed = { store: 'Yard', note: 7, lines: [line, { ...line, materialId: 'gone' }, null] };
  expect(
    purchaseForm(plan, startPurchase(plan)).refit(
      resumedValues(purchaseForm(plan, startPurchase(plan)).start('.'), typed),
    ),
  ).toMatchObject({
    store: 'Yard',
    note: '',
    lines: [{ ...line, quoteId: null }],
  });
});
