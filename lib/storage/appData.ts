import * as v from 'valibot';

import { hasUniqueIds, leaveEntriesSchema } from '../account/leaveEntry';
import { leaveYearSchema } from '../account/leaveYear';
import { profileSchema } from '../account/profile';
import { STATE_CODES } from '../calendar/states';
import { LANGUAGE_PREFERENCES } from '../i18n/languages';
import { calculationResultSchema } from '../law/calculationResult';
import { DEFAULT_PLANNER_CHOICES, plannerChoicesSchema } from '../planner/plannerChoices';
import { scenarioSchema } from '../planner/scenario';
import { NO_PURCHASE, purchaseSchema } from '../premium/purchase';

/** Shared by stored records and backup files. See docs/data-formats.md before changing a schema. */
export const FORMAT_VERSION = 1;

const preferencesSchema = v.object({
  language: v.picklist(LANGUAGE_PREFERENCES),
  /** Null means the workplace's state. */
  schoolState: v.nullable(v.picklist(STATE_CODES)),
  planner: plannerChoicesSchema,
});

export const appDataSchema = v.object({
  profile: v.nullable(profileSchema),
  years: v.pipe(
    v.array(leaveYearSchema),
    v.check(
      (years) => new Set(years.map(({ year }) => year)).size === years.length,
      'Expected unique years',
    ),
  ),
  entries: leaveEntriesSchema,
  scenarios: v.pipe(v.array(scenarioSchema), v.check(hasUniqueIds, 'Expected unique ids')),
  results: v.pipe(v.array(calculationResultSchema), v.check(hasUniqueIds, 'Expected unique ids')),
  preferences: preferencesSchema,
  purchase: purchaseSchema,
});

export type AppData = v.InferOutput<typeof appDataSchema>;
export type RecordName = keyof AppData;

export const RECORD_NAMES = Object.keys(appDataSchema.entries) as RecordName[];

/** The value of each record whose storage key is absent. */
export const EMPTY_DATA: AppData = {
  profile: null,
  years: [],
  entries: [],
  scenarios: [],
  results: [],
  preferences: { language: 'device', schoolState: null, planner: DEFAULT_PLANNER_CHOICES },
  purchase: NO_PURCHASE,
};
