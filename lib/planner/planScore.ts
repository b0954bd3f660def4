// A plan's criteria are compared lexicographically. They are packed into one integer, counted in
// half days; each weight exceeds the largest possible sum of the criteria below it.
const BONUS_WEIGHT = 2 ** 7;
const JOINED_WEIGHT = 2 ** 19;
const SPENT_WEIGHT = 2 ** 31;
const DEADLINE_WEIGHT = 2 ** 39;
const KEPT_WEIGHT = 2 ** 47;

/** Exceeds the length of any break that a style permits. */
const FALLBACK_PENALTY = 32;

export interface BreakMeasures {
  cost: number;
  daysOff: number;
  /** The longest run of days off inside the break that needs no new leave. */
  longestFreeRun: number;
  isKept: boolean;
}

export function scoreBreak(
  { cost, daysOff, longestFreeRun, isKept }: BreakMeasures,
  spendsAll: boolean,
): number {
  const bonus = daysOff - cost;
  const joined = bonus - longestFreeRun;
  const spent = spendsAll ? cost : 0;
  return (
    (isKept ? KEPT_WEIGHT : 0) +
    2 * (spent * SPENT_WEIGHT + joined * JOINED_WEIGHT + bonus * BONUS_WEIGHT - cost)
  );
}

/** Always negative, so a break outside the style's rules is chosen only to meet a deadline. */
export function scoreFallbackBreak({ cost, daysOff }: BreakMeasures): number {
  return 2 * ((daysOff - cost - FALLBACK_PENALTY) * BONUS_WEIGHT - cost);
}

export function scoreDaysBeforeDeadline(days: number): number {
  return Math.ceil(2 * days) * DEADLINE_WEIGHT;
}

/** The part of `score` that outranks wishes: kept breaks and days placed before their deadline. */
export function getPriorityScore(score: number): number {
  return Math.round(score / DEADLINE_WEIGHT);
}
