import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { RemovableRow } from '@/components/forms/RemovableRow';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Heading } from '@/components/ui/Heading';
import { Hint } from '@/components/ui/Hint';
import { Screen } from '@/components/ui/Screen';
import { Segmented } from '@/components/ui/Segmented';
import { updateProfile } from '@/lib/account/account';
import { addOwnDaysOff, removeOwnDaysOff } from '@/lib/account/ownDaysOff';
import type { OwnDayOff, Profile } from '@/lib/account/profile';
import { useAccount } from '@/providers/AccountProvider';
import { useLocale } from '@/providers/LanguageProvider';
import { useAction } from '@/providers/useAction';
import { useCommit } from '@/providers/useCommit';
import { useUndoableCommit } from '@/providers/useUndoableCommit';

const EVES = ['christmasEve', 'newYearsEve'] as const;

export function DaysOffScreen(): ReactNode {
  const { t, formatFullDate } = useLocale();
  const navigation = useNavigation();
  const { profile } = useAccount();
  const commitChange = useCommit();
  const commitWithUndo = useUndoableCommit();
  const costOptions = [
    { value: 1, label: t('daysOff.fullDay') },
    { value: 0.5, label: t('daysOff.halfDay') },
    { value: 0, label: t('daysOff.free') },
  ];

  const saveProfile = useAction(
    (fields: Partial<Profile>) => commitChange((data) => updateProfile(data, fields)),
    { allowsOverlap: true },
  );
  const removeDayOff = useAction(({ date, name }: OwnDayOff) =>
    commitWithUndo({
      text: t('daysOff.removed'),
      applyChange: (data) => updateProfile(data, removeOwnDaysOff(data.profile, [date])),
      revertChange: (data) => updateProfile(data, addOwnDaysOff(data.profile, [date], name)),
    }),
  );

  return (
    <Screen title={t('daysOff.title')}>
      <Hint>{t('daysOff.evesText')}</Hint>
      {EVES.map((eve) => (
        <Segmented
          key={eve}
          label={t(`daysOff.${eve}`)}
          options={costOptions}
          value={profile[eve]}
          onChange={(cost) => saveProfile({ [eve]: cost })}
        />
      ))}
      <Heading>{t('daysOff.own')}</Heading>
      <Card>
        <Hint>{t('daysOff.ownText')}</Hint>
        {profile.ownDaysOff.map((dayOff) => (
          <RemovableRow
            key={dayOff.date}
            title={formatFullDate(dayOff.date)}
            subtitle={dayOff.name}
            onRemove={() => removeDayOff(dayOff)}
          />
        ))}
        <Button
          label={t('daysOff.add')}
          icon="plus"
          variant="secondary"
          onPress={() => navigation.navigate('OwnDayOff')}
        />
      </Card>
    </Screen>
  );
}
