import { createGapCost } from './gapCost';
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

/** Among the plans with the best score, the one with the least sum of squared workday gaps. */
export function findEvenestPlan(
  workdays: readonly Workday[],
  table: ScoreTable,
  wishMask: number,
): Candidate[] {
  const getGapCost = createGapCost(workdays);
  const emptySuffix: PlanSuffix = {
    firstIndex: workdays.length - 1,
    gapCost: 0,
    candidate: null,
    next: null,
  };
  const cache = new Map<number, PlanSuffix[]>();

  /** Links `candidate`, or the start of the range if it is null, to the best of `suffixes`. */
  function prependCandidate(
    candidate: Candidate | null,
    suffixes: readonly PlanSuffix[],
  ): PlanSuffix {
    const gapStart = (candidate?.lastIndex ?? 0) + 1;
    let gapCost = Infinity;
    let next = emptySuffix;
    for (const suffix of suffixes) {
      const firstGapCost = getGapCost(gapStart, suffix.firstIndex);
      if (firstGapCost >= gapCost) break;
      if (firstGapCost + suffix.gapCost < gapCost) {
        gapCost = firstGapCost + suffix.gapCost;
        next = suffix;
      }
    }
    return { firstIndex: candidate?.firstIndex ?? 0, gapCost, candidate, next };
  }

  /** For each break that can come first in an optimal plan from this state, its evenest suffix. Sorted by `firstIndex`. */
  function listSuffixes(index: number, unmetWishes: number, units: number): PlanSuffix[] {
    if (index === workdays.length || units === 0) return [emptySuffix];
    const key = (unmetWishes * (table.totalUnits + 1) + units) * workdays.length + index;
    const cached = cache.get(key);
    if (cached) return cached;

    let suffixes: PlanSuffix[] = [];
    for (const candidate of table.listOptimalCandidates(index, unmetWishes, units)) {
      const following = listSuffixes(
        candidate.nextIndex,
        unmetWishes & ~candidate.wishMask,
        units - candidate.cost * table.unitsPerDay,
      );
      if (candidate.cost > 0) suffixes.push(prependCandidate(candidate, following));
      else suffixes = suffixes.length > 0 ? suffixes.concat(following) : following;
    }
    cache.set(key, suffixes);
    return suffixes;
  }

  const plan: Candidate[] = [];
  const head = prependCandidate(null, listSuffixes(0, wishMask, table.totalUnits));
  for (let node = head.next; node?.candidate; node = node.next) plan.push(node.candidate);
  return plan;
}
