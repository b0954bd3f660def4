import { mapCheckpointScores, type Checkpoint } from './checkpointScores';
import type { Candidate } from './planCandidates';
import type { Workday } from './timeline';

/**
 * Dynamic program over states (workday index, mask of unmet wishes, remaining budget).
 * Budgets are counted in units: half days if any workday costs 0.5, otherwise days.
 */
export interface ScoreTable {
  totalUnits: number;
  unitsPerDay: number;
  /** The best score from this state to the end, or -Infinity if no plan is feasible. */
  getScore: (index: number, unmetWishes: number, units: number) => number;
  /** The candidates at `index` that reach the best score of this state. */
  listOptimalCandidates: (index: number, unmetWishes: number, units: number) => Candidate[];
}

interface ScoreTableInput {
  workdays: readonly Workday[];
  candidates: readonly Candidate[][];
  checkpoints: readonly Checkpoint[];
  budget: number;
}

/** Best scores by remaining units, or null if no budget meets the wishes. */
type ScoreRow = number[] | null;

export function createScoreTable({
  workdays,
  candidates,
  checkpoints,
  budget,
}: ScoreTableInput): ScoreTable {
  const unitsPerDay = workdays.some(({ cost }) => cost < 1) ? 2 : 1;
  const totalUnits = Math.floor(budget * unitsPerDay);
  const spentByUnits = Array.from(
    { length: totalUnits + 1 },
    (_, units) => (totalUnits - units) / unitsPerDay,
  );
  const checkpointScores = mapCheckpointScores(workdays, candidates, checkpoints, spentByUnits);
  const zeroRow = spentByUnits.map(() => 0);
  const infeasibleRow = spentByUnits.map(() => -Infinity);
  const rowsByWishes: (ScoreRow | undefined)[][] = [];

  function computeRow(index: number, unmetWishes: number): ScoreRow {
    if (index === workdays.length) return unmetWishes === 0 ? zeroRow : null;
    let row: ScoreRow = null;
    for (const candidate of candidates[index]) {
      const nextRow = getRow(candidate.nextIndex, unmetWishes & ~candidate.wishMask);
      if (!nextRow) continue;
      row ??= infeasibleRow.slice();
      const extraScores = checkpointScores.get(candidate);
      const costUnits = candidate.cost * unitsPerDay;
      for (let units = costUnits; units <= totalUnits; units++) {
        let score = candidate.score + nextRow[units - costUnits];
        if (extraScores) score += extraScores[units];
        if (score > row[units]) row[units] = score;
      }
    }
    return row;
  }

  function getRow(index: number, unmetWishes: number): ScoreRow {
    const rows = (rowsByWishes[unmetWishes] ??= new Array(workdays.length + 1));
    if (rows[index] === undefined) rows[index] = computeRow(index, unmetWishes);
    return rows[index];
  }

  function getScore(index: number, unmetWishes: number, units: number): number {
    return getRow(index, unmetWishes)?.[units] ?? -Infinity;
  }

  function listOptimalCandidates(index: number, unmetWishes: number, units: number): Candidate[] {
    const bestScore = getScore(index, unmetWishes, units);
    return candidates[index].filter((candidate) => {
      const remainingUnits = units - candidate.cost * unitsPerDay;
      if (remainingUnits < 0) return false;
      const score = candidate.score + (checkpointScores.get(candidate)?.[units] ?? 0);
      const nextScore = getScore(
        candidate.nextIndex,
        unmetWishes & ~candidate.wishMask,
        remainingUnits,
      );
      return score + nextScore === bestScore;
    });
  }

  return { totalUnits, unitsPerDay, getScore, listOptimalCandidates };
}
