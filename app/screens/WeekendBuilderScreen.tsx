import { useTranslation } from 'react-i18next';
import { FadeIn } from '../components/common/FadeIn';
import { Screen } from '../components/common/screen/Screen';
import { SectionTitle } from '../components/common/SectionTitle';
import { ProposalFooter } from '../components/explore/ProposalFooter';
import { ScopeControl } from '../components/explore/ScopeControl';
import { WeekendPicker } from '../components/explore/WeekendPicker';
import { WiderScopeOffer } from '../components/explore/WiderScopeOffer';
import { PlanTimeline } from '../components/plan/PlanTimeline';
import { ScenarioCard } from '../components/scenario/ScenarioCard';
import { SCENE_BY_ARCHETYPE } from '../constants/artwork';
import { SPACING } from '../constants/layout';
import { useCatalogText } from '../hooks/useCatalogText';
import { useWeekendBuilder } from '../hooks/discovery/useWeekendBuilder';

export function WeekendBuilderScreen() {
  const { t } = useTranslation();
  const { getScenarioText } = useCatalogText();
  const { request, setRequest, proposal, proposalIndex, proposalCount, widerScope, showNextProposal } =
    useWeekendBuilder();
  return (
    <Screen
      sceneId={SCENE_BY_ARCHETYPE[request.archetypeId]}
      pictureSize="small"
      title={t('discovery.weekend.title')}
      subtitle={proposal ? getScenarioText(proposal.scenario).destination : t('discovery.weekend.subtitle')}
      footer={
        proposal && (
          <ProposalFooter
            scenario={proposal.scenario}
            variantKind={proposal.plan.variantKind}
            hasAnother={proposalCount > 1}
            onAnother={showNextProposal}
          />
        )
      }
    >
      <WeekendPicker request={request} onChange={setRequest} />
      <ScopeControl />
      {proposal && (
        <FadeIn key={proposal.scenario.id} style={{ gap: SPACING.stack }}>
          <SectionTitle
            icon="calendar"
            title={t('discovery.weekend.proposal')}
            detail={t('results.shownCount', { shown: proposalIndex + 1, total: proposalCount })}
          />
          <ScenarioCard scenario={proposal.scenario} variantKind={proposal.plan.variantKind} isSaveHidden />
          <PlanTimeline scenarioId={proposal.scenario.id} plan={proposal.plan} />
        </FadeIn>
      )}
      {widerScope && <WiderScopeOffer widerScope={widerScope} isEmptyState={!proposal} />}
    </Screen>
  );
}
