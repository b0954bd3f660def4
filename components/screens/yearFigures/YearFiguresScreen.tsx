import { useMemo, type ReactNode } from 'react';

import { AccountFormScreen } from '@/components/account/AccountFormScreen';
import {
  UsedAfterChangeInput,
  useUsedAfterChangeField,
} from '@/components/account/UsedAfterChangeInput';
import { useDaysField } from '@/components/forms/typedFields';
import { areValid, hasEdits } from '@/components/forms/useField';
import type { ScreenProps } from '@/components/navigation/routes';
import { updateLeaveYear } from '@/lib/account/account';
import { getLeaveYear } from '@/lib/account/leaveYear';
import { calculateLedger, getLedgerYear } from '@/lib/account/ledger';
import { useAccount } from '@/providers/AccountProvider';
import { useLocale } from '@/providers/LanguageProvider';

import { AdjustmentInputs, useAdjustmentFields } from './AdjustmentInputs';
import { DeadlineInputs, useDeadlineFields } from './DeadlineInputs';
import { ResettableInput } from './ResettableInput';

export function YearFiguresScreen({ route }: ScreenProps<'YearFigures'>): ReactNode {
  const { year } = route.params;
  const { t } = useLocale();
  const { account, calendar, today } = useAccount();
  const stored = getLeaveYear(account.years, year);
  const entitlement = useDaysField(stored.entitlement);
  const carriedOver = useDaysField(stored.carriedOver);
  const usedBefore = useDaysField(stored.usedBefore || null);
  const usedAfterChange = useUsedAfterChangeField(stored.usedAfterChange, usedBefore.value ?? 0);
  const deadline = useDeadlineFields(stored);
  const adjustment = useAdjustmentFields(stored);

  const computed = useMemo(() => {
    const withoutOverrides = updateLeaveYear(account, year, {
      entitlement: null,
      carriedOver: null,
    });
    return getLedgerYear(calculateLedger(withoutOverrides, today, calendar), year);
  }, [account, calendar, today, year]);
  const needsSplit = computed.derivation.periods.length > 1 && usedAfterChange.usedBefore > 0;
  const fields = [
    entitlement,
    carriedOver,
    usedBefore,
    deadline,
    adjustment,
    ...(needsSplit ? [usedAfterChange] : []),
  ];
  const figures = {
    entitlement: entitlement.value,
    carriedOver: carriedOver.value,
    carryExpiry: deadline.value,
    usedBefore: usedBefore.value ?? 0,
    usedAfterChange: usedAfterChange.value ?? 0,
    adjustment: adjustment.value,
    adjustmentNote: adjustment.note.value ?? '',
  };

  return (
    <AccountFormScreen
      title={t('figures.title', { year })}
      isDirty={hasEdits(...fields)}
      applyChange={areValid(...fields) ? (data) => updateLeaveYear(data, year, figures) : null}
    >
      <ResettableInput
        label={t('statement.lines.entitlement')}
        hint={t('figures.computedHint', { days: computed.entitlement })}
        defaultDays={computed.entitlement}
        field={entitlement}
      />
      <ResettableInput
        label={t('figures.carriedOver', { previousYear: year - 1 })}
        hint={t('figures.computedHint', { days: computed.carriedOver })}
        defaultDays={computed.carriedOver}
        field={carriedOver}
      />
      <DeadlineInputs fields={deadline} />
      <ResettableInput
        label={t('figures.usedBefore', { year })}
        hint={t('figures.usedBeforeHint')}
        defaultDays={0}
        field={usedBefore}
      />
      {needsSplit && <UsedAfterChangeInput field={usedAfterChange} />}
      <AdjustmentInputs fields={adjustment} />
    </AccountFormScreen>
  );
}
