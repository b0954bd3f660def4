import type { ReactNode } from 'react';

import { DateInput } from '@/components/forms/FieldInput';
import { useDateField } from '@/components/forms/typedFields';
import { areValid } from '@/components/forms/useField';
import { getEntitlementDefaults } from '@/lib/account/calculatorDefaults';
import { describeClaim } from '@/lib/i18n/describeCalculation';
import { calculateEntitlement } from '@/lib/law/entitlement';
import { getWaitingPeriodEnd } from '@/lib/law/waitingPeriod';
import { useAccount } from '@/providers/AccountProvider';
import { useLocale } from '@/providers/LanguageProvider';

import { CalculatorLayout } from './CalculatorLayout';
import { LeaveTermsInputs, SpecialCaseInputs, useLeaveTermsFields } from './LeaveTermsInputs';

export function EntitlementCalculator(): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const { profile, today } = useAccount();
  const termsFields = useLeaveTermsFields(getEntitlementDefaults(profile, today));
  const startDate = useDateField(profile.startDate);
  const inputs = { ...termsFields.terms, startDate: startDate.value };
  const result = areValid(termsFields, startDate) ? calculateEntitlement(inputs) : null;

  const waitingPeriod = startDate.value
    ? `\n${t('alerts.waitingTitle', { lastDate: getWaitingPeriodEnd(startDate.value) })}`
    : '';

  return (
    <CalculatorLayout
      kind="entitlement"
      inputs={inputs}
      result={result}
      detail={result && describeClaim(locale, result) + waitingPeriod}
    >
      <LeaveTermsInputs fields={termsFields} />
      <DateInput
        label={t('inputs.startDate')}
        hint={t('calculators.entitlement.startHint')}
        field={startDate}
      />
      <SpecialCaseInputs fields={termsFields} />
    </CalculatorLayout>
  );
}
