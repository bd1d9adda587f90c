import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getAllScenarios } from '../catalog/scenarios';
import { RoundButton } from '../components/common/RoundButton';
import { SectionTitle } from '../components/common/SectionTitle';
import { FilterEmptyState } from '../components/explore/FilterEmptyState';
import { FilterPanel } from '../components/explore/FilterPanel';
import { ScenarioListView } from '../components/explore/ScenarioListView';
import { ScopeControl } from '../components/explore/ScopeControl';
import { getActiveFilterNames, type ScenarioFilters } from '../domain/discovery/filters';
import { useFilteredScenarios } from '../hooks/discovery/useFilteredScenarios';

export function FilterStudioScreen() {
  const { t } = useTranslation();
  const [filters, setFilters] = useState<ScenarioFilters>({});
  const { scenarios, widerScope } = useFilteredScenarios(getAllScenarios(), filters);
  const hasFilters = getActiveFilterNames(filters).length > 0;
  return (
    <ScenarioListView
      sceneId="creative"
      pictureSize="small"
      title={t('discovery.filters.title')}
      subtitle={t('discovery.explore.filtersHint')}
      headerAction={
        hasFilters && (
          <RoundButton
            icon="refresh"
            accessibilityLabel={t('discovery.filters.reset')}
            onPress={() => setFilters({})}
          />
        )
      }
      listHeader={
        <>
          <FilterPanel filters={filters} onChange={setFilters} />
          <ScopeControl />
          {scenarios.length > 0 && (
            <View aria-live="polite">
              <SectionTitle icon="compass" title={t('home.ideaCount', { count: scenarios.length })} />
            </View>
          )}
        </>
      }
      scenarios={scenarios}
      widerScope={widerScope}
      emptyState={hasFilters ? <FilterEmptyState filters={filters} onChange={setFilters} /> : undefined}
    />
  );
}
