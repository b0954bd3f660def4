import { useMemo, useState } from 'react';

import { useRangeFields, type RangeFields } from '@/components/forms/useRangeFields';
import type { PlannerPreset } from '@/components/navigation/routes';
import { getDefaultRange } from '@/lib/planner/defaultRange';
import type { PlannerChoices } from '@/lib/planner/plannerChoices';
import { listSchoolBlocks } from '@/lib/planner/schoolFilter';
import type { SearchScope } from '@/lib/planner/timeline';
import { useAccount } from '@/providers/AccountProvider';
import { useData } from '@/providers/DataProvider';
import { useAction } from '@/providers/useAction';

/** The inputs that both planner modes share. */
export interface PlannerForm {
  choices: PlannerChoices;
  updateChoices: (choices: Partial<PlannerChoices>) => void;
  rangeFields: RangeFields;
  /** Null while the range is invalid. */
  scope: SearchScope | null;
  preset: PlannerPreset | undefined;
  clearPreset: () => void;
}

const PRESET_CHOICES: Partial<PlannerChoices> = {
  mode: 'year',
  style: 'balanced',
  summer: false,
  christmas: false,
};

export function usePlannerForm(
  preset: PlannerPreset | undefined,
  clearPreset: () => void,
): PlannerForm {
  const { entries, schoolState, today } = useAccount();
  const { commitChange, getSnapshot } = useData();
  // Choices apply at once and are stored in the background.
  const [choices, setChoices] = useState(() => ({
    ...getSnapshot().data.preferences.planner,
    ...(preset && PRESET_CHOICES),
  }));
  const storeChoices = useAction(
    (changed: Partial<PlannerChoices>) =>
      commitChange(({ preferences }) => ({
        preferences: { ...preferences, planner: { ...preferences.planner, ...changed } },
      })),
    { allowsOverlap: true },
  );

  function updateChoices(changed: Partial<PlannerChoices>): void {
    setChoices((current) => ({ ...current, ...changed }));
    storeChoices(changed);
  }

  const rangeFields = useRangeFields(preset?.range ?? getDefaultRange(today), { isRequired: true });
  const { range } = rangeFields;
  const { blocked, schoolFilter } = choices;
  const scope = useMemo(
    () =>
      range && {
        ...range,
        booked: entries,
        blocked: [...blocked, ...listSchoolBlocks(schoolFilter, schoolState, range)],
      },
    [blocked, entries, range, schoolFilter, schoolState],
  );

  return { choices, updateChoices, rangeFields, scope, preset, clearPreset };
}
