import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { HomeCity } from '../catalog/homeCities';
import { ActionCard } from '../components/common/ActionCard';
import { EmptyState } from '../components/common/EmptyState';
import { Notice } from '../components/common/Notice';
import { ListScreen } from '../components/common/screen/ListScreen';
import { SearchField } from '../components/common/SearchField';
import { CityRow } from '../components/explore/CityRow';
import { CurrentHomeCity } from '../components/explore/CurrentHomeCity';
import { SPACING } from '../constants/layout';
import { useShowToast } from '../contexts/ToastContext';
import { useCatalogText } from '../hooks/useCatalogText';
import { useHomeCity } from '../hooks/discovery/useHomeCity';
import { useHomeCitySearch } from '../hooks/discovery/useHomeCitySearch';
import { useUpdateSettings } from '../hooks/useUpdateSettings';
import type { ScreenProps } from '../navigation/routes';

export function HomeCityScreen({ navigation, route }: ScreenProps<'HomeCity'>) {
  const { t } = useTranslation();
  const { getContentText, getCountryName } = useCatalogText();
  const updateSettings = useUpdateSettings();
  const showToast = useShowToast();
  const home = useHomeCity();
  const [query, setQuery] = useState('');
  const searchQuery = useDeferredValue(query).trim();
  const { cities, suggestedCity } = useHomeCitySearch(searchQuery);
  const isBrowsing = searchQuery === '';

  async function selectCity({ id: homeCityId }: HomeCity) {
    const isSaved = await updateSettings(
      route.params?.shouldEnableNearHome ? { homeCityId, scope: 'nearHome' } : { homeCityId },
    );
    // The screen has lost focus after a second tap, or after Back during the write.
    if (!isSaved || !navigation.isFocused()) return;
    showToast({ message: t('discovery.homeCity.saved', { city: getContentText('cities', homeCityId) }) });
    navigation.goBack();
  }

  return (
    <ListScreen
      sceneId="city"
      pictureSize="small"
      title={t('discovery.homeCity.title')}
      subtitle={t('discovery.homeCity.subtitle')}
      listHeader={
        <>
          <SearchField label={t('discovery.homeCity.placeholder')} query={query} onChangeQuery={setQuery} />
          {isBrowsing && home && <CurrentHomeCity city={home} />}
          {isBrowsing && !home && suggestedCity && (
            <ActionCard
              icon="home"
              overline={t('discovery.homeCity.suggestion')}
              title={getContentText('cities', suggestedCity.id)}
              subtitle={getCountryName(suggestedCity.countryCode)}
              onPress={() => selectCity(suggestedCity)}
            />
          )}
          {isBrowsing && (
            <Notice tone="link" icon="lock-closed" message={t('discovery.homeCity.explanation')} />
          )}
        </>
      }
      items={cities}
      getItemKey={(city) => city.id}
      renderItem={(city) => <CityRow city={city} isSelected={city.id === home?.id} onSelect={selectCity} />}
      initialItemCount={10}
      itemGap={SPACING.sm}
      emptyState={
        <EmptyState
          icon="home"
          archetypeIds={['oldTownWeekend', 'villageSlowTrip', 'cityWander']}
          title={t('discovery.homeCity.emptyTitle')}
          message={t('discovery.homeCity.emptyMessage')}
        />
      }
    />
  );
}
