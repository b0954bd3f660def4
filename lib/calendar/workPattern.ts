import type { IsoDate } from './dates';
import type { LocalHolidayName } from './holidayRules';
import type { StateCode } from './states';

/** Leave days charged for one date. */
export type DayCost = 0 | 0.5 | 1;

export type EveName = 'christmasEve' | 'newYearsEve';

export interface WorkTerms {
  state: StateCode;
  /** Weekday numbers; Sunday is 0. */
  workdays: readonly number[];
  /** A change without this field uses the pattern's own list. */
  localHolidays?: readonly LocalHolidayName[];
}

/** Its own terms apply before the first element of `changes`, which is sorted by `from`. */
export interface WorkPattern extends WorkTerms {
  changes?: readonly (WorkTerms & { from: IsoDate })[];
  christmasEve?: DayCost;
  newYearsEve?: DayCost;
  ownDaysOff?: readonly { date: IsoDate; name: string }[];
  startDate?: IsoDate | null;
  endDate?: IsoDate | null;
}

/** The latest element of the sorted `changes` that has taken effect on `date`. */
export function findChangeInForce<Change extends { from: IsoDate }>(
  changes: readonly Change[],
  date: IsoDate,
): Change | undefined {
  return changes.findLast((change) => change.from <= date);
}
