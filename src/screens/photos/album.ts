import { createStore } from 'zustand';
import type { PhotoNoun } from '@/components/photos/photoNoun';
import type { Photo } from '@/planning/records';

/** The photos of one material or purchase, saved or still in a form. */
export interface Album {
  noun: PhotoNoun;
  photos: Photo[];
  /** Left out in a read-only project. */
  onChange?: (update: (photos: Photo[]) => Photo[]) => Promise<void>;
}

/** What the viewer shows. It is no route param, as those cannot carry a function. */
export const viewedAlbum = createStore<Album>(() => ({ noun: 'photo', photos: [] }));
