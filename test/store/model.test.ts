import * as fc from 'fast-check';
import { isActive } from '@/planning/lifecycle';
import { isRowToBuy } from '@/planning/listToBuy';
import { Refusal } from '@/planning/Refusal';
import { ownerOf, startApp, startWithBathroom, withoutDate } from '../support/app';
import { money, name, quantity, text, waste } from '../support/arbitraries';
import { aLine, aMaterial, aPurchase, aReturn, SEEDED } from '../support/inputs';

const project = (step) => ({
  name: step.name,
  currencyCode: step.pick % 2 ? 'EUR' : 'USD',
  budget: step.money,
});
const material = (step) =>
  aMaterial({
    name: step.name,
    unit: step.name,
    requiredQty: step.quantity,
    wastePct: step.waste,
    alreadyHave: step.packs > 6 ? step.packs : null,
    notes: step.note,
  });
const quote = (step) => ({
  label: step.name,
  packSize: step.quantity,
  packPrice: step.money,
  note: step.note,
});
const purchase = (step, fields) =>
  aPurchase({ store: step.note, amountPaid: step.money, note: step.note, ...fields });

/** Each gets the app, random values, and a project, material, quote and purchase that exist, where any do. */
const OPERATIONS = {
  addProject: ({ actions }, step) => actions.saveProject(project(step)),
  editProject: ({ actions }, step, { p }) => p && actions.saveProject(project(step), p.id),
  move: ({ actions }, step, { p }) =>
    p && actions.changeProjectStatus(p.id, ['complete', 'archive', 'reopen'][step.packs % 3]),
  copy: ({ actions }, _, { p }) => p && actions.copyProject(p.id),
  deleteProject: ({ actions }, _, { p }) => p && actions.deleteProject(p.id),
  addMaterial: ({ actions }, step, { p }) => p && actions.saveMaterial(p.id, material(step)),
  editMaterial: ({ actions }, step, { m }) =>
    m && actions.saveMaterial(m.projectId, material(step), m.id),
  deleteMaterial: ({ actions }, _, { m }) => m && actions.deleteMaterial(m),
  addPhoto: (app, step, { m }) => m && app.addPhotos(m, `photo ${step.packs}`),
  deletePhoto: ({ actions }, _, { photo }) => photo && actions.deletePhoto(photo.owner, photo.id),
  addQuote: ({ actions }, step, { m }) => m && actions.saveQuote(m, quote(step)),
  editQuote: ({ actions }, step, { m, q }) => q && actions.saveQuote(m, quote(step), q.id),
  select: ({ actions }, _, { m, q }) => m && actions.selectQuote(m, q?.id ?? null),
  deleteQuote: ({ actions }, _, { m, q }) => q && actions.deleteQuote(m, q.id),
  addPurchase: ({ actions }, step, { m, q }) =>
    m &&
    actions.savePurchase(
      m.projectId,
      purchase(step, { lines: [aLine(m.id, step.packs, step.quantity, q?.id)] }),
    ),
  addTick: ({ actions }, _, { m }) =>
    m && actions.markMaterials(m.projectId, [m.id], { isTicked: true }),
  haveEnough: ({ actions }, step, { m }) =>
    m && actions.markMaterials(m.projectId, [m.id], { hasEnough: step.packs > 2 }),
  addReturn: ({ actions }, step, { b, line }) =>
    line &&
    actions.savePurchase(
      b.projectId,
      aReturn({
        amountPaid: step.pick % 3 ? b.amountPaid : step.money,
        lines: [
          { ...line, packsBought: Math.ceil(step.packs / 3), hasEnough: step.packs % 2 === 0 },
        ],
      }),
    ),
  editPurchase: ({ actions }, step, { b }) =>
    b && actions.savePurchase(b.projectId, purchase(step), b.id),
  addReceipt({ device, intake }, step, { b }) {
    device.photoSource.picks = [`receipt ${step.packs}`];
    return b && intake.add({ owner: ownerOf(b, 'batch'), room: 1 }, 'camera');
  },
  deletePurchase: ({ actions }, _, { b }) => b && actions.deletePurchase(b),
};

const names = Object.keys(OPERATIONS);
const steps = fc.array(
  fc.record({
    operation: fc.constantFrom(
      ...names,
      ...names.filter((operation) => /add|select/.test(operation)),
    ),
    pick: fc.nat(),
    packs: fc.integer({ min: 1, max: 9 }),
    note: text(),
    ...{ name, quantity, money, waste },
  }),
  { minLength: 40, maxLength: 60 },
);

const scaled = (value, places) => BigInt(value.toFixed(places).replace('.', ''));

/** Planned and paid in cents, worked out in integers apart from the app's own arithmetic. */
function expectedTotals({ materials, quotes, batches }, projectId) {
  let [planned, actual] = [0n, 0n];
  for (const { requiredQty, wastePct, alreadyHave, selectedQuoteId } of materials.filter(
    (row) => row.projectId === projectId,
  )) {
    const chosen = quotes.find(({ id }) => id === selectedQuoteId);
    if (!chosen) continue;
    const needed =
      scaled(requiredQty, 4) * (10_000n + scaled(wastePct, 2)) - scaled(alreadyHave ?? 0, 8);
    if (needed <= 0n) continue;
    const size = scaled(chosen.packSize, 4) * 10_000n;
    const packs = needed / size + ((needed % size) * 10n ** 9n > size || needed < size ? 1n : 0n);
    planned += packs * scaled(chosen.packPrice, 2);
  }
  for (const row of batches) {
    if (row.projectId === projectId) {
      actual += scaled(row.amountPaid, 2) * (row.kind === 'return' ? -1n : 1n);
    }
  }
  return [planned, actual];
}

/** The store of a fresh start that has read every project. */
async function freshStore(device) {
  const { store, actions } = await startApp(device);
  for (const { id } of store.getState().projects) await actions.loadProject(id);
  return store.getState();
}

/** What a read-only project keeps. Deleting its original still unlinks it. */
const unlinked = (plan) => ({ ...plan, project: { ...plan.project, copiedFromId: null } });

test('random sequences of every operation keep the data sound, and it survives a backup unchanged', async () => {
  const succeeded = new Set();
  await fc.assert(
    fc.asyncProperty(steps, async (sequence) => {
      const app = await startWithBathroom();
      for (const step of sequence) {
        const rows = await app.records();
        const pick = (list) => list[step.pick % list.length];
        const [p, m, b] = [rows.projects, rows.materials, rows.batches].map(pick);
        const q = pick(rows.quotes.filter(({ materialId }) => materialId === m?.id));
        const photo = pick(
          rows.images.map(({ id, ownerType, ownerId }) => ({
            id,
            owner: ownerOf(
              [...rows.materials, ...rows.batches].find((row) => row.id === ownerId),
              ownerType,
            ),
          })),
        );
        const line = rows.lines.find(({ batchId }) => batchId === b?.id);
        const before = app.store.getState();

        await OPERATIONS[step.operation](app, step, { p, m, q, b, line, photo })?.then(
          () => succeeded.add(step.operation),
          (error) => expect(error).toBeInstanceOf(Refusal),
        );
        await app.library.sweep();

        const records = await app.records();
        expect(app.store.getState()).toEqual(await freshStore(app.device));
        expect(app.store.getState().projects).toEqual(records.projects);
        expect(await app.device.sqlite.query('PRAGMA foreign_key_check')).toEqual([]);
        expect(app.photoFiles()).toEqual(
          [...new Set(records.images.map(({ fileName }) => fileName))].sort(),
        );
        for (const { id } of records.projects) {
          const { totals, materials } = app.plan(id);
          const { planned, actual, stillToBuy } = totals;
          const quantities = materials.flatMap(({ purchased, shortage, extra }) => [
            purchased,
            shortage,
            extra,
          ]);
          expect([actual, stillToBuy, ...quantities].filter((value) => value.lt(0))).toEqual([]);
          expect(materials.filter((row) => row.material.isTicked && !isRowToBuy(row))).toEqual([]);
          expect([planned, actual].map((total) => scaled(total, 2)).join()).toBe(
            expectedTotals(records, id).join(),
          );
        }
        for (const [id, plan] of before.plans) {
          const isTarget = id === p?.id && ['move', 'deleteProject'].includes(step.operation);
          if (isActive(plan.project) || isTarget) continue;
          expect(app.plan(id)).toEqual(app.plan(plan.project.copiedFromId) ? plan : unlinked(plan));
        }
      }

      const backup = await app.exportText();
      const otherPhone = await startApp();
      await otherPhone.restore(backup);
      expect(withoutDate(await otherPhone.exportText())).toBe(withoutDate(backup));
      expect(await otherPhone.records()).toEqual(await app.records());
    }),
    { ...SEEDED, numRuns: 12, endOnFailure: true },
  );
  expect([...succeeded].sort()).toEqual([...names].sort());
});
