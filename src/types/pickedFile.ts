export interface PickedFile {
  name: string;
  /** Null for a file that is too large, which is never read. */
  bytes: ArrayBuffer | null;
}
