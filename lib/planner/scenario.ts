import * as v from 'valibot';

import { leaveEntriesSchema, type LeaveEntry } from '../account/leaveEntry';
import { dayCountSchema } from '../account/profile';

export const MAX_SCENARIO_NAME_LENGTH = 40;

export const scenarioSchema = v.object({
  id: v.string(),
  name: v.pipe(v.string(), v.nonEmpty(), v.maxLength(MAX_SCENARIO_NAME_LENGTH)),
  budget: dayCountSchema,
  createdAt: v.pipe(v.string(), v.isoTimestamp()),
  entries: v.pipe(leaveEntriesSchema, v.nonEmpty()),
});

export type Scenario = v.InferOutput<typeof scenarioSchema>;

export function createScenario(fields: Scenario): Scenario {
  return {
    ...fields,
    entries: fields.entries.map((entry) => ({ ...entry, scenarioId: fields.id })),
  };
}

/** Booking copies the entries, so that the scenario itself stays unchanged. */
export function copyScenarioEntries(scenario: Scenario, createId: () => string): LeaveEntry[] {
  return scenario.entries.map((entry) => ({ ...entry, id: createId(), scenarioId: null }));
}
