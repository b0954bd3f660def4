import type { ReactNode } from 'react';

import { AccountFormScreen } from '@/components/account/AccountFormScreen';
import { RangePicker } from '@/components/calendar/RangePicker';
import { FieldInput } from '@/components/forms/FieldInput';
import { RangeInputs } from '@/components/forms/RangeInputs';
import { useTextField } from '@/components/forms/typedFields';
import { hasEdits } from '@/components/forms/useField';
import { useRangeFields } from '@/components/forms/useRangeFields';
import { Card } from '@/components/ui/Card';
import { ErrorText } from '@/components/ui/ErrorText';
import { updateProfile } from '@/lib/account/account';
import { addOwnDaysOff } from '@/lib/account/ownDaysOff';
import { MAX_DAY_OFF_NAME_LENGTH } from '@/lib/account/profile';
import { useAccount } from '@/providers/AccountProvider';
import { useLocale } from '@/providers/LanguageProvider';

/** Each date becomes its own record, so a mistyped year must not add hundreds. */
const MAX_DATES_PER_SAVE = 31;

export function OwnDayOffScreen(): ReactNode {
  const { t } = useLocale();
  const { calendar } = useAccount();
  const fields = useRangeFields(null);
  const name = useTextField('', { maxLength: MAX_DAY_OFF_NAME_LENGTH });
  const days = fields.range ? calendar.getDays(fields.range) : [];
  const dates = days.filter((day) => day.isScheduled && !day.holiday).map((day) => day.date);
  const areDatesValid = dates.length > 0 && dates.length <= MAX_DATES_PER_SAVE;
  const error =
    dates.length === 0
      ? t('entry.problems.noWorkingDays')
      : t('daysOff.tooMany', { max: MAX_DATES_PER_SAVE });

  return (
    <AccountFormScreen
      title={t('daysOff.add')}
      isDirty={hasEdits(fields, name)}
      applyChange={
        areDatesValid && name.isValid
          ? (account) =>
              updateProfile(account, addOwnDaysOff(account.profile, dates, name.value ?? ''))
          : null
      }
      status={fields.range && !areDatesValid && <ErrorText>{error}</ErrorText>}
    >
      <FieldInput
        label={t('daysOff.name')}
        placeholder={t('daysOff.namePlaceholder')}
        field={name}
      />
      <RangeInputs fields={fields} />
      <Card isDense>
        <RangePicker fields={fields} />
      </Card>
    </AccountFormScreen>
  );
}
