import { useTranslation } from 'react-i18next';
import { COUNTRY_CODES } from '../../catalog/countries';
import { SPACING } from '../../constants/layout';
import { useLanguage } from '../../contexts/LanguageContext';
import { useCatalogText } from '../../hooks/useCatalogText';
import { useHomeCity } from '../../hooks/discovery/useHomeCity';
import { Chip } from '../common/Chip';
import { SectionTitle } from '../common/SectionTitle';
import { Column, Row } from '../common/Stack';
import { InSeasonCarousel } from './InSeasonCarousel';
import { MoodCarousel } from './MoodCarousel';

interface SearchSuggestionsProps {
  onSelectQuery: (query: string) => void;
}

const SUGGESTED_COUNTRY_CODES = ['IT', 'JP', 'PT', 'MX', 'NO', 'BR', 'NZ'];

export function SearchSuggestions({ onSelectQuery }: SearchSuggestionsProps) {
  const { t } = useTranslation();
  const { device } = useLanguage();
  const { getCountryName } = useCatalogText();
  const localCountryCode = useHomeCity()?.countryCode ?? device.regionCode;
  const countryCodes = new Set([
    ...COUNTRY_CODES.filter((countryCode) => countryCode === localCountryCode),
    ...SUGGESTED_COUNTRY_CODES,
  ]);
  return (
    <Column gap={SPACING.stack}>
      <SectionTitle icon="earth" title={t('discovery.search.suggestions')} />
      <Row isWrapping gap={SPACING.xs}>
        {[...countryCodes].map(getCountryName).map((countryName) => (
          <Chip
            key={countryName}
            role="button"
            label={countryName}
            onPress={() => onSelectQuery(countryName)}
          />
        ))}
      </Row>
      <InSeasonCarousel />
      <MoodCarousel />
    </Column>
  );
}
