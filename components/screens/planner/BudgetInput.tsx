import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { NumberInput } from '@/components/forms/FieldInput';
import { PremiumOffer } from '@/components/premium/PremiumOffer';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Column';
import { IconButton } from '@/components/ui/IconButton';
import { LinkButton } from '@/components/ui/LinkButton';
import { Sheet } from '@/components/ui/Sheet';
import { PREMIUM_BUDGET_LIMIT } from '@/lib/premium/gates';
import { useLocale } from '@/providers/LanguageProvider';

import type { BudgetField } from './useBudgetField';

interface Props {
  label: string;
  budgetField: BudgetField;
  /** Adds a Find button beside the field. */
  onFind?: () => void;
  /** Whether the account holds more days than the limit lets the user plan. */
  isLimited?: boolean;
}

/** A typed or stepped budget. Passing the free limit opens the premium sheet. */
export function BudgetInput({ label, budgetField, onFind, isLimited }: Props): ReactNode {
  const { t } = useLocale();
  const { field, limit, needsPremium } = budgetField;
  const [requestedBudget, setRequestedBudget] = useState<number | null>(null);
  const current = field.value ?? 0;

  function requestBudget(budget: number): void {
    Keyboard.dismiss();
    if (budget > limit) setRequestedBudget(budget);
    else field.setValue(budget);
  }

  function confirmBudget(): void {
    Keyboard.dismiss();
    if (needsPremium) setRequestedBudget(current);
    else onFind?.();
  }

  function closeSheet(): void {
    // After a purchase the limit has risen, and the step that opened the sheet is completed.
    if (requestedBudget !== null && requestedBudget > current && requestedBudget <= limit)
      field.setValue(requestedBudget);
    setRequestedBudget(null);
  }

  return (
    <Column gap="none">
      <NumberInput
        label={label}
        field={field}
        error={needsPremium ? t('planner.freeLimit', { limit }) : field.error}
        onSubmitEditing={confirmBudget}
        selectTextOnFocus
        trailing={
          <>
            <IconButton
              icon="minus"
              label={t('planner.decreaseBudget')}
              isDisabled={current <= 1}
              onPress={() => field.setValue(Math.ceil(current) - 1)}
            />
            <IconButton
              icon="plus"
              label={t('planner.increaseBudget')}
              isDisabled={current >= PREMIUM_BUDGET_LIMIT}
              onPress={() => requestBudget(Math.floor(current) + 1)}
            />
          </>
        }
        action={onFind && <Button label={t('planner.find')} onPress={confirmBudget} />}
      />
      {(needsPremium || isLimited) && limit < PREMIUM_BUDGET_LIMIT && (
        <LinkButton
          label={t('planner.unlockBudget', { limit: PREMIUM_BUDGET_LIMIT })}
          onPress={() => setRequestedBudget(current)}
        />
      )}
      <Sheet title={t('premium.title')} isOpen={requestedBudget !== null} onClose={closeSheet}>
        <PremiumOffer onContinue={closeSheet} />
      </Sheet>
    </Column>
  );
}
