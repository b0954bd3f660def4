import { account } from './de/account';
import { calculators } from './de/calculators';
import { calendar } from './de/calendar';
import { common } from './de/common';
import { entry } from './de/entry';
import { exchange } from './de/exchange';
import { law } from './de/law';
import { legal } from './de/legal';
import { planner } from './de/planner';
import { premium } from './de/premium';
import { profile } from './de/profile';
import type { en } from './en';

// The annotation makes a missing translation a compile error.
export const de: typeof en = {
  ...account,
  ...calculators,
  ...calendar,
  ...common,
  ...entry,
  ...exchange,
  ...law,
  ...legal,
  ...planner,
  ...premium,
  ...profile,
};
