// A brute-force reading of the year plan's rules that shares no search code with the solver.
import { containsDate } from '@/lib/calendar/dateRange';
import { addDays } from '@/lib/calendar/dates';
import { getBreakRules, shouldSpendAll } from '@/lib/planner/planStyles';

const MARGIN_DAYS = 25;

const sumValues = (values) => values.reduce((sum, value) => sum + value, 0);

/** One character per day: "." free anyway, "B" booked, "L" new leave, "w" work. */
function encodeDays(days, { booked = [] }, leaveDates) {
  const encodeDay = ({ date, cost }) => {
    if (booked.some((range) => containsDate(range, date))) return 'B';
    if (cost === 0) return '.';
    return leaveDates.includes(date) ? 'L' : 'w';
  };
  return days.map(encodeDay).join('');
}

function listBreaks(days, pattern) {
  return [...pattern.matchAll(/[.B]*L[.BL]*/g)].map(({ 0: run, index }) => {
    const runDays = days.slice(index, index + run.length);
    const leaveDays = runDays.filter((_, offset) => run[offset] === 'L');
    const cost = sumValues(leaveDays.map((day) => day.cost));
    const bonus = run.length - cost;
    const untilNextLeave = /^[^L]*L/.exec(pattern.slice(index + run.length))?.[0];
    return {
      length: run.length,
      cost,
      bonus,
      joined: bonus - Math.max(...run.split('L').map((part) => part.length)),
      hasHoliday: runDays.some((day) => day.holiday && day.isScheduled),
      lastLeaveDate: leaveDays.at(-1).date,
      gapAfter: untilNextLeave ? untilNextLeave.replace(/[^w]/g, '').length : Infinity,
    };
  });
}

function sumSquaredGaps(pattern) {
  const gaps = pattern.slice(MARGIN_DAYS, -MARGIN_DAYS).replaceAll('.', '').split(/[BL]/);
  return sumValues(gaps.map((gap) => gap.length ** 2));
}

/** The criteria of a plan in order of priority, larger being better; null if it breaks a rule. */
export function evaluatePlan(calendar, request, leaveDates) {
  const {
    from,
    to,
    style,
    budget,
    deadlines: [{ days: daysAtRisk, deadline } = { days: 0, deadline: '' }] = [],
  } = request;
  const days = calendar.getDays({
    from: addDays(from, -MARGIN_DAYS),
    to: addDays(to, MARGIN_DAYS),
  });
  const pattern = encodeDays(days, request, leaveDates);
  const breaks = listBreaks(days, pattern);
  const rules = getBreakRules(style, days[0].workdays);

  const matchesStyle = (item) =>
    item.length >= rules.minLength &&
    item.length / item.cost >= rules.minRatio &&
    (item.hasHoliday || !rules.needsHoliday);
  const isPermitted = (item) =>
    item.length <= rules.maxLength &&
    (matchesStyle(item) ? item.gapAfter >= rules.minGap : item.lastLeaveDate <= deadline);
  const cost = sumValues(breaks.map((item) => item.cost));
  if (cost > budget || !breaks.every(isPermitted)) return null;

  const regular = breaks.filter(matchesStyle);
  const costInTime = sumValues(
    leaveDates.filter((date) => date <= deadline).map((date) => calendar.getDay(date).cost),
  );
  return {
    savedDays: Math.min(daysAtRisk, costInTime),
    spent: shouldSpendAll(style) ? sumValues(regular.map((item) => item.cost)) : 0,
    joined: sumValues(regular.map((item) => item.joined)),
    negatedFallbackCount: regular.length - breaks.length,
    bonus: sumValues(breaks.map((item) => item.bonus)),
    savedBudget: budget - cost,
    negatedGapCost: 0 - sumSquaredGaps(pattern),
  };
}

function isBetter(score, best) {
  const criterion = Object.keys(score).find((name) => score[name] !== best[name]);
  return criterion !== undefined && score[criterion] > best[criterion];
}

/** The best score over every subset of the bookable dates. */
export function searchExhaustively(calendar, request) {
  const unavailable = [...request.booked, ...request.blocked];
  const dates = calendar
    .getDays(request)
    .filter(({ date, cost }) => cost > 0 && !unavailable.some((range) => containsDate(range, date)))
    .map(({ date }) => date);

  let best = evaluatePlan(calendar, request, []);
  for (let subset = 1; subset < 2 ** dates.length; subset++) {
    const score = evaluatePlan(
      calendar,
      request,
      dates.filter((_, index) => subset & (1 << index)),
    );
    if (score && isBetter(score, best)) best = score;
  }
  return best;
}
