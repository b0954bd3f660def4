import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Disclosure } from '@/components/ui/Disclosure';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Segmented } from '@/components/ui/Segmented';
import { LANGUAGE_PREFERENCES } from '@/lib/i18n/languages';
import { useAccount } from '@/providers/AccountProvider';
import { usePreference } from '@/providers/DataProvider';
import { useLocale } from '@/providers/LanguageProvider';
import { usePremium } from '@/providers/PremiumProvider';
import { useToastActions } from '@/providers/ToastProvider';
import { useAction } from '@/providers/useAction';
import { useCommitPreferences } from '@/providers/useCommit';

export function AppRows(): ReactNode {
  const { t } = useLocale();
  const navigation = useNavigation();
  const { profile } = useAccount();
  const { isPremium, client } = usePremium();
  const { showToast } = useToastActions();
  const languagePreference = usePreference('language');
  const savePreferences = useAction(useCommitPreferences(), { allowsOverlap: true });

  const restorePurchase = useAction(async () => {
    if (!client) return showToast({ text: t('premium.notForSale') });
    showToast({ text: t('premium.askingStore'), isPersistent: true });
    showToast({ text: t(`premium.outcomes.${await client.restorePurchase()}`) });
  });

  return (
    <ListGroup>
      <ListRow
        icon="archive"
        title={t('backup.title')}
        subtitle={t('backup.summary')}
        onPress={() => navigation.navigate('Backup')}
      />
      <Disclosure
        icon="globe"
        title={t('settings.language')}
        summary={t(`languages.${languagePreference}`)}
      >
        <Segmented
          label={t('settings.language')}
          isLabelHidden
          options={LANGUAGE_PREFERENCES.map((value) => ({ value, label: t(`languages.${value}`) }))}
          value={languagePreference}
          onChange={(language) => savePreferences({ language })}
        />
      </Disclosure>
      <ListRow
        icon="star"
        title={t('premium.title')}
        subtitle={t(isPremium ? 'premium.active' : 'premium.oneTime')}
        onPress={() => navigation.navigate('Paywall', {})}
      />
      <ListRow
        icon="refresh-cw"
        title={t('premium.restore')}
        actionIcon={null}
        onPress={restorePurchase}
      />
      <ListRow
        icon="shield"
        title={t('consent.title')}
        subtitle={t(isPremium ? 'consent.premium' : `consent.states.${profile.adConsent}`)}
        onPress={() => navigation.navigate('AdChoices')}
      />
      <ListRow
        icon="info"
        title={t('legal.title')}
        subtitle={t('legal.summary')}
        onPress={() => navigation.navigate('Legal')}
      />
    </ListGroup>
  );
}
