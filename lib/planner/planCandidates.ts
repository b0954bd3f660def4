import { scoreBreak, scoreFallbackBreak } from './planScore';
import { getBreakRules, shouldSpendAll, type BreakRules, type PlanStyle } from './planStyles';
import type { Timeline, Workday } from './timeline';
import type { WishMatcher } from './wishes';
import type { DateRange } from '../calendar/dateRange';
import type { IsoDate } from '../calendar/dates';
import { memoizeByKey } from '../memoizeByKey';

/** Leave on the workdays `firstIndex` to `lastIndex`. With `cost` 0, working on `firstIndex`. */
export interface Candidate {
  firstIndex: number;
  lastIndex: number;
  /** The first workday on which the following break may start. */
  nextIndex: number;
  cost: number;
  score: number;
  wishMask: number;
}

export interface CandidateOptions {
  style: PlanStyle;
  /** Leave ranges that are part of the plan regardless of the style's rules. */
  kept: readonly DateRange[];
  budget: number;
  /** Up to this date, a break that is too short for the style can still save days at risk. */
  lastDeadline: IsoDate | undefined;
  matchWishes: WishMatcher;
}

/** The rules in force on each workday, which differ after a change of the working week. */
function listRulesByWorkday({ days, workdays }: Timeline, style: PlanStyle): BreakRules[] {
  const getRules = memoizeByKey((week: readonly number[]) => getBreakRules(style, week));
  return workdays.map(({ dayIndex }) => getRules(days[dayIndex].workdays));
}

/** The first workday from `startIndex` on that starts a kept range, or `workdays.length`. */
function findNextKeptIndex(
  workdays: readonly Workday[],
  kept: readonly DateRange[],
  startIndex: number,
): number {
  const keptIndex = workdays.findIndex(
    ({ date }, index) => index >= startIndex && kept.some(({ from }) => from === date),
  );
  return keptIndex === -1 ? workdays.length : keptIndex;
}

function listBreaksStartingAt(
  { workdays }: Timeline,
  firstIndex: number,
  rules: BreakRules,
  options: CandidateOptions,
): Candidate[] {
  const first = workdays[firstIndex];
  const keptEnd = options.kept.find((range) => range.from === first.date)?.to;
  const spendsAll = shouldSpendAll(options.style);
  const fromDayIndex = first.dayIndex - first.daysOffBefore;
  const candidates: Candidate[] = [];
  let cost = 0;
  let longestFreeRun = first.daysOffBefore;
  let hasHoliday = first.hasHolidayBefore;

  for (let lastIndex = firstIndex; workdays[lastIndex].isBookable; lastIndex++) {
    const following = workdays[lastIndex + 1];
    const daysOff = following.dayIndex - fromDayIndex;
    cost += workdays[lastIndex].cost;
    if (cost > options.budget || (daysOff > rules.maxLength && !keptEnd)) break;

    longestFreeRun = Math.max(longestFreeRun, following.daysOffBefore);
    hasHoliday ||= following.hasHolidayBefore;
    const { date } = workdays[lastIndex];
    const measures = { cost, daysOff, longestFreeRun, isKept: date === keptEnd };
    const matchesRules =
      daysOff >= rules.minLength &&
      daysOff <= rules.maxLength &&
      daysOff / cost >= rules.minRatio &&
      (hasHoliday || !rules.needsHoliday);
    if (matchesRules || measures.isKept) {
      // The style's gap does not apply between two kept breaks.
      const gapLimit = measures.isKept
        ? findNextKeptIndex(workdays, options.kept, lastIndex + 2)
        : workdays.length;
      const nextIndex = Math.min(lastIndex + 1 + rules.minGap, gapLimit);
      const score = scoreBreak(measures, spendsAll);
      const wishMask = options.matchWishes(fromDayIndex, following.dayIndex - 1);
      candidates.push({ firstIndex, lastIndex, nextIndex, cost, score, wishMask });
    } else if (options.lastDeadline && date <= options.lastDeadline && daysOff <= rules.maxLength) {
      const score = scoreFallbackBreak(measures);
      const nextIndex = lastIndex + 2;
      candidates.push({ firstIndex, lastIndex, nextIndex, cost, score, wishMask: 0 });
    }
  }
  return candidates;
}

/** For each workday: the permitted breaks that start on it, followed by the option to work. */
export function listPlanCandidates(timeline: Timeline, options: CandidateOptions): Candidate[][] {
  return listRulesByWorkday(timeline, options.style).map((rules, index) => {
    const candidates = listBreaksStartingAt(timeline, index, rules, options);
    candidates.push({
      firstIndex: index,
      lastIndex: index - 1,
      nextIndex: index + 1,
      cost: 0,
      score: 0,
      wishMask: 0,
    });
    return candidates;
  });
}
