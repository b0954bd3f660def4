import { saveEntries, updateLeaveYear } from '@/lib/account/account';
import { createEntry, type LeaveEntry } from '@/lib/account/leaveEntry';
import { createProfile, type Profile } from '@/lib/account/profile';
import type { DateRange } from '@/lib/calendar/dateRange';
import { addDays, type IsoDate } from '@/lib/calendar/dates';
import { getEasterSunday } from '@/lib/calendar/easter';
import { getNearestSupportedYear } from '@/lib/calendar/supportedYears';
import { MONDAY_TO_FRIDAY } from '@/lib/calendar/weekdays';
import { DEFAULT_PLANNER_CHOICES, type PlannerChoices } from '@/lib/planner/plannerChoices';
import { EMPTY_DATA, type AppData } from '@/lib/storage/appData';

export const SAMPLE_NAMES = [
  'officeWorker',
  'parent',
  'partTimer',
  'shopWorker',
  'leaver',
] as const;
export type SampleName = (typeof SAMPLE_NAMES)[number];

interface Sample {
  profile: Partial<Profile>;
  carriedOver?: number;
  entries?: (DateRange & Partial<LeaveEntry>)[];
  planner?: Partial<PlannerChoices>;
}

function defineSamples(year: number): Record<SampleName, Sample> {
  // Offsets from Easter Sunday fall on the same weekdays in every year.
  const easter = getEasterSunday(year);
  const createRange = (firstOffset: number, lastOffset: number): DateRange => ({
    from: addDays(easter, firstOffset),
    to: addDays(easter, lastOffset),
  });

  return {
    officeWorker: {
      profile: {
        state: 'DE-BY',
        localHolidays: ['assumption'],
        christmasEve: 0.5,
        newYearsEve: 0.5,
      },
      carriedOver: 3,
      entries: [
        { ...createRange(-6, -3), note: 'Südtirol' },
        createRange(40, 40),
        { ...createRange(127, 138), note: 'Ostsee' },
      ],
    },
    parent: {
      profile: { state: 'DE-HH' },
      carriedOver: 5,
      planner: { mode: 'year', schoolFilter: 'only' },
    },
    partTimer: {
      profile: {
        changes: [{ from: `${year}-07-01`, state: 'DE-NW', workdays: [1, 2, 3], contractDays: 18 }],
      },
      entries: [createRange(2, 12)],
    },
    shopWorker: { profile: { state: 'DE-MV', workdays: [2, 3, 4, 5, 6], contractDays: 26 } },
    leaver: {
      profile: { state: 'DE-BE', endDate: `${year}-09-30` },
      carriedOver: 4,
      entries: [createRange(64, 68)],
    },
  };
}

export function createSample(name: SampleName, today: IsoDate): AppData {
  const year = getNearestSupportedYear(today);
  const sample = defineSamples(year)[name];
  const profile = createProfile({
    id: name,
    firstYear: year,
    state: 'DE-NW',
    workdays: MONDAY_TO_FRIDAY,
    contractDays: 30,
    adConsent: 'denied',
    ...sample.profile,
  });
  const entries = (sample.entries ?? []).map((entry) =>
    createEntry({
      id: `${name}-${entry.from}`,
      status: entry.to < today ? 'taken' : 'planned',
      ...entry,
    }),
  );
  const account = updateLeaveYear({ profile, years: [], entries: [] }, year, {
    carriedOver: sample.carriedOver ?? null,
  });
  const planner = { ...DEFAULT_PLANNER_CHOICES, ...sample.planner };
  return {
    ...EMPTY_DATA,
    ...saveEntries(account, entries),
    preferences: { ...EMPTY_DATA.preferences, planner },
  };
}
