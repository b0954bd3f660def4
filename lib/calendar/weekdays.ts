/** Weekday numbers (Sunday is 0) in display order. */
export const WEEKDAYS_FROM_MONDAY = [1, 2, 3, 4, 5, 6, 0];

export const MONDAY_TO_FRIDAY = [1, 2, 3, 4, 5];

/** The longest run of non-working days in a repeating week: 2 for Monday to Friday. */
export function getWeekendLength(workdays: readonly number[]): number {
  const sorted = [...workdays].sort((a, b) => a - b);
  const gaps = sorted.map((weekday, index) => (sorted[index + 1] ?? sorted[0] + 7) - weekday - 1);
  return Math.max(...gaps);
}
