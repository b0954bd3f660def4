import { createNotice, type Notice } from './derivation';
import { calculateProRata, type ProRataInput } from './proRata';
import { addDays, addMonths, countDaysBetween, getYear } from '../calendar/dates';

// Both directions lengthen the employment; a shorter one is never suggested.
const EXTENSIONS = [
  { noticeId: 'earlierStart', field: 'startDate', direction: -1 },
  { noticeId: 'laterEnd', field: 'endDate', direction: 1 },
] as const;

/** For each end of the employment, the nearest date within one month that maximises the leave. */
export function findBetterDates(input: ProRataInput): Notice[] {
  const days = calculateProRata(input).value;
  return EXTENSIONS.flatMap(({ noticeId, field, direction }) => {
    const date = input[field];
    if (!date || getYear(date) !== input.year) return [];

    let best = { betterDate: date, betterDays: days };
    const maxOffset = Math.abs(countDaysBetween(date, addMonths(date, direction)));
    for (let offset = 1; offset <= maxOffset; offset++) {
      const betterDate = addDays(date, offset * direction);
      const betterDays = calculateProRata({ ...input, [field]: betterDate }).value;
      if (betterDays > best.betterDays) best = { betterDate, betterDays };
    }
    return best.betterDays > days
      ? [createNotice(noticeId, 'burlg5_1', { date, days, ...best })]
      : [];
  });
}

export function isTwelfthsClauseRelevant(input: ProRataInput): boolean {
  const calculateDays = (twelfthsClause: boolean): number =>
    calculateProRata({ ...input, twelfthsClause }).value;
  return calculateDays(true) !== calculateDays(false);
}
