import { useNavigation } from '@react-navigation/native';

import { getYear, type IsoDate } from '@/lib/calendar/dates';
import { useToday } from '@/providers/TodayProvider';

/** Returns to the overview, showing the year of `date`. */
export function useOpenOverview(): (date: IsoDate) => void {
  const navigation = useNavigation();
  const currentYear = getYear(useToday());
  return (date) => {
    const year = getYear(date) === currentYear ? undefined : getYear(date);
    navigation.navigate('Tabs', { screen: 'Overview', params: { year } }, { pop: true });
  };
}
