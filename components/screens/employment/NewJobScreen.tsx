import { useState, type ReactNode } from 'react';

import { AccountFormScreen } from '@/components/account/AccountFormScreen';
import { DateInput } from '@/components/forms/FieldInput';
import { useDateField } from '@/components/forms/typedFields';
import { hasEdits } from '@/components/forms/useField';
import { TermsInputs } from '@/components/profile/TermsInputs';
import { TwelfthsClauseInput } from '@/components/profile/TwelfthsClauseInput';
import { useTermsFields } from '@/components/profile/useTermsFields';
import { Banner } from '@/components/ui/Banner';
import { Hint } from '@/components/ui/Hint';
import { startNewJob } from '@/lib/account/newJob';
import { listProRataInputs } from '@/lib/account/proRataInput';
import { useAccount } from '@/providers/AccountProvider';
import { useLocale } from '@/providers/LanguageProvider';

export function NewJobScreen(): ReactNode {
  const { t } = useLocale();
  const { account, terms, today } = useAccount();
  const startDate = useDateField(null, { isRequired: true });
  const fields = useTermsFields(terms);
  const [twelfthsClause, setTwelfthsClause] = useState(false);
  const job =
    fields.terms && startDate.value !== null
      ? {
          ...fields.terms,
          startDate: startDate.value,
          twelfthsClause,
        }
      : null;

  return (
    <AccountFormScreen
      title={t('employment.newJob')}
      isDirty={hasEdits(startDate, fields)}
      applyChange={job && ((data) => startNewJob(data, job))}
      after={<Hint>{t('notices.earlierEmployer')}</Hint>}
    >
      <Banner text={t('employment.newJobText')} />
      <DateInput label={t('inputs.startDate')} field={startDate} />
      {job && job.startDate > today && (
        <Banner tone="warning" text={t('employment.newJobInFuture')} />
      )}
      <TermsInputs fields={fields} />
      {job && (
        <TwelfthsClauseInput
          inputs={listProRataInputs(startNewJob(account, job).profile)}
          isChecked={twelfthsClause}
          onChange={setTwelfthsClause}
        />
      )}
    </AccountFormScreen>
  );
}
