import type { Candidate } from './planCandidates';
import { scoreDaysBeforeDeadline } from './planScore';
import type { Workday } from './timeline';
import type { LeaveCredit } from '../account/allocation';

/**
 * Dynamic program over states (workday index, mask of unmet wishes, remaining budget).
 * Budgets are counted in units: half days if any workday costs 0.5, otherwise days.
 */
export interface ScoreTable {
  totalUnits: number;
  unitsPerDay: number;
  /** The best score from this state to the end, or -Infinity if the wishes cannot be met. */
  getScore: (index: number, unmetWishes: number, units: number) => number;
  /** The candidates at `index` that reach the best score of this state. */
  listOptimalCandidates: (index: number, unmetWishes: number, units: number) => Candidate[];
}

export interface ScoreTableInput {
  workdays: readonly Workday[];
  candidates: readonly Candidate[][];
  budget: number;
  /** Days that should be placed on or before their deadline. */
  deadlines: readonly LeaveCredit[];
}

/** Best scores by remaining units, or null if no budget meets the wishes. */
type ScoreRow = number[] | null;

/**
 * Extra scores, by remaining units, for the candidates that cross a deadline. At that point the
 * state determines how much leave lies before the deadline.
 */
function mapDeadlineScores(
  { workdays, candidates, deadlines }: ScoreTableInput,
  spentByUnits: readonly number[],
): Map<Candidate, number[]> {
  const scores = new Map<Candidate, number[]>();
  for (const { deadline } of deadlines) {
    const dueDays = deadlines.reduce(
      (sum, credit) => sum + (credit.deadline <= deadline ? credit.days : 0),
      0,
    );
    const deadlineIndex = workdays.findLastIndex(({ date }) => date <= deadline);
    for (const candidate of candidates.slice(0, deadlineIndex + 1).flat()) {
      if (candidate.nextIndex <= deadlineIndex) continue;
      const costInTime = workdays
        .slice(candidate.firstIndex, Math.min(candidate.lastIndex, deadlineIndex) + 1)
        .reduce((sum, workday) => sum + workday.cost, 0);
      const previous = scores.get(candidate);
      scores.set(
        candidate,
        spentByUnits.map(
          (spent, units) =>
            (previous?.[units] ?? 0) +
            scoreDaysBeforeDeadline(Math.min(dueDays, spent + costInTime)),
        ),
      );
    }
  }
  return scores;
}

export function createScoreTable(input: ScoreTableInput): ScoreTable {
  const { workdays, candidates, budget } = input;
  const unitsPerDay = workdays.some(({ cost }) => cost < 1) ? 2 : 1;
  const totalUnits = Math.floor(budget * unitsPerDay);
  const spentByUnits = Array.from(
    { length: totalUnits + 1 },
    (_, units) => (totalUnits - units) / unitsPerDay,
  );
  const deadlineScores = mapDeadlineScores(input, spentByUnits);
  const zeroRow = spentByUnits.map(() => 0);
  const infeasibleRow = spentByUnits.map(() => -Infinity);
  const cache = new Map<number, ScoreRow>();

  function computeRow(index: number, unmetWishes: number): ScoreRow {
    if (index === workdays.length) return unmetWishes === 0 ? zeroRow : null;
    let row: ScoreRow = null;
    for (const candidate of candidates[index]) {
      const nextRow = getRow(candidate.nextIndex, unmetWishes & ~candidate.wishMask);
      if (!nextRow) continue;
      row ??= infeasibleRow.slice();
      const extraScores = deadlineScores.get(candidate) ?? zeroRow;
      const costUnits = candidate.cost * unitsPerDay;
      for (let units = costUnits; units <= totalUnits; units++) {
        const score = candidate.score + extraScores[units] + nextRow[units - costUnits];
        if (score > row[units]) row[units] = score;
      }
    }
    return row;
  }

  function getRow(index: number, unmetWishes: number): ScoreRow {
    const key = unmetWishes * (workdays.length + 1) + index;
    let row = cache.get(key);
    if (row === undefined) {
      row = computeRow(index, unmetWishes);
      cache.set(key, row);
    }
    return row;
  }

  function getScore(index: number, unmetWishes: number, units: number): number {
    return getRow(index, unmetWishes)?.[units] ?? -Infinity;
  }

  function listOptimalCandidates(index: number, unmetWishes: number, units: number): Candidate[] {
    const bestScore = getScore(index, unmetWishes, units);
    return candidates[index].filter((candidate) => {
      const remainingUnits = units - candidate.cost * unitsPerDay;
      if (remainingUnits < 0) return false;
      const score = candidate.score + (deadlineScores.get(candidate) ?? zeroRow)[units];
      return (
        score + getScore(candidate.nextIndex, unmetWishes & ~candidate.wishMask, remainingUnits) ===
        bestScore
      );
    });
  }

  return { totalUnits, unitsPerDay, getScore, listOptimalCandidates };
}
