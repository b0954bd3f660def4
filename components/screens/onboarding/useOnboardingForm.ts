import { useState } from 'react';

import { useDateField, useDaysField } from '@/components/forms/typedFields';
import { areValid, type Field } from '@/components/forms/useField';
import { useTermsFields, type TermsFields } from '@/components/profile/useTermsFields';
import { updateLeaveYear, type Account } from '@/lib/account/account';
import { getStatutoryDeadline } from '@/lib/account/leaveYear';
import { createProfile } from '@/lib/account/profile';
import { getYearRange } from '@/lib/calendar/dateRange';
import type { IsoDate } from '@/lib/calendar/dates';
import { getNearestSupportedYear } from '@/lib/calendar/supportedYears';
import { MONDAY_TO_FRIDAY } from '@/lib/calendar/weekdays';
import { useLocale } from '@/providers/LanguageProvider';
import { useServices } from '@/providers/ServicesProvider';
import { useToday } from '@/providers/TodayProvider';

interface OnboardingForm {
  year: number;
  isAfterDeadline: boolean;
  termsFields: TermsFields;
  carriedOver: Field<number>;
  usedBefore: Field<number>;
  /** Null unless carried days remain although 31 March has passed. */
  carryExpiry: Field<IsoDate> | null;
  startDate: Field<IsoDate>;
  twelfthsClause: boolean;
  setTwelfthsClause: (hasClause: boolean) => void;
  /** Null while a field is invalid. */
  account: Account | null;
}

export function useOnboardingForm(): OnboardingForm {
  const { t } = useLocale();
  const today = useToday();
  const year = getNearestSupportedYear(today);
  const [id] = useState(useServices().createId);
  const termsFields = useTermsFields({
    state: null,
    workdays: MONDAY_TO_FRIDAY,
    contractDays: null,
    localHolidays: [],
  });
  const carriedOver = useDaysField(null);
  const usedBefore = useDaysField(null);
  const startDate = useDateField(null, {
    validateValue: (date) =>
      date > today && usedBefore.value ? t('onboarding.startAfterUsedDays') : undefined,
  });
  const [twelfthsClause, setTwelfthsClause] = useState(false);
  const deadline = useDateField(getYearRange(year).to, {
    isRequired: true,
    validateValue: (date) => (date < today ? t('input.notBefore', { date: today }) : undefined),
  });

  const isAfterDeadline = today > getStatutoryDeadline(year);
  const carryExpiry =
    isAfterDeadline && (carriedOver.value ?? 0) > (usedBefore.value ?? 0) ? deadline : null;

  function buildAccount(): Account | null {
    const { terms } = termsFields;
    if (!terms || !areValid(carriedOver, usedBefore, startDate) || carryExpiry?.isValid === false)
      return null;
    const profile = createProfile({
      id,
      ...terms,
      twelfthsClause,
      firstYear: year,
      startDate: startDate.value,
    });
    return updateLeaveYear({ profile, years: [], entries: [] }, year, {
      carriedOver: carriedOver.value,
      carryExpiry: carryExpiry?.value ?? null,
      usedBefore: usedBefore.value ?? 0,
    });
  }

  return {
    year,
    isAfterDeadline,
    termsFields,
    carriedOver,
    usedBefore,
    carryExpiry,
    startDate,
    twelfthsClause,
    setTwelfthsClause,
    account: buildAccount(),
  };
}
