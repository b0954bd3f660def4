import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { findScopeProblem } from '@/lib/planner/scopeProblem';
import type { SearchScope } from '@/lib/planner/timeline';
import { useAccount } from '@/providers/AccountProvider';
import { useLocale } from '@/providers/LanguageProvider';

interface Props {
  scope: SearchScope;
  /** The reason to give if `scope` itself has bookable workdays. */
  fallbackText: string;
}

export function NoResults({ scope, fallbackText }: Props): ReactNode {
  const { t } = useLocale();
  const problem = findScopeProblem(useAccount().calendar, scope);
  return (
    <Banner
      title={t('planner.noResults')}
      text={problem ? t(`planner.scopeProblems.${problem}`) : fallbackText}
      isAnnounced
    />
  );
}
