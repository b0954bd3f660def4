import type { Billing } from '@/lib/premium/billing';
import type { DeviceServices } from '@/lib/services';

import type { AdSlot } from './AdSlot';
import { createRequiredContext } from './createRequiredContext';

export interface Services extends DeviceServices {
  /** Without it, the paywall states that this build sells nothing. */
  billing?: Billing;
  /** Without it, no ad is shown. */
  adSlot?: AdSlot;
}

export const [ServicesProvider, useServices] = createRequiredContext<Services>('ServicesProvider');
