export interface Crypto {
  newId(): string;
  /** The SHA-256 digest, in lower-case hex. */
  sha256(bytes: Uint8Array<ArrayBuffer>): Promise<string>;
}
