export const STATEMENT_LIMITS = {
  fileBytes: 10 * 1024 * 1024,
  rowsPerFile: 100_000,
  rowsPerAccount: 200_000,
  /** An older import keeps its rows, but is no longer listed and can't be undone. */
  importsPerAccount: 50,
  fileNameLength: 255,
} as const;

export const FILE_TOO_LARGE =
  'This file is over 10 MB. Download a shorter range of dates, and add the files one by one.';
