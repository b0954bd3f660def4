import type { ReactNode } from 'react';

import type { IconName } from '@/components/ui/Icon';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { FREE_BUDGET_LIMIT, PREMIUM_BUDGET_LIMIT } from '@/lib/premium/gates';
import { useLocale } from '@/providers/LanguageProvider';

const FEATURES = [
  { name: 'budget', icon: 'compass' },
  { name: 'scenarios', icon: 'layers' },
  { name: 'pay', icon: 'credit-card' },
  { name: 'noAds', icon: 'eye-off' },
] as const satisfies { name: string; icon: IconName }[];

const LIMITS = { free: FREE_BUDGET_LIMIT, premium: PREMIUM_BUDGET_LIMIT };

export function PremiumFeatures(): ReactNode {
  const { t } = useLocale();
  return (
    <ListGroup>
      {FEATURES.map(({ name, icon }) => (
        <ListRow
          key={name}
          icon={icon}
          title={t(`premium.features.${name}.title`, LIMITS)}
          subtitle={t(`premium.features.${name}.text`, LIMITS)}
        />
      ))}
    </ListGroup>
  );
}
