import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { FEDERAL_LEAVE_ACT_URL } from '@/lib/law/citations';
import { useLocale } from '@/providers/LanguageProvider';
import { useServices } from '@/providers/ServicesProvider';
import { useAction } from '@/providers/useAction';

const SECTIONS = [
  { title: 'legal.summary', paragraphs: ['legal.advice', 'legal.notCovered'] },
  {
    title: 'legal.agreementsTitle',
    paragraphs: ['law.collectiveAgreement', 'law.collectiveDeviations'],
  },
  { title: 'legal.storageTitle', paragraphs: ['legal.storage'] },
  { title: 'legal.adsTitle', paragraphs: ['legal.ads'] },
  { title: 'legal.sourcesTitle', paragraphs: ['legal.sources', 'school.credit'] },
  { title: 'legal.licencesTitle', paragraphs: ['legal.licences'] },
] as const;

export function LegalScreen(): ReactNode {
  const { t } = useLocale();
  const openUrl = useAction(useServices().openUrl, { failure: 'link' });
  return (
    <Screen title={t('legal.title')}>
      {SECTIONS.map(({ title, paragraphs }) => (
        <Card key={title}>
          <Text variant="bodyStrong" role="heading" aria-level={2}>
            {t(title)}
          </Text>
          {paragraphs.map((paragraph) => (
            <Text key={paragraph} variant="small">
              {t(paragraph)}
            </Text>
          ))}
        </Card>
      ))}
      <Button
        label={t('legal.openAct')}
        icon="external-link"
        variant="secondary"
        onPress={() => openUrl(FEDERAL_LEAVE_ACT_URL)}
      />
    </Screen>
  );
}
