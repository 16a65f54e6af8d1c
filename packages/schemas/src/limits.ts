/** The stated limits. Input past one is refused with a message that names it. */

const MEGABYTE = 1024 * 1024;

export const LIMITS = {
  shiftsPerPosting: 2000,
  hospitalsPerPosting: 100,
  shiftHours: 72,
  slots: 20,
  jsonBytes: 2 * MEGABYTE,
  itemsPerCall: 10_000,
  importBytes: 5 * MEGABYTE,
  unpackedImportBytes: 50 * MEGABYTE,
  pageSize: 200,
  defaultPageSize: 50,
  batchSize: 200,
  claims: 500,
  waveSteps: 20,
  title: 80,
  groupName: 60,
  ward: 80,
  rateNote: 80,
  notes: 500,
  name: 120,
  regNumber: 40,
} as const;
