import type { PropsWithChildren, ReactNode } from 'react';

import { SchoolDataHint } from '@/components/calendar/SchoolDataHint';
import { RangeInputs } from '@/components/forms/RangeInputs';
import { SchoolStateSelect } from '@/components/profile/SchoolStateSelect';
import { Disclosure } from '@/components/ui/Disclosure';
import { ListGroup } from '@/components/ui/ListGroup';
import { Segmented } from '@/components/ui/Segmented';
import { SCHOOL_FILTERS } from '@/lib/planner/schoolFilter';
import { useAccount } from '@/providers/AccountProvider';
import { useLocale } from '@/providers/LanguageProvider';

import { BlockedPeriods } from './BlockedPeriods';
import type { PlannerForm } from './usePlannerForm';

/** The range, school holidays and blocked periods. `children` are the options of one mode. */
export function PlannerOptions({
  form,
  children,
}: PropsWithChildren<{ form: PlannerForm }>): ReactNode {
  const { t, formatRange } = useLocale();
  const { schoolState } = useAccount();
  const { choices, updateChoices, rangeFields, scope } = form;
  const usesSchoolFilter = choices.schoolFilter !== 'any';
  const summary = [
    scope && formatRange(scope),
    choices.schoolFilter !== 'any' &&
      t(`school.filterSummaries.${choices.schoolFilter}`, { state: t(`states.${schoolState}`) }),
    choices.blocked.length > 0 && t('planner.blockedCount', { count: choices.blocked.length }),
  ];

  return (
    <>
      <ListGroup>
        <Disclosure
          title={t('planner.options')}
          summary={summary.filter(Boolean).join(' · ')}
          hasError={!scope}
        >
          <RangeInputs fields={rangeFields} />
          {children}
          <Segmented
            label={t('school.title')}
            options={SCHOOL_FILTERS.map((value) => ({
              value,
              label: t(`school.filters.${value}`),
            }))}
            value={choices.schoolFilter}
            onChange={(schoolFilter) => updateChoices({ schoolFilter })}
          />
          {usesSchoolFilter && <SchoolStateSelect />}
          <BlockedPeriods
            blocked={choices.blocked}
            onChange={(blocked) => updateChoices({ blocked })}
          />
        </Disclosure>
      </ListGroup>
      {usesSchoolFilter && scope && <SchoolDataHint state={schoolState} lastDate={scope.to} />}
    </>
  );
}
