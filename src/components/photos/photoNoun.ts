/** Materials have photos, and purchases have receipts. */
export const PHOTO_NOUNS = { material: 'photo', batch: 'receipt' } as const;

export type PhotoNoun = (typeof PHOTO_NOUNS)[keyof typeof PHOTO_NOUNS];

export const CAPITALISED: Record<PhotoNoun, string> = { photo: 'Photo', receipt: 'Receipt' };
