import type { Run } from '@/lib/calendar/runs';

/** Pixel sizes of a day cell. `band` is the outlined run of days off, centred in `row`. */
export const DAY_METRICS = {
  grid: { row: 48, band: 38, shape: 30, ring: 2 },
  ribbon: { row: 48, band: 38, shape: 26, ring: 2 },
  miniature: { row: 26, band: 20, shape: 17, ring: 1 },
} as const;

export type DaySize = keyof typeof DAY_METRICS;

/** Seven cells must fit in a row, so numerals grow only slightly with the system text size. */
export const MAX_NUMERAL_SCALE = 1.2;

export function getColumnPosition(
  { start, end }: Run,
  columnCount: number,
): Record<'left' | 'width', `${number}%`> {
  return {
    left: `${(start / columnCount) * 100}%`,
    width: `${((end - start) / columnCount) * 100}%`,
  };
}
