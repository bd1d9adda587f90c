import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getAllScenarios } from '../catalog/scenarios';
import { EmptyState } from '../components/common/EmptyState';
import { PeriodChips } from '../components/explore/PeriodChips';
import { ScenarioListView } from '../components/explore/ScenarioListView';
import { ScopeControl } from '../components/explore/ScopeControl';
import { SCENE_BY_ARCHETYPE, type SceneId } from '../constants/artwork';
import { getListScenarios, getListVariantKind, isCuratedListId } from '../domain/discovery/lists';
import type { TravelPeriod } from '../domain/discovery/seasons';
import { useFilteredScenarios } from '../hooks/discovery/useFilteredScenarios';
import type { ScenarioListId, ScreenProps } from '../navigation/routes';

const SCENE_BY_LIST: Record<ScenarioListId, SceneId> = {
  ...SCENE_BY_ARCHETYPE,
  oneDay: 'coast',
  weekend: 'oldtown',
  longer: 'mountain',
  noCrowd: 'lake',
  family: 'family',
  foodWalk: 'village',
  photoWalk: 'adventure',
  creativeReset: 'creative',
  quietNature: 'forest',
  cityEnergy: 'city',
};

export function ScenarioListScreen({ route }: ScreenProps<'ScenarioList'>) {
  const { t } = useTranslation();
  const { listId } = route.params;
  const [period, setPeriod] = useState<TravelPeriod>();
  const { scenarios, widerScope } = useFilteredScenarios(getListScenarios(getAllScenarios(), listId), {
    period,
  });
  return (
    <ScenarioListView
      sceneId={SCENE_BY_LIST[listId]}
      title={isCuratedListId(listId) ? t(`discovery.lists.${listId}`) : t(`catalog.archetypes.${listId}`)}
      subtitle={t('home.ideaCount', { count: scenarios.length })}
      listHeader={
        <>
          <ScopeControl />
          <PeriodChips period={period} onChange={setPeriod} />
        </>
      }
      scenarios={scenarios}
      variantKind={getListVariantKind(listId)}
      widerScope={widerScope}
      emptyState={
        widerScope ? undefined : (
          <EmptyState
            icon="calendar"
            title={t('discovery.list.emptyTitle')}
            message={t('discovery.list.emptyMessage')}
            action={{ label: t('discovery.list.showAllYear'), onPress: () => setPeriod(undefined) }}
          />
        )
      }
    />
  );
}
