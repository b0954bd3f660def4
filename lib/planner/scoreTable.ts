import { mapCheckpointScores, type Checkpoint } from './checkpointScores';
import type { Candidate } from './planCandidates';
import type { Workday } from './timeline';

/**
 * Dynamic program over states (workday index, mask of unmet wishes, remaining budget).
 * Budgets are counted in units: half days if any workday costs 0.5, otherwise days.
 */
export interface ScoreTable {
  totalUnits: number;
  countUnits: (candidate: Candidate) => number;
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

/**
 * Raises each element of `row` to the score of taking a candidate and continuing with `nextRow`.
 */
function improveRow(
  row: number[],
  nextRow: readonly number[],
  costUnits: number,
  candidateScore: number,
  extraScores: readonly number[] | undefined,
): void {
  for (let units = row.length - 1; units >= costUnits; units--) {
    let score = candidateScore + nextRow[units - costUnits];
    if (extraScores) score += extraScores[units];
    // If this budget is infeasible, so is every smaller one.
    if (score === -Infinity) return;
    if (score > row[units]) row[units] = score;
  }
}

export function createScoreTable({
  workdays,
  candidates,
  checkpoints,
  budget,
}: ScoreTableInput): ScoreTable {
  const unitsPerDay = workdays.some(({ cost }) => cost < 1) ? 2 : 1;
  const totalUnits = Math.floor(budget * unitsPerDay);
  const countUnits = ({ cost }: Candidate): number => Math.floor(cost * unitsPerDay);
  const spentByUnits = Array.from(
    { length: totalUnits + 1 },
    (_, units) => (totalUnits - units) / unitsPerDay,
  );
  const checkpointScores = mapCheckpointScores(workdays, candidates, checkpoints, spentByUnits);
  const createRow = (score: number): number[] => new Array(totalUnits + 1).fill(score);
  const rowsByWishes: (ScoreRow | undefined)[][] = [];

  function computeRow(index: number, unmetWishes: number): ScoreRow {
    if (index === workdays.length) return unmetWishes === 0 ? createRow(0) : null;
    let row: ScoreRow = null;
    for (const candidate of candidates[index]) {
      const nextRow = getRow(candidate.nextIndex, unmetWishes & ~candidate.wishMask);
      if (!nextRow) continue;
      row ??= createRow(-Infinity);
      const extraScores = checkpointScores.get(candidate);
      improveRow(row, nextRow, countUnits(candidate), candidate.score, extraScores);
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
      const remainingUnits = units - countUnits(candidate);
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

  return { totalUnits, countUnits, getScore, listOptimalCandidates };
}
