import { type Reading, typedSchema } from './form-schema';

type BareUnit = 'minutes' | 'hours';

const HOURS = '(?:h|hrs?|hours?|std|stunden?|or[ae]|horas?)\\.?';
const MINUTES = "(?:m|mins?|minut[eio]|minutes|minuten|minutos|['’])\\.?";

const CLOCK = new RegExp(`^(\\d+)(?::(?=\\d\\d)|${HOURS})([0-5]?\\d)(?:${MINUTES}|${HOURS})?$`);
const IN_MINUTES = new RegExp(`^(\\d+)(${MINUTES})?$`);
const IN_HOURS = new RegExp(`^(\\d*)(?:[.,](\\d{1,2}))?(?:${HOURS})?$`);

/** Reads a length of time into minutes: 45 min, 1:30, 7h30, 7,5 or a bare number of `bareUnit`. */
export function readDuration(typed: string, bareUnit: BareUnit): Reading<number> {
  const text = typed.normalize('NFKC').toLowerCase().replace(/\s/g, '');
  if (!/\d/.test(text)) return { problem: 'problems.duration' };

  const clock = CLOCK.exec(text);
  if (clock) return { value: Number(clock[1]) * 60 + Number(clock[2]) };

  const minutes = IN_MINUTES.exec(text);
  if (minutes && (minutes[2] || bareUnit === 'minutes')) return { value: Number(minutes[1]) };

  const [, hours, decimals = ''] = IN_HOURS.exec(text) ?? [];
  if (hours === undefined) return { problem: 'problems.duration' };
  // 7.30 may be half past seven or seven and three tenths; 7.25 is a quarter by custom.
  if (/^[0-5]\d$/.test(decimals) && !['00', '25'].includes(decimals))
    return { problem: 'problems.durationAmbiguous' };
  return { value: Math.round(Number(`${hours}.${decimals}`) * 60) };
}

export const durationSchema = (bareUnit: BareUnit) =>
  typedSchema((typed) => readDuration(typed, bareUnit));

/** Formats non-negative `minutes` as `H:mm`. */
export function formatHoursAndMinutes(minutes: number): string {
  return `${Math.floor(minutes / 60)}:${String(minutes % 60).padStart(2, '0')}`;
}
