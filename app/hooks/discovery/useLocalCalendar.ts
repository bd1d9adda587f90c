import { useLanguage } from '../../contexts/LanguageContext';
import { getHemisphere, type LocalCalendar } from '../../domain/discovery/seasons';
import { useHomeCity } from './useHomeCity';
import { useNow } from '../useNow';

export function useLocalCalendar(): LocalCalendar {
  const { device } = useLanguage();
  const home = useHomeCity();
  const month = useNow().getMonth() + 1;
  return { month, hemisphere: getHemisphere(home, device.regionCode) };
}
