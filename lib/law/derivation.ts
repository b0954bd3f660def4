import * as v from 'valibot';

import { CITATIONS, type CitationId } from './citations';
import { isValidDate, type IsoDate } from '../calendar/dates';

// Saved results store these ids and their value names, so both lists are append-only.
// prettier-ignore
const STEP_IDS = [
  'statutoryMinimum', 'youthMinimum', 'contractConverted', 'contractApplies', 'minimumApplies',
  'disabilityTwelfths', 'disabilityAdded', 'waitingPeriodEnd', 'fullClaimStart',
  'notEmployed', 'wholeYear', 'joinedFirstHalf', 'leftSecondHalf', 'joinedLate', 'leftEarly',
  'leftFirstHalf', 'fullMonths', 'twelfths', 'clauseTwelfths', 'roundedUp', 'fractionKept',
  'previousYearDeducted', 'statutoryFloor', 'periodShare', 'periodSum',
  'weekConverted', 'earnedExcluded', 'earnedUntaken', 'earnedAdded', 'takenAheadConverted',
  'takenAheadDeducted', 'takenAheadRevalued',
  'threeSalaries', 'dailyRate', 'payTotal', 'plannedAdded', 'lapsedAdded', 'payoutTotal',
] as const;

// prettier-ignore
const NOTICE_IDS = [
  'contractBelowMinimum', 'sevenDayWeek', 'earlierEmployer', 'acrossNewYearUnsettled',
  'earlierStart', 'laterEnd', 'takenAheadUnsettled',
] as const;

const citationSchema = v.picklist(Object.keys(CITATIONS) as CitationId[]);
const valuesSchema = v.record(
  v.string(),
  v.custom<number | IsoDate>(
    (value) => (typeof value === 'string' ? isValidDate(value) : Number.isFinite(value)),
    'Expected a finite number or a YYYY-MM-DD date',
  ),
);

export const stepSchema = v.object({
  id: v.picklist(STEP_IDS),
  citation: citationSchema,
  values: valuesSchema,
});
export const noticeSchema = v.object({
  id: v.picklist(NOTICE_IDS),
  citation: citationSchema,
  values: valuesSchema,
});

export type Step = v.InferOutput<typeof stepSchema>;
export type Notice = v.InferOutput<typeof noticeSchema>;

/** A result together with the steps that produced it. */
export interface Derivation {
  value: number;
  steps: Step[];
  notices: Notice[];
}

/** A derivation of leave days. `statutory` is what `value` would be without any contract. */
export interface LeaveClaim extends Derivation {
  statutory: number;
}

export function createStep(id: Step['id'], citation: CitationId, values: Step['values']): Step {
  return { id, citation, values };
}

export function createNotice(
  id: Notice['id'],
  citation: CitationId,
  values: Notice['values'] = {},
): Notice {
  return { id, citation, values };
}
