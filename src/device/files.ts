export interface FileReader {
  /** The next bytes, at most this many. Empty at the end of the file. */
  read(maxBytes: number): Promise<Uint8Array>;
  close(): Promise<void>;
}

export interface FileWriter {
  /** Appends the text as UTF-8. */
  write(text: string): Promise<void>;
  close(): Promise<void>;
}

/**
 * One flat folder of the app's own. Files go by name alone, because the place of the app's
 * folders can change with a system update. Reading a missing file rejects.
 */
export interface Folder {
  list(): Promise<string[]>;
  /** In bytes, or null when there is no such file. */
  size(name: string): Promise<number | null>;
  /** An address for an image view or a share sheet, good until the app closes. */
  uri(name: string): Promise<string>;
  readBytes(name: string): Promise<Uint8Array<ArrayBuffer>>;
  readBase64(name: string): Promise<string>;
  readText(name: string): Promise<string>;
  /** Creates or replaces the file, with the text as UTF-8 or with the bytes that the base64 spells. */
  write(name: string, content: string, encoding: 'utf8' | 'base64'): Promise<void>;
  openReader(name: string): Promise<FileReader>;
  /** Creates the file, empty. */
  openWriter(name: string): Promise<FileWriter>;
  /** Rejects when `to` exists. */
  rename(from: string, to: string): Promise<void>;
  /** Does nothing when there is no such file. */
  remove(name: string): Promise<void>;
}

export interface Files {
  /** A folder among the app's documents. */
  folder(name: string): Folder;
  /** Backups on their way in or out. The system may empty it. */
  cache: Folder;
  /** In bytes. */
  freeSpace(): Promise<number>;
}
