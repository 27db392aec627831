import type { Content, PageOrientation } from 'pdfmake/interfaces';

/** It is sent to another process, so `content` cannot contain functions. An image is a data URL. */
export interface PdfDocument {
  /** The file's title, which each page's footer repeats. */
  title: string;
  organizationName: string;
  orientation?: PageOrientation;
  content: Content[];
}
