import { useTranslation } from 'react-i18next';
import { Card } from '../components/common/Card';
import { FadeIn } from '../components/common/FadeIn';
import { ListRow } from '../components/common/ListRow';
import { Screen } from '../components/common/screen/Screen';
import { ProposalFooter } from '../components/explore/ProposalFooter';
import { ScopeControl } from '../components/explore/ScopeControl';
import { WiderScopeOffer } from '../components/explore/WiderScopeOffer';
import { MonthStrip } from '../components/scenario/MonthStrip';
import { ScenarioCard } from '../components/scenario/ScenarioCard';
import { SCENE_BY_ARCHETYPE } from '../constants/artwork';
import { SPACING } from '../constants/layout';
import { useMatchProfile } from '../hooks/scenario/useMatchProfile';
import { useSurprise } from '../hooks/discovery/useSurprise';
import type { ScreenProps } from '../navigation/routes';

export function SurpriseScreen({ navigation }: ScreenProps<'Surprise'>) {
  const { t } = useTranslation();
  const profile = useMatchProfile();
  const { scenario, widerScope, hasAnother, drawAnother } = useSurprise();
  return (
    <Screen
      sceneId={scenario ? SCENE_BY_ARCHETYPE[scenario.archetypeId] : 'family'}
      pictureSize="small"
      title={t('home.shortcuts.surprise')}
      subtitle={profile ? t('discovery.surprise.weightedHint') : t('discovery.surprise.randomHint')}
      footer={
        scenario && <ProposalFooter scenario={scenario} hasAnother={hasAnother} onAnother={drawAnother} />
      }
    >
      <ScopeControl />
      {scenario && (
        <FadeIn key={scenario.id} style={{ gap: SPACING.stack }}>
          <ScenarioCard scenario={scenario} isSaveHidden isTall />
          <MonthStrip bestMonths={scenario.bestMonths} />
          <Card isSmall>
            <ListRow
              icon="map"
              title={t('discovery.surprise.seePlans')}
              subtitle={t('discovery.surprise.seePlansHint')}
              onPress={() => navigation.navigate('ScenarioDetail', { scenarioId: scenario.id })}
            />
          </Card>
        </FadeIn>
      )}
      {widerScope && <WiderScopeOffer widerScope={widerScope} isEmptyState={!scenario} />}
    </Screen>
  );
}
