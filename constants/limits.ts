export const LIMITS = {
  nameLength: 80,
  /** In whole currency units, for a salary or a price. */
  amount: 100_000_000,
  firstYear: 1960,
  lastYear: 2099,
  manualMinutes: 24 * 60,
  vacationDays: 2000,
  purchaseItems: 500,
} as const;
