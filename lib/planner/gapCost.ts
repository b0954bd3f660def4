import type { Workday } from './timeline';

/** The cost of working from workday `start` up to, but excluding, workday `end`. */
export type GapCost = (start: number, end: number) => number;

/** The sum of squared lengths of the gap's segments, where booked leave starts a new segment. */
export function createGapCost(workdays: readonly Workday[]): GapCost {
  const costFromZero = [0];
  let segmentStart = 0;
  workdays.forEach(({ hasBookedLeaveBefore }, index) => {
    if (hasBookedLeaveBefore) segmentStart = index;
    costFromZero.push(costFromZero[segmentStart] + (index + 1 - segmentStart) ** 2);
  });

  const segmentEnds = workdays.map(() => workdays.length);
  for (let index = workdays.length - 2; index >= 0; index--) {
    segmentEnds[index] = workdays[index + 1].hasBookedLeaveBefore
      ? index + 1
      : segmentEnds[index + 1];
  }

  return (start, end) => {
    const firstSegmentEnd = Math.min(end, segmentEnds[start]);
    const length = firstSegmentEnd - start;
    return length * length + costFromZero[end] - costFromZero[firstSegmentEnd];
  };
}
