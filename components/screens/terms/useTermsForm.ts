import { useState } from 'react';

import {
  useUsedAfterChangeField,
  type UsedAfterChangeField,
} from '@/components/account/UsedAfterChangeInput';
import { useDateField } from '@/components/forms/typedFields';
import type { Field } from '@/components/forms/useField';
import { useTermsFields, type TermsFields } from '@/components/profile/useTermsFields';
import { updateLeaveYear, updateProfile, type Account } from '@/lib/account/account';
import { getLeaveYear } from '@/lib/account/leaveYear';
import type { Terms } from '@/lib/account/profile';
import {
  addTermsChange,
  correctTerms,
  getTermsOn,
  hasSameTerms,
  proposeContractDays,
} from '@/lib/account/terms';
import { getYear, type IsoDate } from '@/lib/calendar/dates';
import { useAccount } from '@/providers/AccountProvider';

export const EDIT_KINDS = ['change', 'correction'] as const;
type EditKind = (typeof EDIT_KINDS)[number];

interface TermsForm {
  storedTerms: Terms;
  fields: TermsFields;
  /** Whether the contract days are the stored ones, converted to the selected week. */
  followsProposal: boolean;
  editKind: EditKind | null;
  setEditKind: (kind: EditKind) => void;
  isKindMissing: boolean;
  changeDate: Field<IsoDate>;
  /** Null unless undated days may lie on both sides of a past change of the week. */
  usedAfterChange: UsedAfterChangeField | null;
  /** Null while the form is incomplete. */
  applyChange: ((account: Account) => Account) | null;
}

/** Edits the terms in force on `date`. */
export function useTermsForm(date: IsoDate): TermsForm {
  const { account, today } = useAccount();
  const [storedTerms] = useState(() => getTermsOn(account.profile, date));
  const fields = useTermsFields(storedTerms);
  const [editKind, setEditKind] = useState<EditKind | null>(null);
  const changeDate = useDateField(null, { isRequired: true, needsSupportedYear: true });
  const { year, usedBefore } = getLeaveYear(account.years, getYear(changeDate.value ?? today));
  const usedAfterChangeField = useUsedAfterChangeField(null, usedBefore);

  const { terms, workdays, contractDays } = fields;
  const hasNewTerms = terms !== null && !hasSameTerms(terms, storedTerms);
  const isKindMissing = hasNewTerms && editKind === null;
  // A correction of the workdays says nothing about the contract, so its figure is not converted.
  const getProposal = (kind: EditKind | null, week: number[]): number | null =>
    kind === 'correction' ? storedTerms.contractDays : proposeContractDays(storedTerms, week);
  const followsProposal =
    contractDays.isValid && contractDays.value === getProposal(editKind, workdays);
  const isPastChange =
    editKind === 'change' && changeDate.value !== null && changeDate.value < today;
  const usedAfterChange =
    isPastChange && usedBefore > 0 && workdays.length !== storedTerms.workdays.length
      ? usedAfterChangeField
      : null;

  const updateChoices: TermsFields['updateChoices'] = (choices) => {
    fields.updateChoices(choices);
    if (choices.workdays && followsProposal)
      contractDays.setValue(getProposal(editKind, choices.workdays));
  };

  function selectEditKind(kind: EditKind): void {
    setEditKind(kind);
    if (followsProposal) contractDays.setValue(getProposal(kind, workdays));
  }

  function buildChange(): TermsForm['applyChange'] {
    if (!terms || isKindMissing) return null;
    if (!hasNewTerms || editKind === 'correction')
      return (data) => updateProfile(data, correctTerms(data.profile, date, terms));

    const from = changeDate.value;
    if (!from || usedAfterChange?.isValid === false) return null;
    return (data) => {
      const changed = updateProfile(data, addTermsChange(data.profile, from, terms));
      return usedAfterChange
        ? updateLeaveYear(changed, year, { usedAfterChange: usedAfterChange.value ?? 0 })
        : changed;
    };
  }

  return {
    storedTerms,
    fields: { ...fields, updateChoices },
    followsProposal,
    editKind,
    setEditKind: selectEditKind,
    isKindMissing,
    changeDate,
    usedAfterChange,
    applyChange: buildChange(),
  };
}
