import { useTranslation } from 'react-i18next';
import { COUNTRY_CODES, getCountry } from '../../catalog/countries';
import { REGION_TEMPLATES } from '../../catalog/regions';
import { useLanguage } from '../../contexts/LanguageContext';
import { getCountryLanguageCodes } from '../../domain/companion/countryLanguages';
import { useCatalogText } from '../useCatalogText';

export interface CountryOption {
  countryCode: string;
  name: string;
  languageNames: string;
}

/** Every country of the catalog, in the alphabetical order of the interface language. */
export function useCountryOptions(): CountryOption[] {
  const { t } = useTranslation();
  const { localeTag } = useLanguage();
  const { getContentText, getCountryName } = useCatalogText();
  const collator = new Intl.Collator(localeTag);
  return COUNTRY_CODES.map((countryCode) => ({
    countryCode,
    name: getCountryName(countryCode),
    languageNames: getCountryLanguageCodes(getCountry(countryCode), REGION_TEMPLATES)
      .map((languageCode) => getContentText('phrases.languages', languageCode))
      .join(t('common.listSeparator')),
  })).sort((left, right) => collator.compare(left.name, right.name));
}
