import { useState, type ReactNode } from 'react';

import { NumberInput } from '@/components/forms/FieldInput';
import type { Field } from '@/components/forms/useField';
import { NoticeList } from '@/components/law/NoticeList';
import { Banner } from '@/components/ui/Banner';
import { Column } from '@/components/ui/Column';
import { LinkButton } from '@/components/ui/LinkButton';
import { describeContractDays } from '@/lib/i18n/describeTerms';
import { calculateEntitlement } from '@/lib/law/entitlement';
import { convertToWeek } from '@/lib/law/weekConversion';
import { useLocale } from '@/providers/LanguageProvider';

/** The working weeks for which contracts commonly state their leave days. */
const CONTRACT_WEEKS = [5, 6];

interface Props {
  field: Field<number>;
  daysPerWeek: number;
}

export function ContractDaysInput({ field, daysPerWeek }: Props): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const [isConverting, setIsConverting] = useState(false);
  const contractDays = daysPerWeek > 0 ? field.value : null;
  const hint = describeContractDays(locale, contractDays, daysPerWeek);
  const notices = calculateEntitlement({ daysPerWeek, contractDays }).notices.filter(
    ({ id }) => id === 'contractBelowMinimum',
  );

  const conversions = CONTRACT_WEEKS.filter((week) => week !== daysPerWeek).map((week) => {
    const days = convertToWeek(contractDays ?? 0, week, daysPerWeek);
    const applyConversion = (): void => {
      field.setValue(days);
      setIsConverting(false);
    };
    return { label: t('profile.convertFromWeek', { week, days }), onPress: applyConversion };
  });

  return (
    <Column gap="none">
      <NumberInput label={t('inputs.contractDays')} hint={hint} field={field} />
      {contractDays !== null && (
        <LinkButton label={t('profile.otherWeek')} onPress={() => setIsConverting(!isConverting)} />
      )}
      <Column gap="sm">
        {contractDays !== null && isConverting && (
          <Banner text={t('profile.otherWeekText')} actions={conversions} />
        )}
        <NoticeList notices={notices} />
      </Column>
    </Column>
  );
}
