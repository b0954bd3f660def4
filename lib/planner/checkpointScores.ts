import type { Candidate } from './planCandidates';
import { sumDaysDueBy } from './planDeadlines';
import { scoreDaysBeforeDeadline } from './planScore';
import type { Workday } from './timeline';
import type { LeaveCredit } from '../account/allocation';
import type { DatedDays } from '../account/charges';
import type { IsoDate } from '../calendar/dates';

/** Scores the total leave that a plan places on or before `date`. */
export interface Checkpoint {
  date: IsoDate;
  scoreSpentDays: (days: number) => number;
}

export function listCheckpoints(
  deadlines: readonly LeaveCredit[],
  spendingLimits: readonly DatedDays[],
): Checkpoint[] {
  const rewards = deadlines.map(({ deadline }): Checkpoint => {
    const dueDays = sumDaysDueBy(deadlines, deadline);
    return {
      date: deadline,
      scoreSpentDays: (days) => scoreDaysBeforeDeadline(Math.min(days, dueDays)),
    };
  });
  const limits = spendingLimits.map((limit): Checkpoint => ({
    date: limit.date,
    scoreSpentDays: (days) => (days > limit.days ? -Infinity : 0),
  }));
  return [...rewards, ...limits];
}

/**
 * Extra scores for the candidates that cross a checkpoint, one per element of `spentAmounts`.
 * At that point the days spent so far determine the total before the checkpoint.
 */
export function mapCheckpointScores(
  workdays: readonly Workday[],
  candidates: readonly Candidate[][],
  checkpoints: readonly Checkpoint[],
  spentAmounts: readonly number[],
): Map<Candidate, number[]> {
  const scores = new Map<Candidate, number[]>();
  for (const { date, scoreSpentDays } of checkpoints) {
    const checkpointIndex = workdays.findLastIndex((workday) => workday.date <= date);
    for (const candidate of candidates.slice(0, checkpointIndex + 1).flat()) {
      if (candidate.nextIndex <= checkpointIndex) continue;
      const costBefore = workdays
        .slice(candidate.firstIndex, Math.min(candidate.lastIndex, checkpointIndex) + 1)
        .reduce((sum, workday) => sum + workday.cost, 0);
      const previous = scores.get(candidate);
      scores.set(
        candidate,
        spentAmounts.map(
          (spent, index) => (previous?.[index] ?? 0) + scoreSpentDays(spent + costBefore),
        ),
      );
    }
  }
  return scores;
}
