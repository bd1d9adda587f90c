import { getCalendars, getLocales } from 'expo-localization';
import type { DeviceSettings } from '../types/services';

export function getDeviceSettings(): DeviceSettings {
  const locales = getLocales();
  const { regionCode, currencyCode, measurementSystem } = locales[0];
  return {
    languageTags: locales.map((locale) => locale.languageTag),
    regionCode,
    timeZone: getCalendars()[0].timeZone,
    currencyCode,
    usesMiles: measurementSystem === 'us' || measurementSystem === 'uk',
  };
}
