import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { ListScreen } from '@/components/ui/ListScreen';
import { Text } from '@/components/ui/Text';
import { getLocalDate } from '@/lib/calendar/dates';
import { describeOutput } from '@/lib/i18n/describeCalculation';
import { useRecord } from '@/providers/DataProvider';
import { useLocale } from '@/providers/LanguageProvider';

export function SavedResultsScreen(): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const navigation = useNavigation();
  const results = useRecord('results');

  return (
    <ListScreen
      title={t('results.title')}
      items={results}
      getKey={({ id }) => id}
      renderItem={(result) => (
        <ListRow
          title={t(`calculators.${result.kind}.title`)}
          subtitle={locale.formatDate(getLocalDate(new Date(result.createdAt)))}
          trailing={
            <Text variant="bodyStrong" color="primary">
              {describeOutput(locale, result)}
            </Text>
          }
          onPress={() => navigation.navigate('SavedResult', { id: result.id })}
        />
      )}
    >
      {results.length === 0 && (
        <EmptyState icon="bookmark" title={t('results.emptyTitle')} text={t('results.emptyText')}>
          <Button label={t('results.openCalculators')} onPress={navigation.goBack} />
        </EmptyState>
      )}
    </ListScreen>
  );
}
