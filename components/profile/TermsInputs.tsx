import type { ReactNode } from 'react';

import { toggleItem } from '@/components/forms/toggleItem';
import { Checkbox } from '@/components/ui/Checkbox';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { listLocalHolidayNames } from '@/lib/calendar/holidays';
import { useLocale } from '@/providers/LanguageProvider';

import { ContractDaysInput } from './ContractDaysInput';
import { StateSelect } from './StateSelect';
import type { TermsFields } from './useTermsFields';
import { WorkdaysInput } from './WorkdaysInput';

export function TermsInputs({ fields }: { fields: TermsFields }): ReactNode {
  const { t } = useLocale();
  const { state, workdays, localHolidays, updateChoices } = fields;
  const localHolidayNames = state ? listLocalHolidayNames(state) : [];

  return (
    <>
      <StateSelect
        label={t('profile.state')}
        hint={t('profile.stateHint')}
        value={state}
        onChange={(next) => updateChoices({ state: next })}
      />
      {localHolidayNames.length > 0 && (
        <FieldFrame label={t('profile.localHolidays')}>
          {localHolidayNames.map((name) => (
            <Checkbox
              key={name}
              label={t(`occasions.${name}`)}
              hint={t(`profile.localAreas.${name}`)}
              isChecked={localHolidays.includes(name)}
              onChange={() => updateChoices({ localHolidays: toggleItem(localHolidays, name) })}
            />
          ))}
        </FieldFrame>
      )}
      <WorkdaysInput workdays={workdays} onChange={(next) => updateChoices({ workdays: next })} />
      <ContractDaysInput field={fields.contractDays} daysPerWeek={workdays.length} />
    </>
  );
}
