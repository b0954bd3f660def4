import type { ReactNode } from 'react';

import type { ScreenProps } from '@/components/navigation/routes';
import { Hint } from '@/components/ui/Hint';
import { createCarryRequest } from '@/lib/exchange/requestTexts';
import { useLocale } from '@/providers/LanguageProvider';

import { ShareTextScreen } from './ShareTextScreen';

export function CarryRequestScreen({ route }: ScreenProps<'CarryRequest'>): ReactNode {
  const { t } = useLocale();
  return (
    <ShareTextScreen
      title={t('alerts.requestCarry')}
      createText={(locale) => createCarryRequest(locale, route.params)}
    >
      <Hint>
        {t(route.params.isJoiner ? 'export.joinerRequestHint' : 'export.carryRequestHint')}
      </Hint>
    </ShareTextScreen>
  );
}
