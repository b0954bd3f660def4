import { useState, type PropsWithChildren, type ReactNode } from 'react';

import { AccountFormScreen } from '@/components/account/AccountFormScreen';
import { DateInput } from '@/components/forms/FieldInput';
import { useDateField } from '@/components/forms/typedFields';
import { TermsInputs } from '@/components/profile/TermsInputs';
import { useTermsFields, type TermsFields } from '@/components/profile/useTermsFields';
import { Banner } from '@/components/ui/Banner';
import { Hint } from '@/components/ui/Hint';
import { Segmented } from '@/components/ui/Segmented';
import { updateProfile, type Account } from '@/lib/account/account';
import {
  addTermsChange,
  correctTerms,
  getTermsOn,
  hasSameTerms,
  proposeContractDays,
} from '@/lib/account/terms';
import type { IsoDate } from '@/lib/calendar/dates';
import { useAccount } from '@/providers/AccountProvider';
import { useLocale } from '@/providers/LanguageProvider';

const EDIT_KINDS = ['change', 'correction'] as const;

/** Edits the terms in force on `date`. `children` are shown above the fields. */
export function TermsForm({ date, children }: PropsWithChildren<{ date: IsoDate }>): ReactNode {
  const { t } = useLocale();
  const { profile } = useAccount();
  const [stored] = useState(() => getTermsOn(profile, date));
  const fields = useTermsFields({ ...stored, localHolidays: profile.localHolidays });
  const [editKind, setEditKind] = useState<(typeof EDIT_KINDS)[number] | null>(null);
  const changeDate = useDateField(null, { isRequired: true, needsSupportedYear: true });

  const { terms, localHolidays, contractDays } = fields;
  const hasNewTerms = terms !== null && !hasSameTerms(terms, stored);
  const isKindMissing = hasNewTerms && editKind === null;
  const isDatedChange = hasNewTerms && editKind === 'change';
  const followsProposal =
    contractDays.isValid && contractDays.value === proposeContractDays(stored, fields.workdays);

  const updateChoices: TermsFields['updateChoices'] = (choices) => {
    fields.updateChoices(choices);
    if (choices.workdays && followsProposal)
      contractDays.setValue(proposeContractDays(stored, choices.workdays));
  };

  function buildChange(): ((account: Account) => Account) | null {
    const from = isDatedChange ? changeDate.value : date;
    if (!terms || !from || isKindMissing) return null;
    const applyTerms = isDatedChange ? addTermsChange : correctTerms;
    return (account) =>
      updateProfile(account, { ...applyTerms(account.profile, from, terms), localHolidays });
  }

  const applyChange = buildChange();
  return (
    <AccountFormScreen
      title={t('terms.title')}
      isDirty={fields.isDirty}
      applyChange={applyChange}
      status={
        hasNewTerms &&
        !applyChange && <Hint>{t(isKindMissing ? 'terms.kindMissing' : 'terms.dateMissing')}</Hint>
      }
    >
      {children}
      <Segmented
        label={t('terms.question')}
        hint={editKind ? t(`terms.kindHints.${editKind}`) : undefined}
        options={EDIT_KINDS.map((value) => ({ value, label: t(`terms.kinds.${value}`) }))}
        value={editKind}
        onChange={setEditKind}
      />
      {editKind === 'change' && <DateInput label={t('inputs.changeDate')} field={changeDate} />}
      <TermsInputs fields={{ ...fields, updateChoices }} />
      {terms && followsProposal && terms.contractDays !== stored.contractDays && (
        <Banner
          text={t('terms.proposal', {
            days: stored.contractDays,
            oldDaysPerWeek: stored.workdays.length,
            newDaysPerWeek: terms.workdays.length,
            result: terms.contractDays,
          })}
        />
      )}
    </AccountFormScreen>
  );
}
