import { updateLeaveYear, type Account } from './account';
import { listCharges } from './charges';
import type { LeaveEntry } from './leaveEntry';
import { getLeaveYear } from './leaveYear';
import { getProRataInput } from './proRataInput';
import { listYears } from '../calendar/dateRange';
import { createWorkCalendar } from '../calendar/workCalendar';
import { calculateProRata } from '../law/proRata';
import { sumDays } from '../law/rounding';

/** For an `entry` that is already counted in `usedBefore`: avoids charging it twice. */
export function deductFromUndatedDays(account: Account, entry: LeaveEntry): Account {
  const calendar = createWorkCalendar(account.profile);
  let result = account;
  for (const year of listYears(entry)) {
    const [charge] = listCharges(calendar, [entry], year);
    if (charge.days === 0) continue;

    const [firstPeriod] = calculateProRata(getProRataInput(account.profile, year)).periods;
    const datesAfterChange = charge.chargedDates.filter(({ date }) => date > firstPeriod.to);
    const daysAfterChange = sumDays(datesAfterChange.map(({ days }) => days));
    const { usedBefore, usedAfterChange } = getLeaveYear(account.years, year);
    result = updateLeaveYear(result, year, {
      usedBefore: Math.max(0, usedBefore - charge.days),
      usedAfterChange: Math.max(0, usedAfterChange - daysAfterChange),
    });
  }
  return result;
}
