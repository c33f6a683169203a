import { millisecondsInMinute } from 'date-fns/constants';
import {
  createContext,
  useContext,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';

import { getCalendarDate, type CalendarDate } from '@/domain/calendarDate';

import { useAppStateListener } from './useAppStateListener';
import { useServices } from './useServices';

const TodayContext = createContext<CalendarDate | null>(null);

/** Returns the local calendar day, and re-renders when it changes. */
export function useToday(): CalendarDate {
  const today = useContext(TodayContext);
  if (today === null) throw new Error('useToday requires a TodayProvider');
  return today;
}

export function TodayProvider({ children }: { children: ReactNode }): ReactElement {
  const { clock } = useServices();
  const [now, setNow] = useState(() => clock.getNow());

  // Reading the clock on each minute boundary covers midnight and a change of time zone.
  useEffect(() => {
    const delayMs = millisecondsInMinute - (now.getTime() % millisecondsInMinute);
    const timer = setTimeout(() => setNow(clock.getNow()), delayMs);
    return () => clearTimeout(timer);
  }, [clock, now]);
  useAppStateListener('active', () => setNow(clock.getNow()));

  return <TodayContext value={getCalendarDate(now)}>{children}</TodayContext>;
}
