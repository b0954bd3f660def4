import { usePrefilledDaysField } from '@/components/forms/typedFields';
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

export function useBudgetField(defaultBudget: number): BudgetField {
  const limit = getBudgetLimit(usePremium().isPremium);
  const field = usePrefilledDaysField(Math.min(defaultBudget, limit), {
    limits: { min: 0, max: PREMIUM_BUDGET_LIMIT },
  });
  const needsPremium = field.value !== null && field.value > limit;
  return { field, limit, needsPremium, budget: needsPremium ? null : field.value };
}
