import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Hint } from '@/components/ui/Hint';
import type { AdConsent } from '@/lib/account/profile';
import { useLocale } from '@/providers/LanguageProvider';
import { useAction } from '@/providers/useAction';
import { useCommit } from '@/providers/useCommit';

export function ConsentQuestion({ onAnswered }: { onAnswered?: () => void }): ReactNode {
  const { t } = useLocale();
  const commitChange = useCommit();
  const saveConsent = useAction(async (adConsent: AdConsent) => {
    await commitChange(({ profile }) => ({ profile: { ...profile, adConsent } }));
    onAnswered?.();
  });

  return (
    <>
      <EmptyState icon="shield" title={t('consent.question')} text={t('consent.text')}>
        {/* Both answers use the same variant, so that neither is favoured. */}
        <Button
          label={t('consent.allow')}
          variant="secondary"
          onPress={() => saveConsent('granted')}
        />
        <Button
          label={t('consent.deny')}
          variant="secondary"
          onPress={() => saveConsent('denied')}
        />
      </EmptyState>
      <Hint>{t('consent.footnote')}</Hint>
    </>
  );
}
