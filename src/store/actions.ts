import type { Database, Transaction } from '@/db/database';
import { deleteMaterial, markMaterials, saveMaterial } from '@/db/services/materials';
import { addPhotos, deletePhoto, isOwnerSaved } from '@/db/services/photos';
import {
  changeProjectStatus,
  copyProject,
  deleteProject,
  saveProject,
} from '@/db/services/projects';
import { deletePurchase, savePurchase } from '@/db/services/purchases';
import { deleteQuote, saveQuote, selectQuote } from '@/db/services/quotes';
import type { Transition } from '@/planning/lifecycle';
import type { MaterialMark } from '@/planning/marks';
import type {
  LineInput,
  Material,
  MaterialInput,
  Photo,
  PhotoOwner,
  ProjectInput,
  Purchase,
  PurchaseInput,
  Quote,
  QuoteInput,
} from '@/planning/records';
import type { Drafts } from './drafts';
import { afterReload, type ProjectStore } from './projectStore';
import { createWritePath, readPlan } from './writePath';

export type Actions = ReturnType<typeof createActions>;

/**
 * Everything that screens can do to stored data.
 *
 * @param sweep Called after each delete that may leave a photo file unused.
 */
export function createActions(
  database: Database,
  store: ProjectStore,
  drafts: Drafts,
  sweep: () => void,
) {
  const change = createWritePath(database, store);

  /** A form holds its record's photos until the first save, which takes them over. */
  const takeOverPhotos = (tx: Transaction, owner: PhotoOwner) =>
    addPhotos(tx, owner, drafts.draftOf(owner.ownerId)?.photos ?? []);

  /** Whether the owner is saved is settled inside the transaction, so no save can come between. */
  const changePhotos = (
    owner: PhotoOwner,
    whenSaved: (tx: Transaction) => Promise<void>,
    whenDrafted: (photos: Photo[]) => Photo[],
  ) =>
    change(owner.projectId, async (tx) =>
      (await isOwnerSaved(tx, owner))
        ? whenSaved(tx)
        : drafts.changePhotos(owner.ownerId, whenDrafted),
    );

  // Each save resolves to its record's id.
  return {
    async loadProject(id: string) {
      if (store.getState().plans.has(id)) return;
      const plan = await database.read((reader) => readPlan(reader, id));
      store.setState((state) => afterReload(state, state.projects, plan));
    },
    async saveProject(input: ProjectInput, id = database.newId()) {
      await change(id, (tx) => saveProject(tx, id, input));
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

    saveMaterial: (projectId: string, input: MaterialInput, id = database.newId()) =>
      change(projectId, async (tx) => {
        await saveMaterial(tx, projectId, id, input);
        await takeOverPhotos(tx, { projectId, ownerType: 'material', ownerId: id });
        return id;
      }),
    markMaterials: (
      projectId: string,
      ids: readonly string[],
      marks: Partial<Record<MaterialMark, boolean>>,
    ) => change(projectId, (tx) => markMaterials(tx, projectId, ids, marks)),
    deleteMaterial: ({ projectId, id }: Material) =>
      change(projectId, (tx) => deleteMaterial(tx, projectId, id)).finally(sweep),

    async saveQuote(material: Material, input: QuoteInput, id = database.newId()) {
      await change(material.projectId, async (tx) => {
        await saveQuote(tx, material, id, input);
        if (input.selects) await selectQuote(tx, material, id);
      });
      return id;
    },
    selectQuote: (material: Material, id: string | null) =>
      change(material.projectId, (tx) => selectQuote(tx, material, id)),
    selectQuotes: (projectId: string, quotes: readonly Quote[]) =>
      change(projectId, async (tx) => {
        for (const quote of quotes) {
          await selectQuote(tx, { projectId, id: quote.materialId }, quote.id);
        }
      }),
    deleteQuote: (material: Material, id: string) =>
      change(material.projectId, (tx) => deleteQuote(tx, material, id)),

    async savePurchase(projectId: string, input: PurchaseInput, id = database.newId()) {
      const returned = input.kind === 'return' ? input.lines : [];
      const materialsIn = (lines: LineInput[]) => lines.map(({ materialId }) => materialId);
      const enough = materialsIn(returned.filter(({ hasEnough }) => hasEnough));
      async function write(tx: Transaction) {
        await savePurchase(tx, projectId, id, input);
        await takeOverPhotos(tx, { projectId, ownerType: 'batch', ownerId: id });
        await markMaterials(tx, projectId, materialsIn(returned), { hasEnough: false });
        await markMaterials(tx, projectId, enough, { hasEnough: true });
      }
      await change(projectId, write, enough);
      return id;
    },
    deletePurchase: ({ projectId, id }: Purchase) =>
      change(projectId, (tx) => deletePurchase(tx, projectId, id)).finally(sweep),

    addPhoto: (owner: PhotoOwner, photo: Photo) =>
      changePhotos(
        owner,
        (tx) => addPhotos(tx, owner, [photo]),
        (photos) => [...photos, photo],
      ),
    deletePhoto: (owner: PhotoOwner, id: string) =>
      changePhotos(
        owner,
        (tx) => deletePhoto(tx, owner, id),
        (photos) => photos.filter((photo) => photo.id !== id),
      ).finally(sweep),
  };
}
