import type { ReactNode } from 'react';

import { Card } from '@/components/ui/Card';
import { Checkbox } from '@/components/ui/Checkbox';
import { Column } from '@/components/ui/Column';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { updateProfile } from '@/lib/account/account';
import type { Terms } from '@/lib/account/profile';
import { addTermsChange, removeTermsChange } from '@/lib/account/terms';
import { addDays, type IsoDate } from '@/lib/calendar/dates';
import { findChangeInForce } from '@/lib/calendar/workPattern';
import { describeStateAndContract, describeWorkdays } from '@/lib/i18n/describeTerms';
import { useAccount } from '@/providers/AccountProvider';
import { useLocale } from '@/providers/LanguageProvider';
import { useAction } from '@/providers/useAction';
import { useUndoableCommit } from '@/providers/useUndoableCommit';

export interface PeriodSelection {
  /** Any date of the selected period. */
  date: IsoDate;
  onSelectDate: (date: IsoDate) => void;
}

/** The periods between dated changes. */
export function TermsHistory({
  date,
  onSelectDate,
  isDisabled,
}: PeriodSelection & { isDisabled: boolean }): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const { profile } = useAccount();
  const commitWithUndo = useUndoableCommit();
  const selectedChange = findChangeInForce(profile.changes, date);
  const describeTerms = (terms: Terms): string =>
    `${describeWorkdays(locale, terms.workdays)} · ${describeStateAndContract(locale, terms)}`;

  const deleteChange = useAction(async ({ from, ...terms }: Terms & { from: IsoDate }) => {
    await commitWithUndo({
      text: t('terms.changeDeleted'),
      applyChange: (data) => updateProfile(data, removeTermsChange(data.profile, from)),
      revertChange: (data) => updateProfile(data, addTermsChange(data.profile, from, terms)),
    });
  });

  if (profile.changes.length === 0) return null;

  const initialPeriodEnd = addDays(profile.changes[0].from, -1);
  return (
    <Card>
      <Text variant="smallStrong">{t('terms.periods')}</Text>
      <Checkbox
        role="radio"
        label={t('terms.until', { date: initialPeriodEnd })}
        hint={describeTerms(profile)}
        isChecked={!selectedChange}
        isDisabled={isDisabled}
        onChange={() => onSelectDate(initialPeriodEnd)}
      />
      {profile.changes.map((change) => (
        <Row key={change.from}>
          <Column fills>
            <Checkbox
              role="radio"
              label={t('terms.from', { date: change.from })}
              hint={describeTerms(change)}
              isChecked={change === selectedChange}
              isDisabled={isDisabled}
              onChange={() => onSelectDate(change.from)}
            />
          </Column>
          <IconButton
            icon="trash-2"
            color="danger"
            isDisabled={isDisabled}
            label={t('terms.deleteChange', { date: change.from })}
            onPress={() => deleteChange(change)}
          />
        </Row>
      ))}
    </Card>
  );
}
