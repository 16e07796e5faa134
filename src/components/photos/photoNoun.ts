/** Materials have photos, and purchases have receipts. */
export type PhotoNoun = 'photo' | 'receipt';

export const CAPITALISED: Record<PhotoNoun, string> = { photo: 'Photo', receipt: 'Receipt' };
