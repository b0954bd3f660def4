import type { ReactNode } from 'react';

import { RangeInputs } from '@/components/forms/RangeInputs';
import { RemovableRow } from '@/components/forms/RemovableRow';
import { Checkbox } from '@/components/ui/Checkbox';
import { Column } from '@/components/ui/Column';
import { Disclosure } from '@/components/ui/Disclosure';
import { Hint } from '@/components/ui/Hint';
import { LinkButton } from '@/components/ui/LinkButton';
import { ListGroup } from '@/components/ui/ListGroup';
import type { DateRange } from '@/lib/calendar/dateRange';
import { useLocale } from '@/providers/LanguageProvider';

import type { EntryForm } from './useEntryForm';

function HalfDayInputs({ form }: { form: EntryForm }): ReactNode {
  const { t } = useLocale();
  const { halfFirst, halfLast, updateChoices, entry } = form;
  if (entry && entry.from === entry.to) {
    return (
      <Checkbox
        label={t('entry.halfOnly')}
        isChecked={halfFirst || halfLast}
        onChange={(isHalf) => updateChoices({ halfFirst: isHalf, halfLast: false })}
      />
    );
  }
  return (
    <Column gap="none">
      <Checkbox
        label={t('entry.halfFirst')}
        isChecked={halfFirst}
        onChange={(isHalf) => updateChoices({ halfFirst: isHalf })}
      />
      <Checkbox
        label={t('entry.halfLast')}
        isChecked={halfLast}
        onChange={(isHalf) => updateChoices({ halfLast: isHalf })}
      />
    </Column>
  );
}

function IllnessInputs({ form }: { form: EntryForm }): ReactNode {
  const { t, formatRange } = useLocale();
  const { sick, illness, updateChoices } = form;

  function startAnotherPeriod(finished: DateRange): void {
    updateChoices({ sick: [...sick, finished] });
    illness.setRange(null);
  }

  return (
    <Column>
      <Hint>{t('entry.illnessHint')}</Hint>
      {sick.map((range, index) => (
        <RemovableRow
          key={index}
          title={formatRange(range)}
          onRemove={() => updateChoices({ sick: sick.filter((other) => other !== range) })}
        />
      ))}
      <RangeInputs fields={illness} fromLabel={t('entry.illFrom')} toLabel={t('entry.illTo')} />
      {illness.range && (
        <LinkButton
          label={t('entry.anotherIllness')}
          onPress={() => illness.range && startAnotherPeriod(illness.range)}
        />
      )}
    </Column>
  );
}

export function EntryOptions({ form }: { form: EntryForm }): ReactNode {
  const { t } = useLocale();
  return (
    <ListGroup>
      <Disclosure
        title={t('entry.halfDays')}
        icon="clock"
        isInitiallyOpen={form.halfFirst || form.halfLast}
      >
        <HalfDayInputs form={form} />
      </Disclosure>
      <Disclosure
        title={t('entry.illness')}
        icon="thermometer"
        isInitiallyOpen={form.sick.length > 0}
        hasError={!form.isIllnessValid}
      >
        <IllnessInputs form={form} />
      </Disclosure>
    </ListGroup>
  );
}
