import { createBreak, getRatio, type Break } from './breaks';
import { createTimeline, type SearchScope, type Timeline } from './timeline';
import { compareDates } from '../calendar/dates';
import type { WorkCalendar } from '../calendar/workCalendar';

export interface BridgeSearch extends SearchScope {
  /** The maximum cost of one break. */
  budget: number;
}

const MIN_SINGLE_DAY_BREAK_LENGTH = 3;

/** In chronological order. */
function listCandidates(timeline: Timeline, budget: number): Break[] {
  const { workdays } = timeline;
  const candidates: Break[] = [];
  for (let first = 1; first < workdays.length; first++) {
    const { daysOffBefore } = workdays[first];
    let cost = 0;
    for (let last = first; workdays[last].isBookable; last++) {
      cost += workdays[last].cost;
      if (cost > budget) break;

      const daysOffAfter = workdays[last + 1].daysOffBefore;
      if (daysOffBefore > 0 && daysOffAfter > 0) {
        candidates.push(createBreak(timeline, first, last));
      } else if (
        last === first &&
        daysOffBefore + 1 + daysOffAfter >= MIN_SINGLE_DAY_BREAK_LENGTH
      ) {
        const singleDay = createBreak(timeline, first, last);
        if (singleDay.occasions.length > 0) candidates.push(singleDay);
      }
      // A run of several workdays needs a day off before it.
      if (daysOffBefore === 0) break;
    }
  }
  return candidates;
}

/** Of the breaks without an occasion, keeps the earliest for each pair of cost and length. */
function dropRepeatedPlainBreaks(candidates: readonly Break[]): Break[] {
  const seenShapes = new Set<string>();
  return candidates.filter(({ occasions, cost, daysOff }) => {
    if (occasions.length > 0) return true;
    const shape = `${cost}:${daysOff}`;
    const isFirst = !seenShapes.has(shape);
    seenShapes.add(shape);
    return isFirst;
  });
}

/** Ranks by days off per leave day, then longer, then earlier. */
export function compareBridges(a: Break, b: Break): number {
  return getRatio(b) - getRatio(a) || b.daysOff - a.daysOff || compareDates(a.from, b.from);
}

/** Every bridge with an occasion and the next plain one of each shape, best first. */
export function findBridges(calendar: WorkCalendar, search: BridgeSearch): Break[] {
  const candidates = listCandidates(createTimeline(calendar, search), search.budget);
  return dropRepeatedPlainBreaks(candidates).sort(compareBridges);
}
