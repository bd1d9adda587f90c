import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SPACING } from '../../constants/layout';
import { matchesQuery } from '../../domain/search';
import { useCountryOptions } from '../../hooks/companion/useCountryOptions';
import { getCountryDestination, type Destination } from '../../hooks/companion/useDestination';
import { EmptyState } from '../common/EmptyState';
import { ListScreen } from '../common/screen/ListScreen';
import { SearchField } from '../common/SearchField';
import { getCountryArtwork } from './countryArtwork';
import { ThumbnailCard } from './ThumbnailCard';

interface CountryListProps {
  title: string;
  selectedCountryCode?: string;
  onSelect: (destination: Destination) => void;
  onBack?: () => void;
}

/** A whole screen that lists the countries, with search. */
export function CountryList({ title, selectedCountryCode, onSelect, onBack }: CountryListProps) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const countries = useCountryOptions();
  return (
    <ListScreen
      sceneId="coast"
      pictureSize="small"
      title={title}
      subtitle={t('companion.countries.choose')}
      onBack={onBack}
      listHeader={
        <SearchField label={t('companion.countries.search')} query={query} onChangeQuery={setQuery} />
      }
      items={countries.filter(({ name, languageNames }) => matchesQuery(`${name} ${languageNames}`, query))}
      itemGap={SPACING.sm}
      getItemKey={(country) => country.countryCode}
      renderItem={({ countryCode, name, languageNames }) => (
        <ThumbnailCard
          artwork={getCountryArtwork(countryCode)}
          title={name}
          subtitle={languageNames}
          isSelected={countryCode === selectedCountryCode}
          onPress={() => onSelect(getCountryDestination(countryCode))}
        />
      )}
      emptyState={
        <EmptyState
          icon="earth"
          title={t('companion.countries.noMatchTitle')}
          message={t('companion.countries.noMatchMessage')}
        />
      }
    />
  );
}
