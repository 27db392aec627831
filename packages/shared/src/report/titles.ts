import type { CalendarDate, Holder } from '@toeboard/contracts';

export const MATRIX_TITLES: Record<Holder, string> = {
  company: 'Compliance matrix',
  worker: 'Training matrix',
};

/** At up to 4 bytes a character, the whole name stays within the 255 bytes that file systems allow. */
const MAX_SUBJECT_LENGTH = 50;

interface FileNameParts {
  /** The name of the portal, company or organization. */
  subject: string;
  title: string;
  date: CalendarDate;
  extension: string;
}

/** `Harbor Expansion - Audit pack - 2027-01-17.zip`. */
export function formatReportFileName({ subject, title, date, extension }: FileNameParts): string {
  const characters = [...subject.replace(/[\p{Cc}\\/:*?"<>|%#]/gu, '_')];
  return `${characters.slice(0, MAX_SUBJECT_LENGTH).join('')} - ${title} - ${date}.${extension}`;
}
