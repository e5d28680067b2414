export const LIMITS = {
  nameLength: 80,
  /** In whole currency units, for a salary or a price. */
  amount: 100_000_000,
  firstYear: 1960,
  lastYear: 2099,
  manualMinutes: 24 * 60,
  vacationDays: 2000,
  purchaseItems: 500,
  databases: 200,
  /** Per database. */
  entries: 50_000,
  properties: 60,
  /** Per status or tags property. */
  options: 200,
  /** Per page. */
  blocks: 10_000,
  /** UTF-16 code units in a block, a text value or a description. */
  textLength: 50_000,
  /** A double represents this many significant decimal digits exactly. */
  numberDigits: 15,
  /** All images together, which keeps every backup below `backupMegabytes`. */
  imageMegabytes: 120,
  backupMegabytes: 200,
  csvMegabytes: 20,
  projects: 1000,
  /** Per project. */
  tasks: 2000,
} as const;

export const BYTES_PER_MEGABYTE = 1_000_000;
