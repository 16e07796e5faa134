import type { Database, Transaction } from '@/db/database';
import { deletePurchase, readBatches, savePurchase } from '@/db/services/purchases';
import {
  changeMaterialPhotos,
  deleteMaterial,
  readMaterials,
  saveMaterial,
} from '@/db/services/materials';
import {
  copyProject,
  createProject,
  deleteProject,
  changeProjectStatus,
  readProject,
  readProjectEntry,
  updateProject,
} from '@/db/services/projects';
import { deleteQuote, saveQuote, selectQuote } from '@/db/services/quotes';
import type { Transition } from '@/planning/lifecycle';
import { withRecord } from '@/planning/lists';
import type {
  Purchase,
  PurchaseInput,
  Material,
  MaterialInput,
  Photo,
  ProjectInput,
  QuoteInput,
} from '@/planning/records';
import {
  withEntry,
  withoutProject,
  withPatch,
  type Patch,
  type ProjectStore,
} from './projectStore';

export type Actions = ReturnType<typeof createActions>;

type Write<Result> = (tx: Transaction) => Promise<Result>;

async function materialPatch(tx: Transaction, projectId: string, id: string): Promise<Patch> {
  const [material] = await readMaterials(tx, projectId, id);
  return ({ materials }) => ({ materials: withRecord(materials, id, material) });
}

/** Keeps the very same quotes, so that their comparison is not worked out or drawn again. */
const selectionPatch =
  (id: string, selectedQuoteId: string | null): Patch =>
  ({ materials }) => ({
    materials: materials.map((material) =>
      material.id === id ? { ...material, selectedQuoteId } : material,
    ),
  });

async function batchPatch(tx: Transaction, projectId: string, id: string): Promise<Patch> {
  const [purchase] = await readBatches(tx, projectId, id);
  return ({ purchases }) => ({ purchases: withRecord(purchases, id, purchase) });
}

/**
 * Everything that screens can do to stored data. Each action reads back only what it changed, and
 * inside its own transaction, so the store never differs from the database.
 *
 * @param sweep Called after each delete that may leave a photo file unused. Forms sweep as they close.
 */
export function createActions(database: Database, store: ProjectStore, sweep: () => void) {
  async function change<Result>(
    projectId: string,
    write: Write<Result>,
    readBack?: (tx: Transaction, result: Result) => Promise<Patch>,
  ): Promise<Result> {
    const { result, project, patch } = await database.write(async (tx) => {
      const result = await write(tx);
      return {
        result,
        project: await readProject(tx, projectId),
        patch: await readBack?.(tx, result),
      };
    });
    store.setState((state) => withPatch(state, project, patch));
    return result;
  }

  const changeMaterial = <Result>({ projectId, id }: Material, write: Write<Result>) =>
    change(projectId, write, (tx) => materialPatch(tx, projectId, id));

  async function addProject(write: Write<string>): Promise<string> {
    const entry = await database.write(async (tx) => readProjectEntry(tx, await write(tx)));
    store.setState((state) => withEntry(state, entry));
    return entry.project.id;
  }

  return {
    async loadProject(id: string) {
      if (store.getState().plans.has(id)) return;
      const entry = await database.read((reader) => readProjectEntry(reader, id));
      store.setState((state) => withEntry(state, entry));
    },
    async saveProject(input: ProjectInput, id?: string) {
      if (id === undefined) return addProject((tx) => createProject(tx, input));
      await change(id, (tx) => updateProject(tx, id, input));
      return id;
    },
    copyProject: (id: string) => addProject((tx) => copyProject(tx, id)),
    changeProjectStatus: (id: string, transition: Transition) =>
      change(id, (tx) => changeProjectStatus(tx, id, transition)),
    async deleteProject(id: string) {
      await database.write((tx) => deleteProject(tx, id));
      store.setState((state) => withoutProject(state, id));
      sweep();
    },

    saveMaterial: (projectId: string, input: MaterialInput, id?: string) =>
      change(
        projectId,
        (tx) => saveMaterial(tx, projectId, input, id),
        (tx, savedId) => materialPatch(tx, projectId, savedId),
      ),
    changePhotos: (material: Material, update: (photos: Photo[]) => Photo[]) =>
      changeMaterial(material, (tx) =>
        changeMaterialPhotos(tx, material.projectId, material.id, update),
      ).finally(sweep),
    deleteMaterial: (material: Material) =>
      changeMaterial(material, (tx) => deleteMaterial(tx, material.projectId, material.id)).finally(
        sweep,
      ),

    saveQuote: (material: Material, input: QuoteInput, id?: string) =>
      changeMaterial(material, (tx) => saveQuote(tx, material, input, id)),
    selectQuote: (material: Material, id: string | null) =>
      change(
        material.projectId,
        (tx) => selectQuote(tx, material, id),
        async () => selectionPatch(material.id, id),
      ),
    deleteQuote: (material: Material, id: string) =>
      change(
        material.projectId,
        (tx) => deleteQuote(tx, material, id),
        // Lines of any purchase may have used the quote.
        (tx) => readProjectEntry(tx, material.projectId).then((entry) => () => entry),
      ),

    savePurchase: (projectId: string, input: PurchaseInput, id?: string) =>
      change(
        projectId,
        (tx) => savePurchase(tx, projectId, input, id),
        (tx, savedId) => batchPatch(tx, projectId, savedId),
      ),
    deletePurchase: ({ projectId, id }: Purchase) =>
      change(
        projectId,
        (tx) => deletePurchase(tx, projectId, id),
        (tx) => batchPatch(tx, projectId, id),
      ).finally(sweep),
  };
}
