/** The longest each text may be, in code points. */
export const MAX_LENGTH = {
  id: 200,
  name: 80,
  unit: 12,
  label: 60,
  store: 60,
  note: 2000,
  sum: 200,
};

/** Photos on one material, or receipts on one purchase. */
export const MAX_PHOTOS = 10;

/** The longest side of a stored photo, in pixels. */
export const MAX_PHOTO_SIDE = 2048;
