import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SCENARIO_COUNT } from '../catalog/scenarios';
import { EmptyState } from '../components/common/EmptyState';
import { SearchField } from '../components/common/SearchField';
import { ScenarioListView } from '../components/explore/ScenarioListView';
import { SearchSuggestions } from '../components/explore/SearchSuggestions';
import { useCatalogSearch } from '../hooks/discovery/useCatalogSearch';
import type { ScreenProps } from '../navigation/routes';

export function SearchScreen({ navigation }: ScreenProps<'Search'>) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  // The field updates first, and the cards follow in an interruptible render.
  const searchQuery = useDeferredValue(query).trim();
  const scenarios = useCatalogSearch(searchQuery);
  return (
    <ScenarioListView
      sceneId="coast"
      pictureSize="small"
      title={t('discovery.search.title')}
      subtitle={
        searchQuery === ''
          ? t('discovery.explore.subtitle', { count: SCENARIO_COUNT })
          : t('home.ideaCount', { count: scenarios.length })
      }
      listHeader={
        <SearchField
          autoFocus
          label={t('discovery.search.placeholder')}
          query={query}
          onChangeQuery={setQuery}
        />
      }
      scenarios={scenarios}
      searchQuery={searchQuery}
      emptyState={
        searchQuery === '' ? (
          <SearchSuggestions onSelectQuery={setQuery} />
        ) : (
          <EmptyState
            icon="search"
            title={t('discovery.search.emptyTitle')}
            message={t('discovery.search.emptyMessage')}
            action={{
              label: t('discovery.search.openFilters'),
              icon: 'options',
              onPress: () => navigation.replace('FilterStudio'),
            }}
          />
        )
      }
    />
  );
}
