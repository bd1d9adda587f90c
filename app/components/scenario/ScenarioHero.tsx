import { useTranslation } from 'react-i18next';
import { ARCHETYPE_ICONS } from '../../constants/icons';
import { SPACING } from '../../constants/layout';
import { useCatalogText } from '../../hooks/useCatalogText';
import type { Scenario } from '../../types/catalog';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Column, Row } from '../common/Stack';

export function ScenarioHero({ scenario }: { scenario: Scenario }) {
  const { t } = useTranslation();
  const { getScenarioText, getLocationNames } = useCatalogText();
  return (
    <Column gap={SPACING.sm} style={{ paddingHorizontal: SPACING.xxs, paddingBottom: SPACING.gutter }}>
      <AppText preset="title" color="onImage" role="heading">
        {getScenarioText(scenario).title}
      </AppText>
      <Row isWrapping gap={SPACING.xs}>
        <Badge tone="onImage" icon="location" label={getLocationNames(scenario).countryName} />
        <Badge
          tone="onImage"
          icon={ARCHETYPE_ICONS[scenario.archetypeId]}
          label={t(`catalog.archetypes.${scenario.archetypeId}`)}
        />
      </Row>
    </Column>
  );
}
