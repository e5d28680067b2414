import type { Day } from '@/types/primitives';

type DayOffEditingProps = {
  /** The initial date of a new record. */
  defaultDay: Day;
  /** Receives the first date of the saved record. */
  onSaved: (day: Day) => void;
};

export type DaysOffGroupProps = DayOffEditingProps & { year: number };
export type DayOffSheetProps = DayOffEditingProps & { onClose: () => void };
