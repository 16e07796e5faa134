import { createStore, type StoreApi } from 'zustand';
import type { Device } from '@/device/device';
import type { PhotoOrigin } from '@/device/photos';
import type { Picking } from '@/planning/drafts';
import { MAX_PHOTO_SIDE } from '@/planning/limits';
import type { Photo, PhotoOwner } from '@/planning/records';
import type { PhotoLibrary } from './library';

/** How many picks did not become photos, and why. */
export interface Rejects {
  unreadable: number;
  overLimit: number;
}

/** Where new photos go. */
export interface Recipient {
  /** What the app was doing when it was last ended. */
  interrupted: Picking | null;
  /** Resolves once a next launch would know. */
  setPicking(picking: Picking | null): Promise<void>;
  /** Must hold the photo's file by the time it resolves. */
  receive(owner: PhotoOwner, photo: Photo): Promise<void>;
}

export interface PhotoIntake {
  /** How many photos each owner is waiting for. It is 0 while the owner's picker is open. */
  waiting: StoreApi<Record<string, number | undefined>>;
  add(picking: Picking, origin: PhotoOrigin): Promise<Rejects | 'denied'>;
  /** Finishes, once, an `add` during which the app was ended. Null when there is none. */
  recover(): Promise<Rejects | 'lost' | null>;
}

export function createPhotoIntake(
  { photoSource, crypto }: Pick<Device, 'photoSource' | 'crypto'>,
  library: PhotoLibrary,
  { interrupted, setPicking, receive }: Recipient,
): PhotoIntake {
  const waiting: PhotoIntake['waiting'] = createStore(() => ({}));
  let preparing: Promise<unknown> = Promise.resolve();
  let latest: Picking | undefined;

  async function prepareEach(picks: string[], { owner, room }: Picking): Promise<Rejects> {
    const accepted = picks.slice(0, room);
    let unreadable = 0;
    try {
      for (const [index, pick] of accepted.entries()) {
        waiting.setState({ [owner.ownerId]: accepted.length - index });
        const prepared = await photoSource.prepare(pick, MAX_PHOTO_SIDE);
        if (!prepared) {
          unreadable += 1;
          continue;
        }
        const { base64, ...size } = prepared;
        const fileName = await library.store(base64);
        await receive(owner, {
          id: crypto.newId(),
          fileName,
          ...size,
          createdAt: new Date().toISOString(),
        });
      }
      return { unreadable, overLimit: picks.length - accepted.length };
    } finally {
      for (const pick of picks) photoSource.discard(pick);
    }
  }

  /** One photo at a time, whoever it is for: decoded, one from a camera takes some 50 MB. */
  function deliver(picks: string[], picking: Picking): Promise<Rejects> {
    waiting.setState({ [picking.owner.ownerId]: Math.min(picks.length, picking.room) });
    const delivery = preparing.then(() => prepareEach(picks, picking));
    preparing = delivery.catch(() => undefined);
    return delivery;
  }

  const whilePicking = <T>(picking: Picking, work: () => Promise<T>) =>
    library.withoutSweep(async () => {
      latest = picking;
      waiting.setState({ [picking.owner.ownerId]: 0 });
      try {
        await setPicking(picking);
        return await work();
      } finally {
        waiting.setState({ [picking.owner.ownerId]: undefined });
        if (latest === picking) await setPicking(null);
      }
    });

  return {
    waiting,
    add: (picking, origin) =>
      whilePicking(picking, async () => {
        const picks = await photoSource.pick(origin, picking.room);
        return picks === 'denied' ? picks : deliver(picks, picking);
      }),
    async recover() {
      const picking = interrupted;
      if (!picking) return null;
      interrupted = null;
      return whilePicking(picking, async () => {
        const picks = await photoSource.recoverPicks();
        return picks.length > 0 ? deliver(picks, picking) : 'lost';
      });
    },
  };
}
