import { useNavigation } from '@react-navigation/native';

import { getNearestSupportedYear } from '@/lib/calendar/supportedYears';
import { useToday } from '@/providers/TodayProvider';

/** Shows `year` on the overview. */
export function useOpenOverview(): (year: number) => void {
  const navigation = useNavigation();
  const currentYear = getNearestSupportedYear(useToday());
  return (year) => {
    // Without a parameter the screen follows the current year, also across New Year's midnight.
    const params = { year: year === currentYear ? undefined : year };
    navigation.navigate('Tabs', { screen: 'Overview', params }, { pop: true });
  };
}
