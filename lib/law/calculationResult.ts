import * as v from 'valibot';

import { noticeSchema, stepSchema } from './derivation';
import { dateSchema } from '../calendar/dateRange';

export const CALCULATION_KINDS = ['entitlement', 'prorata', 'parttime', 'pay', 'payout'] as const;

const finiteNumberSchema = v.pipe(v.number(), v.finite());
const numberInputSchema = v.nullish(finiteNumberSchema);
const dateInputSchema = v.nullish(dateSchema);

// The key order is the display order.
const inputsSchema = v.object({
  year: numberInputSchema,
  startDate: dateInputSchema,
  endDate: dateInputSchema,
  earningsCents: numberInputSchema,
  monthlySalaryCents: numberInputSchema,
  days: numberInputSchema,
  plannedDays: numberInputSchema,
  lapsedDays: numberInputSchema,
  daysPerWeek: numberInputSchema,
  oldDaysPerWeek: numberInputSchema,
  newDaysPerWeek: numberInputSchema,
  earnedBefore: numberInputSchema,
  changeDate: dateInputSchema,
  takenBefore: numberInputSchema,
  contractDays: numberInputSchema,
  contractDaysPerWeek: numberInputSchema,
  twelfthsClause: v.nullish(v.boolean()),
  ageOnNewYear: numberInputSchema,
  disabilityMonths: numberInputSchema,
});

export const calculationResultSchema = v.object({
  id: v.string(),
  kind: v.picklist(CALCULATION_KINDS),
  inputs: inputsSchema,
  /** Cents for `pay` and `payout`, otherwise days. */
  output: finiteNumberSchema,
  createdAt: v.pipe(v.string(), v.isoTimestamp()),
  steps: v.array(stepSchema),
  notices: v.array(noticeSchema),
});

export type CalculationResult = v.InferOutput<typeof calculationResultSchema>;
export type Calculation = Omit<CalculationResult, 'id' | 'createdAt'>;
export type CalculationKind = Calculation['kind'];
export type CalculationInputs = Calculation['inputs'];

export const CALCULATION_INPUT_NAMES = Object.keys(
  inputsSchema.entries,
) as (keyof CalculationInputs)[];

export function hasMoneyOutput(kind: CalculationKind): kind is 'pay' | 'payout' {
  return kind === 'pay' || kind === 'payout';
}
