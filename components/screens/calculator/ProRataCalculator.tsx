import { useState, type ReactNode } from 'react';

import { DateInput } from '@/components/forms/FieldInput';
import { useDateField } from '@/components/forms/typedFields';
import { areValid } from '@/components/forms/useField';
import { TwelfthsClauseInput } from '@/components/profile/TwelfthsClauseInput';
import { Banner } from '@/components/ui/Banner';
import { Segmented } from '@/components/ui/Segmented';
import { getDefaultProRataYear, getProRataDefaults } from '@/lib/account/calculatorDefaults';
import { getLedgerYear } from '@/lib/account/ledger';
import { SUPPORTED_YEARS } from '@/lib/calendar/supportedYears';
import { describeClaim } from '@/lib/i18n/describeCalculation';
import { calculateProRata } from '@/lib/law/proRata';
import { findBetterDates } from '@/lib/law/proRataAdvice';
import { useAccount } from '@/providers/AccountProvider';
import { useLocale } from '@/providers/LanguageProvider';

import { CalculatorLayout } from './CalculatorLayout';
import { LeaveTermsInputs, SpecialCaseInputs, useLeaveTermsFields } from './LeaveTermsInputs';

const YEAR_OPTIONS = SUPPORTED_YEARS.map((value) => ({ value, label: String(value) }));

export function ProRataCalculator(): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const { profile, ledger, today } = useAccount();
  const [pickedYear, setPickedYear] = useState<number | null>(null);
  const startDate = useDateField(profile.startDate);
  const endDate = useDateField(profile.endDate, { startDate: startDate.value });
  const termsFields = useLeaveTermsFields(getProRataDefaults(profile, today));
  const [twelfthsClause, setTwelfthsClause] = useState(profile.twelfthsClause);

  const employment = { startDate: startDate.value, endDate: endDate.value };
  const year = pickedYear ?? getDefaultProRataYear(employment, today);
  const inputs = { ...termsFields.terms, ...employment, year, twelfthsClause };
  const claim = areValid(termsFields, startDate, endDate) ? calculateProRata(inputs) : null;
  const result = claim && { ...claim, notices: [...findBetterDates(inputs), ...claim.notices] };

  const detail =
    claim?.proRataCase === 'notEmployed'
      ? t('steps.notEmployed.reason')
      : claim && describeClaim(locale, claim);

  return (
    <CalculatorLayout kind="prorata" inputs={inputs} result={result} detail={detail}>
      {getLedgerYear(ledger, year).derivation.periods.length > 1 && (
        <Banner text={t('calculators.prorata.termsChange', { year })} />
      )}
      <Segmented
        label={t('inputs.year')}
        options={YEAR_OPTIONS}
        value={year}
        onChange={setPickedYear}
      />
      <DateInput label={t('inputs.startDate')} hint={t('employment.startHint')} field={startDate} />
      <DateInput label={t('inputs.endDate')} hint={t('employment.endHint')} field={endDate} />
      <LeaveTermsInputs fields={termsFields} />
      {result && (
        <TwelfthsClauseInput
          inputs={[inputs]}
          isChecked={twelfthsClause}
          onChange={setTwelfthsClause}
        />
      )}
      <SpecialCaseInputs fields={termsFields} />
    </CalculatorLayout>
  );
}
