import { useState, type ReactNode } from 'react';

import type { ScreenProps } from '@/components/navigation/routes';
import { Hint } from '@/components/ui/Hint';
import { TextField } from '@/components/ui/TextField';
import { createCarryRequest } from '@/lib/exchange/requestTexts';
import { useLocale } from '@/providers/LanguageProvider';

import { ShareTextScreen } from './ShareTextScreen';

export function CarryRequestScreen({ route }: ScreenProps<'CarryRequest'>): ReactNode {
  const { t } = useLocale();
  const [reason, setReason] = useState('');
  return (
    <ShareTextScreen
      title={t('alerts.requestCarry')}
      createText={(locale) => createCarryRequest(locale, route.params, reason.trim())}
    >
      {route.params.isJoiner ? (
        <Hint>{t('export.joinerRequestHint')}</Hint>
      ) : (
        <TextField
          label={t('export.reason')}
          hint={t('export.carryRequestHint')}
          value={reason}
          onChangeText={setReason}
        />
      )}
    </ShareTextScreen>
  );
}
