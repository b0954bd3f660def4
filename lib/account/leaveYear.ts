import * as v from 'valibot';

import { noteSchema } from './leaveEntry';
import { dayCountSchema } from './profile';
import { dateSchema } from '../calendar/dateRange';
import { buildDate, type IsoDate } from '../calendar/dates';
import { DAY_LIMITS } from '../law/limits';

/** The deadline of days that do not lapse. As a string it sorts after every `IsoDate`. */
export const NO_DEADLINE = 'never';

/** Figures that the user typed for one year. Null means that the ledger computes the figure. */
export const leaveYearSchema = v.object({
  year: v.pipe(v.number(), v.integer()),
  entitlement: v.nullable(dayCountSchema),
  carriedOver: v.nullable(dayCountSchema),
  carryExpiry: v.nullable(v.union([dateSchema, v.literal(NO_DEADLINE)])),
  usedBefore: dayCountSchema,
  /** The part of `usedBefore` that was taken after a change of the working week. */
  usedAfterChange: v.optional(dayCountSchema, 0),
  adjustment: v.pipe(v.number(), v.minValue(-DAY_LIMITS.max), v.maxValue(DAY_LIMITS.max)),
  adjustmentNote: noteSchema,
});

export type LeaveYear = v.InferOutput<typeof leaveYearSchema>;

/** § 7(3) BUrlG: the last valid day of leave carried into `year`. */
export function getStatutoryDeadline(year: number): IsoDate {
  return buildDate(year, 3, 31);
}

export function getLeaveYear(years: readonly LeaveYear[], year: number): LeaveYear {
  return {
    year,
    entitlement: null,
    carriedOver: null,
    carryExpiry: null,
    usedBefore: 0,
    usedAfterChange: 0,
    adjustment: 0,
    adjustmentNote: '',
    ...years.find((record) => record.year === year),
  };
}
