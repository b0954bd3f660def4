import { StackActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { AccountFormScreen } from '@/components/account/AccountFormScreen';
import { DateInput } from '@/components/forms/FieldInput';
import { useDateField } from '@/components/forms/typedFields';
import { areValid, hasEdits } from '@/components/forms/useField';
import { TwelfthsClauseInput } from '@/components/profile/TwelfthsClauseInput';
import { Banner } from '@/components/ui/Banner';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { updateProfile } from '@/lib/account/account';
import { listProRataInputs } from '@/lib/account/proRataInput';
import { getWaitingPeriodEnd } from '@/lib/law/waitingPeriod';
import { useAccount } from '@/providers/AccountProvider';
import { useLocale } from '@/providers/LanguageProvider';

export function EmploymentScreen(): ReactNode {
  const { t } = useLocale();
  const navigation = useNavigation();
  const { profile, today } = useAccount();
  const startDate = useDateField(profile.startDate);
  const endDate = useDateField(profile.endDate, { startDate: startDate.value });
  const [twelfthsClause, setTwelfthsClause] = useState(profile.twelfthsClause);
  const employment = { startDate: startDate.value, endDate: endDate.value, twelfthsClause };
  const waitingPeriodEnd = startDate.value && getWaitingPeriodEnd(startDate.value);

  return (
    <AccountFormScreen
      title={t('employment.title')}
      isDirty={hasEdits(startDate, endDate) || twelfthsClause !== profile.twelfthsClause}
      applyChange={
        areValid(startDate, endDate) ? (account) => updateProfile(account, employment) : null
      }
      after={
        <ListGroup>
          <ListRow
            icon="repeat"
            title={t('employment.newJob')}
            subtitle={t('employment.newJobSummary')}
            onPress={() => navigation.dispatch(StackActions.replace('NewJob'))}
          />
        </ListGroup>
      }
    >
      <DateInput label={t('inputs.startDate')} hint={t('employment.startHint')} field={startDate} />
      <DateInput label={t('inputs.endDate')} hint={t('employment.endHint')} field={endDate} />
      <TwelfthsClauseInput
        inputs={listProRataInputs({ ...profile, ...employment })}
        isChecked={twelfthsClause}
        onChange={setTwelfthsClause}
      />
      {waitingPeriodEnd !== null && waitingPeriodEnd >= today && (
        <Banner
          title={t('alerts.waitingTitle', { lastDate: waitingPeriodEnd })}
          text={t('alerts.waitingText')}
        />
      )}
    </AccountFormScreen>
  );
}
