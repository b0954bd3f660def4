import * as fc from 'fast-check';

import { addDays } from '@/lib/calendar/dates';
import { STATE_CODES } from '@/lib/calendar/states';

import { buildAccount } from './builders';

export const dateArbitrary = fc
  .integer({ min: 0, max: 1825 })
  .map((offset) => addDays('2026-01-01', offset));
const workdaysArbitrary = fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 });
export const dayCostArbitrary = fc.constantFrom(1, 0.5, 0);
export const dayCountArbitrary = fc
  .integer({ min: 0, max: 4000 })
  .map((hundredths) => hundredths / 100);

const termsFields = {
  state: fc.constantFrom(...STATE_CODES),
  workdays: workdaysArbitrary,
  contractDays: fc.option(dayCountArbitrary),
};
const optionalDateArbitrary = fc.option(dateArbitrary, { freq: 2 });

const profileArbitrary = fc
  .record({
    ...termsFields,
    firstYear: fc.integer({ min: 2026, max: 2028 }),
    startDate: optionalDateArbitrary,
    endDate: optionalDateArbitrary,
    disabledSince: optionalDateArbitrary,
    christmasEve: dayCostArbitrary,
    newYearsEve: dayCostArbitrary,
    twelfthsClause: fc.boolean(),
    changes: fc.array(fc.record({ from: dateArbitrary, ...termsFields }), { maxLength: 1 }),
  })
  .filter(({ startDate, endDate }) => !startDate || !endDate || startDate <= endDate);

const yearArbitrary = fc.record({
  year: fc.integer({ min: 2026, max: 2030 }),
  carriedOver: fc.option(dayCountArbitrary),
  carryExpiry: fc.oneof(fc.constantFrom(null, 'never'), dateArbitrary),
  usedBefore: dayCountArbitrary,
  adjustment: fc.integer({ min: -40, max: 10 }),
});

export const noteArbitrary = fc.string({ unit: 'binary', maxLength: 20 });

const entryShapeArbitrary = fc.record({
  gap: fc.integer({ min: 1, max: 120 }),
  length: fc.integer({ min: 1, max: 25 }),
  status: fc.constantFrom('planned', 'taken'),
  halfFirst: fc.boolean(),
  halfLast: fc.boolean(),
  isSick: fc.boolean(),
  note: noteArbitrary,
});

/** Up to 12 sorted, disjoint entries of at least two days within the supported years. */
export const entriesArbitrary = fc
  .array(entryShapeArbitrary, { minLength: 1, maxLength: 12 })
  .map((shapes) => {
    let to = '2026-01-01';
    return shapes.map(({ gap, length, isSick, ...fields }) => {
      const from = addDays(to, gap);
      to = addDays(from, length);
      return { from, to, sick: isSick ? [{ from, to: from }] : [], ...fields };
    });
  });

export const accountArbitrary = fc
  .record({
    profile: profileArbitrary,
    years: fc.uniqueArray(yearArbitrary, { selector: ({ year }) => year, maxLength: 3 }),
    entries: entriesArbitrary,
  })
  .map(buildAccount);
