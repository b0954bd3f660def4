import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { StateSelect } from '@/components/profile/StateSelect';
import { EmptyState } from '@/components/ui/EmptyState';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Segmented } from '@/components/ui/Segmented';
import { Select } from '@/components/ui/Select';
import { getYear } from '@/lib/calendar/dates';
import type { StateCode } from '@/lib/calendar/states';
import { isSupportedYear, SUPPORTED_YEARS } from '@/lib/calendar/supportedYears';
import { useAccount } from '@/providers/AccountProvider';
import { useLocale } from '@/providers/LanguageProvider';

import { NextHolidayHero } from './NextHolidayHero';
import { PublicHolidayList } from './PublicHolidayList';
import { SchoolHolidayList } from './SchoolHolidayList';

const LISTS = ['public', 'school'] as const;
type ListName = (typeof LISTS)[number];

const FIRST_YEAR = Math.min(...SUPPORTED_YEARS);
const LAST_YEAR = Math.max(...SUPPORTED_YEARS);

/** Fits "Mecklenburg-Vorpommern" at the default text size. */
const STATE_SELECT_WIDTH = 240;
const YEAR_SELECT_WIDTH = 100;

export function HolidaysScreen(): ReactNode {
  const { t } = useLocale();
  const { fontScale } = useWindowDimensions();
  const { terms, schoolState, today } = useAccount();
  const [list, setList] = useState<ListName>('public');
  const [pickedState, setPickedState] = useState<StateCode | null>(null);
  const [pickedYear, setPickedYear] = useState<number | null>(null);
  const state = pickedState ?? (list === 'school' ? schoolState : terms.state);
  const year = pickedYear ?? getYear(today);
  const years = [...new Set([FIRST_YEAR - 1, ...SUPPORTED_YEARS, LAST_YEAR + 1, year])].sort();
  const HolidayList = list === 'school' ? SchoolHolidayList : PublicHolidayList;

  return (
    <Screen title={t('tabs.Holidays')} isRoot>
      <NextHolidayHero state={pickedState ?? terms.state} />
      <Row gap="md" wraps>
        <View style={[styles.stateSlot, { flexBasis: STATE_SELECT_WIDTH * fontScale }]}>
          <StateSelect
            label={t(list === 'school' ? 'school.state' : 'profile.state')}
            value={state}
            onChange={setPickedState}
          />
        </View>
        <View style={[styles.yearSlot, { flexBasis: YEAR_SELECT_WIDTH * fontScale }]}>
          <Select
            label={t('inputs.year')}
            options={years.map((value) => ({ value, label: String(value) }))}
            value={year}
            onChange={setPickedYear}
          />
        </View>
      </Row>
      <Segmented
        label={t('tabs.Holidays')}
        isLabelHidden
        isGrid
        options={LISTS.map((value) => ({ value, label: t(`holidays.lists.${value}`) }))}
        value={list}
        onChange={setList}
      />
      {isSupportedYear(year) ? (
        <HolidayList state={state} year={year} />
      ) : (
        <EmptyState
          icon="calendar"
          title={t('input.unsupportedYear')}
          text={t('holidays.supportedYears', { first: FIRST_YEAR, last: LAST_YEAR })}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  stateSlot: { flexGrow: 4, flexShrink: 1 },
  yearSlot: { flexGrow: 1 },
});
