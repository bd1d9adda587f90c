import { createContext, useMemo, useState, type PropsWithChildren } from 'react';
import { I18nextProvider } from 'react-i18next';
import { getDeviceLanguage, getLocaleTag } from '../domain/language';
import { createI18n } from '../i18n/createI18n';
import { createFormatters, type Formatters } from '../i18n/formatters';
import type { Language } from '../types/language';
import type { DeviceSettings } from '../types/services';
import { useServices } from './ServicesContext';
import { useUserData } from './UserDataContext';
import { useRequiredContext } from './useRequiredContext';

interface LanguageState extends Formatters {
  language: Language;
  /** The BCP 47 tag for dates and numbers, such as `en-GB`. */
  localeTag: string;
  device: DeviceSettings;
}

const LanguageContext = createContext<LanguageState | null>(null);

export function LanguageProvider({ children }: PropsWithChildren) {
  const { getDeviceSettings, loadLocale } = useServices();
  const [device] = useState(getDeviceSettings);
  const language = useUserData((data) => data.settings.language) ?? getDeviceLanguage(device.languageTags);

  const i18n = useMemo(() => createI18n(language, loadLocale), [language, loadLocale]);
  const state = useMemo(() => {
    const localeTag = getLocaleTag(language, device.languageTags);
    return { language, localeTag, device, ...createFormatters(localeTag) };
  }, [language, device]);

  return (
    <LanguageContext value={state}>
      <I18nextProvider i18n={i18n}>{children}</I18nextProvider>
    </LanguageContext>
  );
}

export function useLanguage(): LanguageState {
  return useRequiredContext(LanguageContext, 'LanguageContext');
}
