const MEGABYTE = 1024 * 1024;

/** Past any of these the server refuses at once, and stores nothing. */
export const LIMITS = {
  fileBytes: 50 * MEGABYTE,
  jsonBytes: MEGABYTE,
  pageRows: 200,
  titleLength: 120,
  messageLength: 4000,
  companyNameLength: 200,
  customFields: 50,
  tags: 20,
  importBytes: 20 * MEGABYTE,
  importUnpackedBytes: 200 * MEGABYTE,
  importRows: 50_000,
  importColumns: 200,
  writesPerMinute: 600,
} as const;
