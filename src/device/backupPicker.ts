import type { FileReader } from './files';

export interface PickedFile {
  /** In bytes, where the file's provider tells. */
  size: number | undefined;
  open(): Promise<FileReader>;
  /** Deletes the copies that were made to read it. The user's own file stays. It never rejects. */
  discard(): Promise<unknown>;
}

/** The system's dialogs for moving a backup in and out. `name` is a file in the cache folder. */
export interface BackupPicker {
  /** Null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  /** Copies it to a folder that the user picks. A copy that is not whole is deleted, and rejects. */
  saveToFolder(name: string): Promise<'saved' | 'cancelled'>;
  /** Resolves when the share sheet closes, whether or not anything was sent. */
  share(name: string): Promise<void>;
  /** How long the receiving app may go on reading a shared file after that. */
  shareGraceMs: number;
}
