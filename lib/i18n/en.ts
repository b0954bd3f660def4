import { account } from './en/account';
import { calculators } from './en/calculators';
import { calendar } from './en/calendar';
import { common } from './en/common';
import { entry } from './en/entry';
import { exchange } from './en/exchange';
import { law } from './en/law';
import { legal } from './en/legal';
import { planner } from './en/planner';
import { premium } from './en/premium';
import { profile } from './en/profile';

export const en = {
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
