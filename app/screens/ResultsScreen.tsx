import { useTranslation } from 'react-i18next';
import { getAllScenarios } from '../catalog/scenarios';
import { RoundButton } from '../components/common/RoundButton';
import { ListScreen } from '../components/common/screen/ListScreen';
import { SectionTitle } from '../components/common/SectionTitle';
import { MoodSummary } from '../components/results/MoodSummary';
import { ScenarioCard } from '../components/scenario/ScenarioCard';
import { SCENE_BY_ARCHETYPE } from '../constants/artwork';
import { rankScenarios } from '../domain/matching';
import { useMatchProfile } from '../hooks/useMatchProfile';
import { useNow } from '../hooks/useNow';
import type { ScreenProps } from '../navigation/routes';

const MATCH_COUNT = 20;

export function ResultsScreen({ navigation }: ScreenProps<'Results'>) {
  const { t } = useTranslation();
  const profile = useMatchProfile();
  const month = useNow().getMonth() + 1;
  if (!profile) return null;

  const scenarios = rankScenarios(getAllScenarios(), { profile, month, home: null });
  const matches = scenarios.slice(0, MATCH_COUNT);
  const { id, primaryId } = profile.result;
  return (
    <ListScreen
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
        </>
      }
      items={matches}
      getItemKey={(scenario) => scenario.id}
      renderItem={(scenario) => <ScenarioCard scenario={scenario} />}
      initialItemCount={3}
    />
  );
}
