import { createBreakEntries } from '@/lib/planner/booking';
import { findLeaveBreaks, findNextBreak } from '@/lib/planner/leaveBreaks';
import { copyScenarioEntries } from '@/lib/planner/scenario';
import {
  buildCalendar,
  buildEntry,
  buildScenario,
  createIdGenerator,
} from '@/test/support/builders';

const calendar = buildCalendar();
const bridgeDay = buildEntry({ from: '2027-05-07' });
const createEntries = (dateLists, booked = []) =>
  createBreakEntries(
    calendar,
    dateLists.map((leaveDates) => ({ leaveDates })),
    booked,
    createIdGenerator(),
  );

test('leave on both sides of a holiday becomes one entry', () => {
  expect(createEntries([['2027-05-05', '2027-05-07']])).toMatchObject([
    { from: '2027-05-05', to: '2027-05-07', days: 2, status: 'planned' },
  ]);
});

test('entries are split around booked leave', () => {
  expect(createEntries([['2027-05-05', '2027-05-10']], [bridgeDay])).toMatchObject([
    { to: '2027-05-05' },
    { from: '2027-05-10' },
  ]);
});

test('overlapping suggestions are charged once', () => {
  expect(createEntries([['2027-05-07'], ['2027-05-05', '2027-05-07']])).toMatchObject([
    { days: 2 },
  ]);
});

test('booking a scenario copies its entries without the scenario id', () => {
  expect(copyScenarioEntries(buildScenario(), createIdGenerator())).toMatchObject([
    { id: 'id-1', from: '2027-05-07', scenarioId: null },
  ]);
});

test('a scenario keeps its figures after it has been booked', () => {
  expect(findLeaveBreaks(calendar, buildScenario().entries, [bridgeDay])).toMatchObject([
    { cost: 1, daysOff: 4 },
  ]);
});

test('the next break lasts through the weekend after its last entry', () => {
  expect(findNextBreak(calendar, [bridgeDay], '2027-05-09')).toMatchObject({
    from: '2027-05-06',
    to: '2027-05-09',
  });
});

test('a half day is no break', () => {
  expect(
    findNextBreak(calendar, [{ ...bridgeDay, halfFirst: true }], '2027-05-01'),
  ).toBeUndefined();
});
