import { getYearRange } from '@/lib/calendar/dateRange';
import { getYear } from '@/lib/calendar/dates';
import { groupBridges } from '@/lib/planner/bridgeGroups';
import { findBridges } from '@/lib/planner/bridges';
import { findScopeProblem } from '@/lib/planner/scopeProblem';
import cases from '@/test/cases/planner.json';
import { buildCalendar } from '@/test/support/builders';

const MAY = { from: '2027-05-01', to: '2027-05-12', budget: 3 };
const JULY = { from: '2027-07-01', to: '2027-07-31' };
const listLeaveDates = (bridges) => bridges.flatMap((bridge) => bridge.leaveDates);

test.each(cases.bridges)(
  '$state is offered $from to $to for $cost days',
  ({ state, from, to, cost, daysOff }) => {
    const bridges = findBridges(buildCalendar({ state }), {
      ...getYearRange(getYear(from)),
      budget: cost,
    });
    expect(bridges).toContainEqual(expect.objectContaining({ from, to, cost, daysOff }));
  },
);

test('bridges are ranked by ratio, then length, then date', () => {
  const bridges = findBridges(buildCalendar(), { from: '2027-03-01', to: '2027-05-20', budget: 1 });
  expect(listLeaveDates(bridges)).toEqual([
    '2027-03-25',
    '2027-03-30',
    '2027-05-07',
    '2027-05-14',
    '2027-05-18',
  ]);
});

test('bridges with the same occasions share a group', () => {
  const groups = groupBridges(
    findBridges(buildCalendar(), { from: '2027-03-01', to: '2027-05-10', budget: 1 }),
  );
  expect(groups.map(({ bridges }) => listLeaveDates(bridges))).toEqual([
    ['2027-03-25', '2027-03-30'],
    ['2027-05-07'],
  ]);
});

test('a range without an occasion offers the next plain run of each shape', () => {
  expect(findBridges(buildCalendar(), { ...JULY, budget: 10 })).toMatchObject([
    { from: '2027-07-03', cost: 5, daysOff: 9 },
    { from: '2027-07-03', cost: 10, daysOff: 16 },
  ]);
});

test('booked leave counts as days off and is not charged again', () => {
  const bridges = findBridges(buildCalendar(), {
    ...MAY,
    booked: [{ from: '2027-05-03', to: '2027-05-05' }],
  });
  expect(bridges[0]).toMatchObject({
    leaveDates: ['2027-05-07'],
    daysOff: 9,
    includesBookedLeave: true,
  });
});

test('a date with a booked half day is not suggested', () => {
  const booked = [{ from: '2027-05-07', to: '2027-05-07', halfFirst: true }];
  expect(listLeaveDates(findBridges(buildCalendar(), { ...MAY, booked }))).toEqual([
    '2027-05-03',
    '2027-05-04',
    '2027-05-05',
  ]);
});

test('nothing is suggested before the employment starts', () => {
  expect(listLeaveDates(findBridges(buildCalendar({ startDate: '2027-05-05' }), MAY))).toEqual([
    '2027-05-07',
  ]);
});

test('a break may reach past the last supported year', () => {
  const bridges = findBridges(buildCalendar(), { from: '2030-12-28', to: '2030-12-31', budget: 2 });
  expect(bridges[0]).toMatchObject({ cost: 2, to: '2031-01-01' });
});

test.each([
  [null, {}, {}],
  ['outsideEmployment', { endDate: '2027-06-30' }, {}],
  ['noWorkdays', {}, { booked: [JULY] }],
  ['allBlocked', {}, { blocked: [JULY] }],
])('findScopeProblem returns %s', (expected, profile, scope) => {
  expect(findScopeProblem(buildCalendar(profile), { ...JULY, ...scope })).toBe(expected);
});
