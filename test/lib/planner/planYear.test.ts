import * as fc from 'fast-check';

import { getYearRange } from '@/lib/calendar/dateRange';
import { addDays } from '@/lib/calendar/dates';
import { STATE_CODES } from '@/lib/calendar/states';
import { SUPPORTED_YEARS } from '@/lib/calendar/supportedYears';
import { getLeaveRange, sumBreaks } from '@/lib/planner/breaks';
import { listMissedDeadlines } from '@/lib/planner/planDeadlines';
import { PLAN_STYLES } from '@/lib/planner/planStyles';
import { planYear } from '@/lib/planner/planYear';
import cases from '@/test/cases/planner.json';
import { dayCostArbitrary } from '@/test/support/arbitraries';
import { buildCalendar } from '@/test/support/builders';

import { evaluatePlan, searchExhaustively } from './referencePlanner';

const bavaria = buildCalendar({ state: 'DE-BY' });
const planBavaria = (options) =>
  planYear(bavaria, { ...getYearRange(2027), budget: 30, style: 'balanced', ...options });
const listLeaveDates = ({ breaks }) => breaks.flatMap((item) => item.leaveDates);

test.each(cases.yearPlans)(
  '$state $year with $budget days, $style, reaches the optimum',
  ({ state, year, budget, style, expected }) => {
    const calendar = buildCalendar({ state });
    const request = { ...getYearRange(year), budget, style };
    const plan = planYear(calendar, request);
    expect({
      ...sumBreaks(plan.breaks),
      ...evaluatePlan(calendar, request, listLeaveDates(plan)),
    }).toMatchObject(expected);
  },
);

test('the solver equals exhaustive search on small calendars', () => {
  const rangeArbitrary = fc
    .tuple(fc.integer({ min: 0, max: 22 }), fc.integer({ min: 0, max: 2 }))
    .map(([offset, length]) => ({
      from: addDays('2026-12-18', offset),
      to: addDays('2026-12-18', offset + length),
    }));
  const profileArbitrary = fc.record({
    state: fc.constantFrom('DE-BY', 'DE-HH'),
    workdays: fc.constantFrom([1, 2, 3, 4, 5], [2, 3, 4, 5, 6], [1, 2, 3, 4], [1, 3, 4]),
    christmasEve: dayCostArbitrary,
    newYearsEve: dayCostArbitrary,
  });
  const deadlineArbitrary = fc.record({
    days: fc.constantFrom(0.5, 1, 3),
    deadline: fc.constantFrom('2026-12-23', '2026-12-31', '2027-01-04'),
  });
  const requestArbitrary = fc.record({
    from: fc.constantFrom('2026-12-21', '2026-12-22'),
    to: fc.constantFrom('2027-01-05', '2027-01-06'),
    style: fc.constantFrom(...PLAN_STYLES),
    budget: fc.integer({ min: 1, max: 20 }).map((halfDays) => halfDays / 2),
    booked: fc.array(rangeArbitrary, { maxLength: 1 }),
    blocked: fc.array(rangeArbitrary, { maxLength: 1 }),
    deadlines: fc.array(deadlineArbitrary, { maxLength: 1 }),
  });

  fc.assert(
    fc.property(profileArbitrary, requestArbitrary, (profile, request) => {
      const calendar = buildCalendar(profile);
      expect(evaluatePlan(calendar, request, listLeaveDates(planYear(calendar, request)))).toEqual(
        searchExhaustively(calendar, request),
      );
    }),
  );
});

test.each(PLAN_STYLES)('%s gives a valid plan for every state and year', (style) => {
  for (const state of STATE_CODES) {
    const calendar = buildCalendar({ state });
    for (const year of SUPPORTED_YEARS) {
      const request = { ...getYearRange(year), budget: 30, style };
      const plan = planYear(calendar, request);
      expect(evaluatePlan(calendar, request, listLeaveDates(plan)).bonus).toBeGreaterThan(0);
      expect(plan.droppedWishes).toEqual([]);
    }
  }
});

test.each([
  [[1, 2, 3], 18],
  [[2, 3, 4, 5, 6], 30],
  [[1, 2, 3, 4, 5, 6], 30],
  [[3], 6],
])('the week %j spends all %i days and meets both wishes', (workdays, budget) => {
  const plan = planYear(buildCalendar({ workdays }), {
    ...getYearRange(2027),
    budget,
    style: 'balanced',
  });
  expect({ ...plan, ...sumBreaks(plan.breaks) }).toMatchObject({
    cost: budget,
    wishes: [{ isEnabled: true }, { isEnabled: true }],
    droppedWishes: [],
  });
});

test('equally good plans are decided by the evenest spread', () => {
  expect(planBavaria().breaks.map(({ from }) => from.slice(5))).toEqual([
    '01-01',
    '03-20',
    '05-06',
    '05-27',
    '08-07',
    '10-30',
    '12-24',
  ]);
});

test('a blocked wish is dropped and the other one is kept', () => {
  expect(
    planBavaria({ blocked: [{ from: '2027-06-01', to: '2027-09-30' }] }).droppedWishes,
  ).toEqual(['summer']);
});

test('booked leave can meet a wish', () => {
  expect(
    planBavaria({ budget: 3, summer: true, booked: [{ from: '2027-08-02', to: '2027-08-13' }] })
      .droppedWishes,
  ).toEqual([]);
});

test('a wish that is switched off frees its days', () => {
  expect(
    planBavaria({ summer: false }).breaks.filter(
      ({ from, daysOff }) => from > '2027-06' && daysOff >= 14,
    ),
  ).toEqual([]);
});

test('a kept break stays although the style would not allow it', () => {
  const kept = [{ from: '2027-08-02', to: '2027-08-13' }];
  expect(planBavaria({ style: 'weekends', kept }).breaks.map(getLeaveRange)).toContainEqual(
    kept[0],
  );
});

test('two kept breaks stay although the style would space them further apart', () => {
  const kept = ['2027-05-07', '2027-05-28'].map((date) => ({ from: date, to: date }));
  expect(planBavaria({ style: 'long', kept }).breaks.map(getLeaveRange)).toEqual(
    expect.arrayContaining(kept),
  );
});

test.each(PLAN_STYLES)('%s places a single day before a deadline without any holiday', (style) => {
  const plan = planBavaria({
    from: '2027-02-01',
    style,
    budget: 1,
    deadlines: [{ days: 1, deadline: '2027-02-28' }],
  });
  expect(plan.breaks).toMatchObject([
    { from: expect.stringMatching(/^2027-02/), cost: 1, daysOff: 3 },
  ]);
});

test.each(PLAN_STYLES)('%s respects the spending limit before New Year', (style) => {
  const plan = planBavaria({
    from: '2026-10-12',
    to: '2027-10-11',
    style,
    spendingLimits: [{ date: '2026-12-31', days: 0 }],
  });
  expect(listLeaveDates(plan)[0]).toMatch(/^2027/);
});

test('days at risk outrank a wish', () => {
  expect(
    planBavaria({ budget: 20, deadlines: [{ days: 15, deadline: '2027-03-31' }] }).droppedWishes,
  ).toEqual(['summer']);
});

test('days at risk beyond the budget are reported', () => {
  const deadlines = [{ days: 5, deadline: '2027-03-31' }];
  expect(
    listMissedDeadlines(bavaria, planBavaria({ budget: 3, deadlines }).breaks, deadlines),
  ).toEqual([{ days: 2, deadline: '2027-03-31' }]);
});
