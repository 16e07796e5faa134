import type { Device } from '@/device/device';
import type { PhotoOrigin } from '@/device/photos';
import { MAX_PHOTO_SIDE } from '@/planning/limits';
import type { Photo } from '@/planning/records';
import { dropDraft, keepDraft, type Draft } from './draft';
import type { PhotoLibrary } from './library';

/** Where new photos go: a form, or a saved material. */
export interface Recipient {
  /** How many more it can take. */
  room: number;
  /** Must hold the photo's file by the time it resolves. */
  receive(photo: Photo): Promise<void>;
  /** Told how many photos are still being prepared. */
  onWaiting(count: number): void;
}

/** How many picks did not become photos, and why. */
export interface Rejects {
  unreadable: number;
  overLimit: number;
}

export interface PhotoIntake {
  add(origin: PhotoOrigin, draft: Draft, recipient: Recipient): Promise<Rejects | 'denied'>;
  /** Finishes an `add` during which Android ended the app. */
  resume(recipient: Recipient): Promise<Rejects>;
  /** Resolves once every picked photo has reached its recipient. */
  settled(): Promise<unknown>;
}

export function createPhotoIntake(
  { photoSource, files, crypto }: Pick<Device, 'photoSource' | 'files' | 'crypto'>,
  library: PhotoLibrary,
): PhotoIntake {
  let preparing: Promise<unknown> = Promise.resolve();

  async function prepareEach(
    picks: string[],
    { room, receive, onWaiting }: Recipient,
  ): Promise<Rejects> {
    const accepted = picks.slice(0, room);
    let unreadable = 0;
    try {
      // One at a time: a decoded camera photo takes some 50 MB.
      for (const [index, pick] of accepted.entries()) {
        onWaiting(accepted.length - index);
        const prepared = await photoSource.prepare(pick, MAX_PHOTO_SIDE);
        if (!prepared) {
          unreadable += 1;
          continue;
        }
        const { base64, ...size } = prepared;
        const fileName = await library.store(base64);
        await receive({
          id: crypto.newId(),
          fileName,
          ...size,
          createdAt: new Date().toISOString(),
        });
      }
      return { unreadable, overLimit: picks.length - accepted.length };
    } finally {
      onWaiting(0);
      for (const pick of picks) photoSource.discard(pick);
    }
  }

  function deliver(picks: string[], recipient: Recipient): Promise<Rejects> {
    const delivery = preparing.then(() => prepareEach(picks, recipient));
    preparing = delivery.catch(() => undefined);
    return delivery;
  }

  const withDraft = <T>(work: () => Promise<T>) =>
    library.withoutSweep(() => work().finally(() => dropDraft(files.drafts)));

  return {
    add: (origin, draft, recipient) =>
      withDraft(async () => {
        await keepDraft(files.drafts, draft);
        const picks = await photoSource.pick(origin, recipient.room);
        return picks === 'denied' ? picks : deliver(picks, recipient);
      }),
    resume: (recipient) =>
      withDraft(async () => deliver(await photoSource.recoverPicks(), recipient)),
    settled: () => preparing,
  };
}
