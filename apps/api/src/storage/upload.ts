/** A received file in a temporary location, which is deleted when the request ends. */
export interface Upload {
  path: string;
  /** The key that the client chose, if any. */
  fileKey?: string;
  fileName: string;
  sizeBytes: number;
  /** Hex digest of the content. */
  sha256: string;
}
