import { useState } from 'react';

import { useDaysField } from '@/components/forms/typedFields';
import type { Field } from '@/components/forms/useField';
import { getBudgetLimit, PREMIUM_BUDGET_LIMIT } from '@/lib/premium/gates';
import { usePremium } from '@/providers/PremiumProvider';

export interface BudgetField {
  field: Field<number>;
  limit: number;
  /** Whether the typed budget is valid but exceeds the free limit. */
  needsPremium: boolean;
  /** Null if the typed budget is invalid or needs premium. */
  budget: number | null;
}

/** The field follows `defaultBudget` for as long as it holds that default. */
export function useBudgetField(defaultBudget: number): BudgetField {
  const limit = getBudgetLimit(usePremium().isPremium);
  const initialBudget = Math.min(defaultBudget, limit);
  const field = useDaysField(initialBudget, {
    isRequired: true,
    limits: { min: 0, max: PREMIUM_BUDGET_LIMIT },
  });

  const [previousDefault, setPreviousDefault] = useState(initialBudget);
  if (previousDefault !== initialBudget) {
    setPreviousDefault(initialBudget);
    if (field.value === previousDefault) field.setValue(initialBudget);
  }

  const needsPremium = field.value !== null && field.value > limit;
  return { field, limit, needsPremium, budget: needsPremium ? null : field.value };
}
