import type { ReactNode } from 'react';

import { AccountFormScreen } from '@/components/account/AccountFormScreen';
import { UsedAfterChangeInput } from '@/components/account/UsedAfterChangeInput';
import { DateInput } from '@/components/forms/FieldInput';
import { TermsInputs } from '@/components/profile/TermsInputs';
import { Banner } from '@/components/ui/Banner';
import { Hint } from '@/components/ui/Hint';
import { Segmented } from '@/components/ui/Segmented';
import { useLocale } from '@/providers/LanguageProvider';

import { TermsHistory, type PeriodSelection } from './TermsHistory';
import { EDIT_KINDS, useTermsForm } from './useTermsForm';

export function TermsForm(selection: PeriodSelection): ReactNode {
  const { t } = useLocale();
  const form = useTermsForm(selection.date);
  const { fields, storedTerms, editKind } = form;
  const proposal = {
    days: storedTerms.contractDays,
    oldDaysPerWeek: storedTerms.workdays.length,
    newDaysPerWeek: fields.workdays.length,
    result: fields.contractDays.value,
  };

  return (
    <AccountFormScreen
      title={t('terms.title')}
      isDirty={fields.isDirty}
      applyChange={form.applyChange}
      status={form.isKindMissing && <Hint>{t('terms.kindMissing')}</Hint>}
    >
      {/* Selecting another period resets the form, so it is disabled once there are edits. */}
      <TermsHistory {...selection} isDisabled={fields.isDirty} />
      <Segmented
        label={t('terms.question')}
        hint={editKind ? t(`terms.kindHints.${editKind}`) : undefined}
        options={EDIT_KINDS.map((value) => ({ value, label: t(`terms.kinds.${value}`) }))}
        value={editKind}
        onChange={form.setEditKind}
      />
      {editKind === 'change' && (
        <DateInput label={t('inputs.changeDate')} field={form.changeDate} />
      )}
      <TermsInputs fields={fields} />
      {fields.terms && form.followsProposal && proposal.result !== proposal.days && (
        <Banner text={t('terms.proposal', proposal)} />
      )}
      {form.usedAfterChange && <UsedAfterChangeInput field={form.usedAfterChange} />}
    </AccountFormScreen>
  );
}
