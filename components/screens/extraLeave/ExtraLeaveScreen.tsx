import type { ReactNode } from 'react';

import { AccountFormScreen } from '@/components/account/AccountFormScreen';
import { DateInput } from '@/components/forms/FieldInput';
import { useDateField } from '@/components/forms/typedFields';
import { areValid, hasEdits } from '@/components/forms/useField';
import { Card } from '@/components/ui/Card';
import { Hint } from '@/components/ui/Hint';
import { updateProfile } from '@/lib/account/account';
import { useAccount } from '@/providers/AccountProvider';
import { useLocale } from '@/providers/LanguageProvider';

export function ExtraLeaveScreen(): ReactNode {
  const { t } = useLocale();
  const { profile, today } = useAccount();
  const birthDate = useDateField(profile.birthDate, {
    validateValue: (date) => (date >= today ? t('extraLeave.birthInFuture') : undefined),
  });
  const disabledSince = useDateField(profile.disabledSince);
  const fields = { birthDate: birthDate.value, disabledSince: disabledSince.value };

  return (
    <AccountFormScreen
      title={t('extraLeave.title')}
      isDirty={hasEdits(birthDate, disabledSince)}
      applyChange={
        areValid(birthDate, disabledSince) ? (account) => updateProfile(account, fields) : null
      }
    >
      <Hint>{t('extraLeave.text')}</Hint>
      <Card>
        <DateInput label={t('extraLeave.birthDate')} field={birthDate} />
        <Hint>{t('extraLeave.birthDateHint')}</Hint>
      </Card>
      <Card>
        <DateInput label={t('extraLeave.disabledSince')} field={disabledSince} />
        <Hint>{t('extraLeave.disabledSinceHint')}</Hint>
      </Card>
    </AccountFormScreen>
  );
}
