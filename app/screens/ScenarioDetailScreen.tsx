import { useTranslation } from 'react-i18next';
import { getScenario } from '../catalog/scenarios';
import { EmptyState } from '../components/common/EmptyState';
import { Screen } from '../components/common/screen/Screen';
import { ScenarioDetail } from '../components/scenario/ScenarioDetail';
import type { ScreenProps } from '../navigation/routes';

export function ScenarioDetailScreen({ navigation, route }: ScreenProps<'ScenarioDetail'>) {
  const { t } = useTranslation();
  const { scenarioId, variantKind, isOpenedFromTrip } = route.params;
  const scenario = getScenario(scenarioId);
  if (scenario)
    return (
      <ScenarioDetail
        key={scenarioId}
        scenario={scenario}
        initialVariantKind={variantKind}
        onReturnToTrip={isOpenedFromTrip ? () => navigation.goBack() : undefined}
      />
    );
  return (
    <Screen sceneId="mountain" title={t('common.appName')}>
      <EmptyState
        icon="help"
        title={t('scenario.missingTitle')}
        message={t('scenario.missingMessage')}
        action={{
          label: t('scenario.exploreIdeas'),
          icon: 'compass',
          onPress: () => navigation.replace('Explore'),
        }}
      />
    </Screen>
  );
}
