import { useTranslation } from 'react-i18next';
import { useCatalogText } from '../../hooks/useCatalogText';
import type { Destination } from '../../hooks/companion/useDestination';
import { getCountryArtwork } from './countryArtwork';
import { CountryList } from './CountryList';
import { SelectorCard } from './SelectorCard';

interface CountrySelectorProps {
  toolTitle: string;
  countryCode: string;
  onSelect: (destination: Destination) => void;
}

export function CountrySelector({ toolTitle, countryCode, onSelect }: CountrySelectorProps) {
  const { t } = useTranslation();
  const { getCountryName } = useCatalogText();
  return (
    <SelectorCard
      artwork={getCountryArtwork(countryCode)}
      label={t('companion.countries.selected')}
      value={getCountryName(countryCode)}
      renderOptions={(closeOptions) => (
        <CountryList
          title={toolTitle}
          selectedCountryCode={countryCode}
          onBack={closeOptions}
          onSelect={(destination) => {
            closeOptions();
            if (destination.countryCode !== countryCode) onSelect(destination);
          }}
        />
      )}
    />
  );
}
