import { calculateEntitlement } from '@/lib/law/entitlement';
import { convertDays } from '@/lib/law/partTime';
import { calculatePayout, calculateVacationPay } from '@/lib/law/pay';
import { calculateProRata } from '@/lib/law/proRata';
import { getWaitingPeriodEnd } from '@/lib/law/waitingPeriod';
import table from '@/test/cases/law.json';

const RULES = {
  waitingPeriodEnd: ({ startDate }) => ({ value: getWaitingPeriodEnd(startDate) }),
  entitlement: calculateEntitlement,
  proRata: calculateProRata,
  convertDays,
  vacationPay: calculateVacationPay,
  payout: calculatePayout,
};

test.each(table.cases)('$rule of $input is $expected', ({ rule, input, expected }) => {
  expect(RULES[rule](input).value).toBe(expected);
});
