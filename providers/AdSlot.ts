import type { ReactNode } from 'react';

import type { AdConsent } from '@/lib/account/profile';

/** An ad network's banner. It receives the consent and no other data. */
export interface AdSlot {
  show(consent: AdConsent): ReactNode;
}
