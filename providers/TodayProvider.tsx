import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';

import { getLocalDate, getMillisecondsUntilMidnight, type IsoDate } from '@/lib/calendar/dates';

import { createRequiredContext } from './createRequiredContext';
import { useServices } from './ServicesProvider';
import { subscribeToForeground } from './subscribeToForeground';

const [TodayContext, useToday] = createRequiredContext<IsoDate>('TodayProvider');
export { useToday };

/** Provides the device's date, refreshed at midnight and on returning to the app. */
export function TodayProvider({ children }: PropsWithChildren): ReactNode {
  const { getNow } = useServices();
  const [now, setNow] = useState(getNow);

  useEffect(() => subscribeToForeground(() => setNow(getNow())), [getNow]);

  useEffect(() => {
    const timer = setTimeout(() => setNow(getNow()), getMillisecondsUntilMidnight(now));
    return () => clearTimeout(timer);
  }, [getNow, now]);

  return <TodayContext value={getLocalDate(now)}>{children}</TodayContext>;
}
