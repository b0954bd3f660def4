import type { ReactNode } from 'react';

import type { ScreenProps } from '@/components/navigation/routes';
import { createCalculationText } from '@/lib/exchange/calculationText';
import { useLocale } from '@/providers/LanguageProvider';

import { ShareTextScreen } from './ShareTextScreen';

export function CalculationTextScreen({ route }: ScreenProps<'CalculationText'>): ReactNode {
  const { t, language } = useLocale();
  return (
    <ShareTextScreen
      title={t('calculators.share')}
      initialLanguage={language}
      createText={(locale) => createCalculationText(locale, route.params.calculation)}
    />
  );
}
