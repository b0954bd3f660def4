import * as v from 'valibot';

import { PLAN_STYLES } from './planStyles';
import { SCHOOL_FILTERS } from './schoolFilter';
import { dayCountSchema } from '../account/profile';
import { containsRange, dateRangeSchema } from '../calendar/dateRange';
import { SUPPORTED_RANGE } from '../calendar/supportedYears';

export const PLANNER_MODES = ['bridges', 'year'] as const;

export const plannerChoicesSchema = v.object({
  mode: v.picklist(PLANNER_MODES),
  bridgeBudget: dayCountSchema,
  style: v.picklist(PLAN_STYLES),
  summer: v.nullable(v.boolean()),
  christmas: v.nullable(v.boolean()),
  schoolFilter: v.picklist(SCHOOL_FILTERS),
  blocked: v.array(
    v.pipe(
      dateRangeSchema,
      v.check(
        (range) => containsRange(SUPPORTED_RANGE, range),
        'Expected a range within the supported years',
      ),
    ),
  ),
});

export type PlannerChoices = v.InferOutput<typeof plannerChoicesSchema>;

export const DEFAULT_PLANNER_CHOICES: PlannerChoices = {
  mode: 'bridges',
  bridgeBudget: 3,
  style: 'balanced',
  summer: null,
  christmas: null,
  schoolFilter: 'any',
  blocked: [],
};
