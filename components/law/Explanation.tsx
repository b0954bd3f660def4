import type { ReactNode } from 'react';

import { Column } from '@/components/ui/Column';
import { Heading } from '@/components/ui/Heading';
import { Hint } from '@/components/ui/Hint';
import type { Derivation } from '@/lib/law/derivation';
import { useLocale } from '@/providers/LanguageProvider';

import { NoticeList } from './NoticeList';
import { StepList } from './StepList';

interface Props {
  title?: string;
  derivation: Pick<Derivation, 'steps' | 'notices'>;
}

export function Explanation({ title, derivation }: Props): ReactNode {
  const { t } = useLocale();
  return (
    <Column>
      <NoticeList notices={derivation.notices} />
      <Heading>{title ?? t('law.howCalculated')}</Heading>
      <StepList steps={derivation.steps} />
      <Hint>{t('law.abbreviations')}</Hint>
      <Hint>{t('law.collectiveAgreement')}</Hint>
      <Hint>{t('law.collectiveDeviations')}</Hint>
      <Hint>{t('law.notAdvice')}</Hint>
    </Column>
  );
}
