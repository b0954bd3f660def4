import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { CalculationHero } from '@/components/law/CalculationHero';
import { Explanation } from '@/components/law/Explanation';
import type { ScreenProps } from '@/components/navigation/routes';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { ValueRow } from '@/components/ui/ValueRow';
import { getLocalDate } from '@/lib/calendar/dates';
import { describeInputs } from '@/lib/i18n/describeCalculation';
import { useLocale } from '@/providers/LanguageProvider';
import { useAction } from '@/providers/useAction';
import { useRecordList } from '@/providers/useRecordList';

export function SavedResultScreen({ route }: ScreenProps<'SavedResult'>): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const navigation = useNavigation();
  const { items, deleteItem } = useRecordList('results');
  const result = items.find(({ id }) => id === route.params.id);
  const deleteResult = useAction(async () => {
    if (result) await deleteItem(result, t('results.deleted'));
    navigation.goBack();
  });
  if (!result) return null;

  return (
    <Screen
      title={t(`calculators.${result.kind}.title`)}
      actions={
        <>
          <IconButton
            icon="share"
            label={t('calculators.share')}
            onPress={() => navigation.navigate('CalculationText', { calculation: result })}
          />
          <IconButton
            icon="trash-2"
            color="danger"
            label={t('common.delete')}
            onPress={deleteResult}
          />
        </>
      }
    >
      <CalculationHero
        label={t(`calculators.${result.kind}.result`, { year: result.inputs.year })}
        calculation={result}
        detail={t('results.savedOn', { date: getLocalDate(new Date(result.createdAt)) })}
      />
      <Card>
        {describeInputs(locale, result.inputs).map((input) => (
          <ValueRow key={input.label} {...input} />
        ))}
      </Card>
      <Explanation derivation={result} />
    </Screen>
  );
}
