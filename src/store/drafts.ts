import { parse } from 'valibot';
import { createStore } from 'zustand';
import type { Folder } from '@/device/files';
import type { Draft, FormSubject, Picking, Unfinished } from '@/planning/drafts';
import { unfinished } from '@/planning/draftSchema';
import type { Photo } from '@/planning/records';

const FILE = 'form.json';
/** Typing is written at most this often. */
const WRITE_AFTER_MS = 200;
const NOTHING: Unfinished = { draft: null, picking: null };

interface DraftState extends Unfinished {
  /** Whether the draft's form is on the stack. If not, the list offers to resume it. */
  isOpen: boolean;
}

export type Drafts = Awaited<ReturnType<typeof openDrafts>>;

async function readUnfinished(folder: Folder): Promise<Unfinished> {
  if ((await folder.size(FILE)) === null) return NOTHING;
  return parse(unfinished, JSON.parse(await folder.readText(FILE)));
}

/**
 * The latest changed form, kept in a file so that it outlives the app.
 *
 * @param onRelease Called once the file has let go of a photo.
 */
export async function openDrafts(folder: Folder, onRelease: () => void) {
  // A file that cannot be read must not keep the app from starting.
  let written = await readUnfinished(folder).catch(() => NOTHING);
  const state = createStore<DraftState>(() => ({ ...written, isOpen: false }));
  let writing = Promise.resolve();
  let timer: ReturnType<typeof setTimeout> | undefined;

  async function write() {
    const { draft, picking } = state.getState();
    if (draft === written.draft && picking === written.picking) return;
    if (draft || picking) await folder.write(FILE, JSON.stringify({ draft, picking }), 'utf8');
    else await folder.remove(FILE);
    if (written.draft?.photos.some((photo) => !draft?.photos.includes(photo))) onRelease();
    written = { draft, picking };
  }

  /** Brings the file up to date. On a full disk the form goes on without it. */
  function flush(): Promise<void> {
    clearTimeout(timer);
    timer = undefined;
    writing = writing.then(write).catch(() => undefined);
    return writing;
  }

  function draftOf(id: string): Draft | undefined {
    const { draft } = state.getState();
    return draft?.id === id ? draft : undefined;
  }

  async function change(id: string, update: (draft: Draft) => Partial<DraftState>) {
    const draft = draftOf(id);
    if (!draft) return;
    state.setState(update(draft));
    await flush();
  }

  return {
    state,
    flush,
    draftOf,
    keep(subject: FormSubject, values: unknown) {
      const photos = draftOf(subject.id)?.photos ?? [];
      state.setState({ draft: { ...subject, values, photos }, isOpen: true });
      timer ??= setTimeout(flush, WRITE_AFTER_MS);
    },
    drop: (id: string) => change(id, () => ({ draft: null })),
    /** For a form that is gone from the screen, neither saved nor discarded. */
    interrupt: (id: string) => change(id, () => ({ isOpen: false })),
    changePhotos: (id: string, update: (photos: Photo[]) => Photo[]) =>
      change(id, (draft) => ({ draft: { ...draft, photos: update(draft.photos) } })),
    setPicking(picking: Picking | null) {
      state.setState({ picking });
      return flush();
    },
  };
}
