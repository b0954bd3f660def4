import isEqual from 'fast-deep-equal';

import type { YearCost } from './entryCost';
import type { Ledger } from './ledger';

const COMPARED_TERMS = [
  'entitlement',
  'carriedOver',
  'adjustment',
  'taken',
  'planned',
  'lapsed',
  'remaining',
] as const;

/** Consecutive years in which the same terms change in the same way. */
export interface YearChange {
  firstYear: number;
  lastYear: number;
  terms: { name: (typeof COMPARED_TERMS)[number]; before: number; after: number }[];
}

/** Years before `openingYear` are compared only if they hold leave. */
export function listYearChanges(before: Ledger, after: Ledger, openingYear: number): YearChange[] {
  const changes: YearChange[] = [];
  before.forEach(({ year, charges }, index) => {
    const terms = COMPARED_TERMS.map((name) => ({
      name,
      before: before[index][name],
      after: after[index][name],
    })).filter((term) => term.before !== term.after);
    if (terms.length === 0 || (year < openingYear && charges.length === 0)) return;

    const previous = changes.at(-1);
    if (previous?.lastYear === year - 1 && isEqual(previous.terms, terms)) previous.lastYear = year;
    else changes.push({ firstYear: year, lastYear: year, terms });
  });
  return changes;
}

/**
 * The years whose overdraft grows from `before` to `after`. Carried days that will have lapsed
 * by the date of the leave do not cover it.
 */
export function listNewOverdrafts(before: Ledger, after: Ledger): YearCost[] {
  return after
    .filter(({ ownBalance }, index) => ownBalance < Math.min(0, before[index].ownBalance))
    .map(({ year, ownBalance }) => ({ year, days: -ownBalance }));
}
