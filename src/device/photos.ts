export type PhotoOrigin = 'camera' | 'library';

/** An upright JPEG with no metadata. */
export interface PreparedPhoto {
  base64: string;
  width: number;
  height: number;
}

/** The camera and the photo library. A pick is the address of a temporary copy. */
export interface PhotoSource {
  /** Empty when the user cancels. */
  pick(origin: PhotoOrigin, limit: number): Promise<string[] | 'denied'>;
  /** What was picked while Android had ended the app. */
  recoverPicks(): Promise<string[]>;
  /** Shrinks it to fit the longest side, and never enlarges. Null when the file is no photo. */
  prepare(pick: string, longestSide: number): Promise<PreparedPhoto | null>;
  discard(pick: string): void;
  openSettings(): Promise<void>;
}
