import { LIMITS } from '@/constants/limits';
import type { Day } from '@/types/primitives';
import type { History } from '@/types/profile';

type Dated = { from: Day };

export function inForceOn<Terms extends Dated>(history: History<Terms>, day: Day): Terms {
  return history.findLast(({ from }) => from <= day) ?? history[0];
}

/** Adds terms in date order, in place of any that start on the same day. */
function withTerms<Terms extends Dated>(history: readonly Terms[], terms: Terms): History<Terms> {
  const all: History<Terms> = [terms, ...history.filter(({ from }) => from !== terms.from)];
  return all.sort((a, b) => (a.from < b.from ? -1 : 1));
}

/** Removes the terms that start on a day, unless they are the only ones. */
export function withoutTerms<Terms extends Dated>(
  history: History<Terms>,
  from: Day,
): History<Terms> {
  const [first, ...rest] = history.filter((terms) => terms.from !== from);
  return first ? [first, ...rest] : history;
}

export function mapHistory<From, To>(
  [first, ...rest]: History<From>,
  change: (terms: From) => To,
): History<To> {
  return [change(first), ...rest.map(change)];
}

/** Adds a change that leaves all earlier days under the terms that they had. */
export function withChange<Terms extends Dated>(
  [first, ...rest]: History<Terms>,
  change: Terms,
): History<Terms> {
  // The earliest terms cover all days before them, so they must stay the earliest.
  const earliest =
    change.from > first.from ? first : { ...first, from: `${LIMITS.firstYear}-01-01` };
  return withTerms([earliest, ...rest], change);
}
