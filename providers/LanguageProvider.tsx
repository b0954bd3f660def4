import { useEffect, useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { FORMATTERS } from '@/lib/i18n/formatter';
import { i18n, type Locale } from '@/lib/i18n/i18n';
import { resolveLanguage } from '@/lib/i18n/languages';

import { createRequiredContext } from './createRequiredContext';
import { usePreference } from './DataProvider';
import { useServices } from './ServicesProvider';

const [LocaleContext, useLocale] = createRequiredContext<Locale>('LanguageProvider');
export { useLocale };

export function LanguageProvider({ children }: PropsWithChildren): ReactNode {
  const { getLanguageCode } = useServices();
  const language = resolveLanguage(usePreference('language'), getLanguageCode());
  const { t } = useTranslation('translation', { i18n, lng: language, useSuspense: false });
  const locale = useMemo((): Locale => ({ ...FORMATTERS[language], language, t }), [language, t]);

  useEffect(() => {
    if (Platform.OS === 'web') document.documentElement.lang = language;
  }, [language]);

  return <LocaleContext value={locale}>{children}</LocaleContext>;
}
