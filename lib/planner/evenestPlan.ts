import { createGapCost, type GapCost } from './gapCost';
import type { Candidate } from './planCandidates';
import type { ScoreTable } from './scoreTable';
import type { Workday } from './timeline';

/** A linked list of breaks up to the end of the range. The last node has no candidate. */
interface PlanSuffix {
  firstIndex: number;
  /** The sum of the gap costs after `firstIndex`. */
  gapCost: number;
  candidate: Candidate | null;
  next: PlanSuffix | null;
}

/** The index of the earliest suffix with the least total cost after a gap from `gapStart`. */
function findBestIndex(
  suffixes: readonly PlanSuffix[],
  gapStart: number,
  getGapCost: GapCost,
): number {
  let bestIndex = 0;
  let bestCost = Infinity;
  for (let index = 0; index < suffixes.length; index++) {
    const cost = getGapCost(gapStart, suffixes[index].firstIndex) + suffixes[index].gapCost;
    if (cost < bestCost) {
      bestIndex = index;
      bestCost = cost;
    }
  }
  return bestIndex;
}

function prependCandidate(
  candidate: Candidate,
  suffixes: readonly PlanSuffix[],
  getGapCost: GapCost,
): PlanSuffix {
  const gapStart = candidate.lastIndex + 1;
  const next = suffixes[findBestIndex(suffixes, gapStart, getGapCost)];
  const gapCost = getGapCost(gapStart, next.firstIndex) + next.gapCost;
  return { firstIndex: candidate.firstIndex, gapCost, candidate, next };
}

/**
 * Drops the suffixes after the best one for a gap that starts at `first`. The gap cost is convex,
 * so they cannot win for an earlier start either.
 */
function mergeSuffixes(
  first: PlanSuffix[],
  later: PlanSuffix[],
  getGapCost: GapCost,
): PlanSuffix[] {
  if (first.length === 0) return later;
  const merged = first.slice();
  for (const suffix of later) merged.push(suffix);
  return merged.slice(0, findBestIndex(merged, first[0].firstIndex, getGapCost) + 1);
}

/** Among the plans with the best score, the one with the least sum of squared workday gaps. */
export function findEvenestPlan(
  workdays: readonly Workday[],
  table: ScoreTable,
  wishMask: number,
): Candidate[] {
  const getGapCost = createGapCost(workdays);
  const emptySuffixes: PlanSuffix[] = [
    { firstIndex: workdays.length - 1, gapCost: 0, candidate: null, next: null },
  ];
  const stateCount = (wishMask + 1) * (table.totalUnits + 1) * workdays.length;
  const cache = new Array<PlanSuffix[] | undefined>(stateCount);

  /**
   * The evenest suffix for each break that can come next in an optimal plan, sorted by
   * `firstIndex`.
   */
  function listSuffixes(index: number, unmetWishes: number, units: number): PlanSuffix[] {
    if (index === workdays.length || units === 0) return emptySuffixes;
    const key = (unmetWishes * (table.totalUnits + 1) + units) * workdays.length + index;
    const cached = cache[key];
    if (cached) return cached;

    let suffixes: PlanSuffix[] = [];
    for (const candidate of table.listOptimalCandidates(index, unmetWishes, units)) {
      const following = listSuffixes(
        candidate.nextIndex,
        unmetWishes & ~candidate.wishMask,
        units - table.countUnits(candidate),
      );
      if (candidate.cost > 0) suffixes.push(prependCandidate(candidate, following, getGapCost));
      else suffixes = mergeSuffixes(suffixes, following, getGapCost);
    }
    cache[key] = suffixes;
    return suffixes;
  }

  // Workday 0 is a sentinel, so the first gap starts at 1.
  const plans = listSuffixes(0, wishMask, table.totalUnits);
  const plan: Candidate[] = [];
  let node: PlanSuffix | null = plans[findBestIndex(plans, 1, getGapCost)];
  while (node?.candidate) {
    plan.push(node.candidate);
    node = node.next;
  }
  return plan;
}
