import { startOfDay } from 'date-fns/startOfDay';
import { addDays } from 'date-fns/addDays';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../contexts/ServicesContext';

/** The time at mount, refreshed at midnight and whenever the app returns to the foreground. */
export function useNow(): Date {
  const { getNow } = useServices();
  const [now, setNow] = useState(getNow);
  useEffect(() => {
    const refreshNow = () => setNow(getNow());
    const timer = setTimeout(refreshNow, startOfDay(addDays(now, 1)).getTime() - now.getTime());
    const subscription = AppState.addEventListener(
      'change',
      (appState) => appState === 'active' && refreshNow(),
    );
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [getNow, now]);
  return now;
}
