import { useState, type PropsWithChildren, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Screen } from '@/components/ui/Screen';
import { Segmented } from '@/components/ui/Segmented';
import { Text } from '@/components/ui/Text';
import { getLocale, type Locale } from '@/lib/i18n/i18n';
import { LANGUAGES, type Language } from '@/lib/i18n/languages';
import { useLocale } from '@/providers/LanguageProvider';
import { useServices } from '@/providers/ServicesProvider';
import { useToastActions } from '@/providers/ToastProvider';
import { useAction } from '@/providers/useAction';

interface Props extends PropsWithChildren {
  title: string;
  /** Null while there is nothing to send. */
  createText: ((locale: Locale) => string) | null;
  /** Defaults to German, the language of the employer. */
  initialLanguage?: Language;
}

/** Shows a text in the chosen language before it is shared. */
export function ShareTextScreen({
  title,
  createText,
  initialLanguage = 'de',
  children,
}: Props): ReactNode {
  const { t } = useLocale();
  const { files } = useServices();
  const { showToast } = useToastActions();
  const [language, setLanguage] = useState(initialLanguage);
  const text = createText?.(getLocale(language));

  const shareText = useAction(
    async () => {
      if (text && (await files.shareText(text)) === 'copied')
        showToast({ text: t('export.copied') });
    },
    { failure: 'share' },
  );

  return (
    <Screen
      title={title}
      footer={
        <Button label={t('export.shareText')} icon="share" isDisabled={!text} onPress={shareText} />
      }
    >
      {children}
      <Segmented
        label={t('export.textLanguage')}
        isGrid
        options={LANGUAGES.map((value) => ({ value, label: t(`languages.${value}`) }))}
        value={language}
        onChange={setLanguage}
      />
      {text ? (
        <Card>
          <Text selectable accessibilityLanguage={language} testID="shared-text">
            {text}
          </Text>
        </Card>
      ) : null}
    </Screen>
  );
}
