import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../contexts/ServicesContext';

/** The time at mount, refreshed whenever the app returns to the foreground. */
export function useNow(): Date {
  const { getNow } = useServices();
  const [now, setNow] = useState(getNow);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') setNow(getNow());
    });
    return () => subscription.remove();
  }, [getNow]);
  return now;
}
