import { useTranslation } from 'react-i18next';
import { getAllScenarios } from '../catalog/scenarios';
import { RoundButton } from '../components/common/RoundButton';
import { SectionTitle } from '../components/common/SectionTitle';
import { ScenarioListView } from '../components/explore/ScenarioListView';
import { ScopeControl } from '../components/explore/ScopeControl';
import { MoodSummary } from '../components/results/MoodSummary';
import { SCENE_BY_ARCHETYPE } from '../constants/artwork';
import { useMatchProfile } from '../hooks/scenario/useMatchProfile';
import { useRankedScenarios } from '../hooks/scenario/useRankedScenarios';
import type { ScreenProps } from '../navigation/routes';

const MATCH_COUNT = 20;

export function ResultsScreen({ navigation }: ScreenProps<'Results'>) {
  const { t } = useTranslation();
  const profile = useMatchProfile();
  const { scenarios, widerScope } = useRankedScenarios(getAllScenarios());
  if (!profile) return null;

  const matches = scenarios.slice(0, MATCH_COUNT);
  const { id, primaryId } = profile.result;
  return (
    <ScenarioListView
      key={id}
      sceneId={SCENE_BY_ARCHETYPE[primaryId]}
      title={t(`catalog.archetypes.${primaryId}`)}
      subtitle={t('results.subtitle')}
      headerAction={
        <RoundButton
          icon="refresh"
          accessibilityLabel={t('results.retake')}
          onPress={() => navigation.navigate('Quiz')}
        />
      }
      listHeader={
        <>
          <MoodSummary profile={profile} />
          <SectionTitle
            icon="sparkles"
            title={t('results.topMatches')}
            detail={t('results.shownCount', { shown: matches.length, total: scenarios.length })}
          />
          <ScopeControl />
        </>
      }
      scenarios={matches}
      widerScope={widerScope}
    />
  );
}
