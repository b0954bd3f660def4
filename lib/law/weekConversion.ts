/** The number of leave days that gives the same weeks off in another working week. */
export function convertToWeek(
  days: number,
  oldDaysPerWeek: number,
  newDaysPerWeek: number,
): number {
  return (days * newDaysPerWeek) / oldDaysPerWeek;
}
