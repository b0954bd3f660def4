import {
  describeInputs,
  describeNotice,
  describeOutput,
  describeStep,
} from '../i18n/describeCalculation';
import type { Locale } from '../i18n/i18n';
import type { Calculation } from '../law/calculationResult';
import { CITATIONS } from '../law/citations';

export function createCalculationText(locale: Locale, calculation: Calculation): string {
  const { t } = locale;
  const inputs = describeInputs(locale, calculation.inputs).map(
    ({ label, value }) => `${label}: ${value}`,
  );
  const steps = calculation.steps.map((step) => {
    const { formula, reason } = describeStep(locale, step);
    return `• ${formula}\n${reason} (${CITATIONS[step.citation].label})`;
  });
  return [
    `${t(`calculators.${calculation.kind}.title`)}: ${describeOutput(locale, calculation)}`,
    inputs.join('\n'),
    ...steps,
    ...calculation.notices.map((notice) => describeNotice(locale, notice)),
    t('law.collectiveAgreement'),
    t('law.notAdvice'),
  ].join('\n\n');
}
