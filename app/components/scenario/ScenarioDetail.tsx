import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getScenarioArtwork, SCENE_BY_ARCHETYPE } from '../../constants/artwork';
import { buildPlan } from '../../domain/plans/buildPlan';
import { getDefaultVariantKind } from '../../domain/plans/variants';
import { useCatalogText } from '../../hooks/useCatalogText';
import type { Scenario } from '../../types/catalog';
import { VARIANT_KINDS, type VariantKind } from '../../types/plan';
import { AppText } from '../common/AppText';
import { ChipGroup } from '../common/ChipGroup';
import { Notice } from '../common/Notice';
import { Screen } from '../common/screen/Screen';
import { SectionTitle } from '../common/SectionTitle';
import { RegionCard } from '../companion/RegionCard';
import { PlanTimeline } from '../plan/PlanTimeline';
import { FavoriteButton } from './FavoriteButton';
import { MonthStrip } from './MonthStrip';
import { SavePlanFooter } from './SavePlanFooter';
import { ScenarioHero } from './ScenarioHero';
import { ScenarioHighlights } from './ScenarioHighlights';
import { ScenarioOverview } from './ScenarioOverview';

interface ScenarioDetailProps {
  scenario: Scenario;
  initialVariantKind?: VariantKind;
  /** Set when the previous screen is a trip with `initialVariantKind`. */
  onReturnToTrip?: () => void;
}

export function ScenarioDetail({ scenario, initialVariantKind, onReturnToTrip }: ScenarioDetailProps) {
  const { t } = useTranslation();
  const { getScenarioText, getLocationNames } = useCatalogText();
  const [variantKind, setVariantKind] = useState(initialVariantKind ?? getDefaultVariantKind(scenario));
  const { title, destination, caveat } = getScenarioText(scenario);
  const { countryName, regionName } = getLocationNames(scenario);
  const plan = buildPlan(scenario, variantKind);
  return (
    <Screen
      sceneId={SCENE_BY_ARCHETYPE[scenario.archetypeId]}
      artwork={getScenarioArtwork(scenario.id)}
      pictureSize="large"
      title={destination}
      subtitle={`${countryName} · ${regionName}`}
      hero={<ScenarioHero scenario={scenario} />}
      headerAction={<FavoriteButton scenarioId={scenario.id} title={title} variant="glass" />}
      footer={
        <SavePlanFooter
          scenario={scenario}
          plan={plan}
          onReturnToTrip={variantKind === initialVariantKind ? onReturnToTrip : undefined}
        />
      }
    >
      <ScenarioOverview scenario={scenario} />
      <MonthStrip bestMonths={scenario.bestMonths} />
      <Notice tone="warning" icon="alert-circle" title={t('scenario.goodToKnow')} message={caveat} />
      <SectionTitle icon="map" title={t('scenario.pickPlan')} detail={t('scenario.variantCount')} />
      <ChipGroup
        isWrapping
        label={t('scenario.pickPlan')}
        options={VARIANT_KINDS.map((value) => ({ value, label: t(`catalog.variants.${value}`) }))}
        selectedValue={variantKind}
        onSelect={setVariantKind}
      />
      <PlanTimeline scenarioId={scenario.id} plan={plan} />
      <AppText preset="caption" color="muted" isCentered>
        {t('scenario.confirmConditions')}
      </AppText>
      <ScenarioHighlights scenario={scenario} />
      <RegionCard scenario={scenario} />
    </Screen>
  );
}
