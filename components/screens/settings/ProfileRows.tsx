import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { SchoolStateSelect } from '@/components/profile/SchoolStateSelect';
import { Disclosure } from '@/components/ui/Disclosure';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { useAccount } from '@/providers/AccountProvider';
import { useLocale } from '@/providers/LanguageProvider';

export function ProfileRows(): ReactNode {
  const { t } = useLocale();
  const navigation = useNavigation();
  const { profile, schoolState, today } = useAccount();
  const upcomingChange = profile.changes.find(({ from }) => from > today);

  return (
    <ListGroup>
      <ListRow
        icon="user"
        title={t('terms.title')}
        subtitle={
          upcomingChange
            ? t('terms.upcomingChange', { date: upcomingChange.from })
            : t('terms.summary')
        }
        onPress={() => navigation.navigate('Terms')}
      />
      <ListRow
        icon="briefcase"
        title={t('employment.title')}
        subtitle={t('employment.summary')}
        onPress={() => navigation.navigate('Employment')}
      />
      <ListRow
        icon="coffee"
        title={t('daysOff.title')}
        subtitle={t('daysOff.summary')}
        onPress={() => navigation.navigate('DaysOff')}
      />
      <ListRow
        icon="plus-circle"
        title={t('extraLeave.title')}
        subtitle={t('extraLeave.summary')}
        onPress={() => navigation.navigate('ExtraLeave')}
      />
      <Disclosure icon="book-open" title={t('school.title')} summary={t(`states.${schoolState}`)}>
        <SchoolStateSelect />
      </Disclosure>
    </ListGroup>
  );
}
