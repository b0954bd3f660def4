import * as v from 'valibot';

import { dateSchema } from '../calendar/dateRange';
import type { IsoDate } from '../calendar/dates';
import { LOCAL_HOLIDAY_NAMES } from '../calendar/holidayRules';
import { STATE_CODES } from '../calendar/states';
import { DAY_LIMITS } from '../law/limits';

export const MAX_DAY_OFF_NAME_LENGTH = 40;

export const dayCountSchema = v.pipe(
  v.number(),
  v.minValue(DAY_LIMITS.min),
  v.maxValue(DAY_LIMITS.max),
);

const dayCostSchema = v.picklist([0, 0.5, 1]);
const localHolidaysSchema = v.array(v.picklist(LOCAL_HOLIDAY_NAMES));

const termsSchema = v.object({
  state: v.picklist(STATE_CODES),
  workdays: v.pipe(
    v.array(v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(6))),
    v.nonEmpty(),
    v.check((workdays) => new Set(workdays).size === workdays.length, 'Expected unique workdays'),
  ),
  contractDays: v.nullable(dayCountSchema),
  localHolidays: v.optional(localHolidaysSchema),
});

function isStrictlyAscending(changes: { from: IsoDate }[]): boolean {
  return changes.slice(1).every((change, index) => changes[index].from < change.from);
}

export const profileSchema = v.pipe(
  v.object({
    id: v.string(),
    // The terms that apply before the first element of `changes`.
    ...termsSchema.entries,
    startDate: v.nullable(dateSchema),
    endDate: v.nullable(dateSchema),
    // Optional because a backup omits it.
    adConsent: v.optional(v.picklist(['granted', 'denied', 'unset']), 'unset'),
    firstYear: v.pipe(v.number(), v.integer()),
    changes: v.array(v.object({ from: dateSchema, ...termsSchema.entries })),
    christmasEve: dayCostSchema,
    newYearsEve: dayCostSchema,
    localHolidays: localHolidaysSchema,
    ownDaysOff: v.array(
      v.object({
        date: dateSchema,
        name: v.pipe(v.string(), v.maxLength(MAX_DAY_OFF_NAME_LENGTH)),
      }),
    ),
    twelfthsClause: v.boolean(),
    birthDate: v.nullable(dateSchema),
    disabledSince: v.nullable(dateSchema),
  }),
  v.check(({ changes }) => isStrictlyAscending(changes), 'Expected changes sorted by from'),
  v.check(
    ({ startDate, endDate }) => !startDate || !endDate || startDate <= endDate,
    'Expected startDate <= endDate',
  ),
);

export type Profile = v.InferOutput<typeof profileSchema>;
export type Terms = v.InferOutput<typeof termsSchema>;
export type AdConsent = Profile['adConsent'];
export type OwnDayOff = Profile['ownDaysOff'][number];

export function createProfile(
  fields: Terms & Pick<Profile, 'id' | 'firstYear'> & Partial<Profile>,
): Profile {
  return {
    startDate: null,
    endDate: null,
    adConsent: 'unset',
    changes: [],
    christmasEve: 1,
    newYearsEve: 1,
    localHolidays: [],
    ownDaysOff: [],
    twelfthsClause: false,
    birthDate: null,
    disabledSince: null,
    ...fields,
  };
}
