import type { ReactNode } from 'react';

import { Banner, type BannerTone } from '@/components/ui/Banner';
import { describeNotice } from '@/lib/i18n/describeCalculation';
import type { Notice } from '@/lib/law/derivation';
import { useLocale } from '@/providers/LanguageProvider';

const TONES: Partial<Record<Notice['id'], BannerTone>> = {
  contractBelowMinimum: 'warning',
  sevenDayWeek: 'warning',
  earlierStart: 'warning',
  laterEnd: 'warning',
};

export function NoticeList({ notices }: { notices: readonly Notice[] }): ReactNode {
  const locale = useLocale();
  return notices.map((notice, index) => (
    <Banner key={index} tone={TONES[notice.id]} text={describeNotice(locale, notice)} />
  ));
}
