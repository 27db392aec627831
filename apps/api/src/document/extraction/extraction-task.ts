export interface ExtractionTask {
  filePath: string;
  mimeType: string;
  /** The worker stops reading pages after this long, and returns those that it has. */
  textTimeoutMs: number;
}

export interface ExtractedPage {
  pageNumber: number;
  text: string;
  /** The text form of a `tsvector`. */
  words: string;
}

export interface ExtractedContent {
  /** A JPEG. */
  thumbnailBase64: string;
  pages: ExtractedPage[];
}

/** `failure` says why the file cannot be read. A retry would fail in the same way. */
export type ExtractionResult = ExtractedContent | { failure: string };
