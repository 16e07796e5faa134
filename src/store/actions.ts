import type { Database, Reader, Transaction } from '@/db/database';
import { changeMaterialPhotos, deleteMaterial, saveMaterial } from '@/db/services/materials';
import {
  changeProjectStatus,
  copyProject,
  createProject,
  deleteProject,
  readProjectEntry,
  readProjects,
  updateProject,
} from '@/db/services/projects';
import { deletePurchase, savePurchase } from '@/db/services/purchases';
import { deleteQuote, saveQuote, selectQuote } from '@/db/services/quotes';
import type { Transition } from '@/planning/lifecycle';
import type {
  Material,
  MaterialInput,
  Photo,
  ProjectInput,
  Purchase,
  PurchaseInput,
  QuoteInput,
} from '@/planning/records';
import { afterReload, type ProjectStore } from './projectStore';

export type Actions = ReturnType<typeof createActions>;

/**
 * Everything that screens can do to stored data.
 *
 * @param sweep Called after each delete that may leave a photo file unused.
 */
export function createActions(database: Database, store: ProjectStore, sweep: () => void) {
  const reload = (reader: Reader, projectId: string) =>
    Promise.all([readProjects(reader), readProjectEntry(reader, projectId)]);

  /** The one write path. It reads the project again before it commits, so the store is the database. */
  async function change<Result>(projectId: string, write: (tx: Transaction) => Promise<Result>) {
    const { result, fresh } = await database.write(async (tx) => ({
      result: await write(tx),
      fresh: await reload(tx, projectId),
    }));
    store.setState((state) => afterReload(state, ...fresh));
    return result;
  }

  return {
    async loadProject(id: string) {
      if (store.getState().plans.has(id)) return;
      const entry = await database.read((reader) => readProjectEntry(reader, id));
      store.setState((state) => afterReload(state, state.projects, entry));
    },
    async saveProject(input: ProjectInput, savedId?: string) {
      const id = savedId ?? database.newId();
      await change(id, (tx) => (savedId ? updateProject : createProject)(tx, id, input));
      return id;
    },
    async copyProject(id: string) {
      const copyId = database.newId();
      await change(copyId, (tx) => copyProject(tx, id, copyId));
      return copyId;
    },
    changeProjectStatus: (id: string, transition: Transition) =>
      change(id, (tx) => changeProjectStatus(tx, id, transition)),
    deleteProject: (id: string) => change(id, (tx) => deleteProject(tx, id)).finally(sweep),

    saveMaterial: (projectId: string, input: MaterialInput, id?: string) =>
      change(projectId, (tx) => saveMaterial(tx, projectId, input, id)),
    changePhotos: ({ projectId, id }: Material, update: (photos: Photo[]) => Photo[]) =>
      change(projectId, (tx) => changeMaterialPhotos(tx, projectId, id, update)).finally(sweep),
    deleteMaterial: ({ projectId, id }: Material) =>
      change(projectId, (tx) => deleteMaterial(tx, projectId, id)).finally(sweep),

    saveQuote: (material: Material, input: QuoteInput, id?: string) =>
      change(material.projectId, (tx) => saveQuote(tx, material, input, id)),
    selectQuote: (material: Material, id: string | null) =>
      change(material.projectId, (tx) => selectQuote(tx, material, id)),
    deleteQuote: (material: Material, id: string) =>
      change(material.projectId, (tx) => deleteQuote(tx, material, id)),

    savePurchase: (projectId: string, input: PurchaseInput, id?: string) =>
      change(projectId, (tx) => savePurchase(tx, projectId, input, id)),
    deletePurchase: ({ projectId, id }: Purchase) =>
      change(projectId, (tx) => deletePurchase(tx, projectId, id)).finally(sweep),
  };
}
