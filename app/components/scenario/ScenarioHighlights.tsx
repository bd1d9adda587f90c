import { useTranslation } from 'react-i18next';
import { POINT_CATEGORY_ICONS } from '../../constants/icons';
import { SPACING } from '../../constants/layout';
import { usePointNames } from '../../hooks/plan/usePointNames';
import type { Scenario } from '../../types/catalog';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { SectionTitle } from '../common/SectionTitle';
import { Row } from '../common/Stack';

/** Every point of interest and dish, including those that the selected plan leaves out. */
export function ScenarioHighlights({ scenario }: { scenario: Scenario }) {
  const { t } = useTranslation();
  const getPointNames = usePointNames(scenario.id);
  const { pointsOfInterest, dishes } = scenario;
  return (
    <>
      <SectionTitle icon="binoculars" title={t('scenario.sights')} detail={String(pointsOfInterest.length)} />
      <Card>
        {pointsOfInterest.map((point) => (
          <Row key={point.name} gap={SPACING.stack}>
            <Icon name={POINT_CATEGORY_ICONS[point.category]} color="link" />
            <AppText style={{ flex: 1 }}>{getPointNames(point).heading}</AppText>
          </Row>
        ))}
      </Card>
      <SectionTitle icon="restaurant" title={t('scenario.dishes')} />
      <Row isWrapping gap={SPACING.xs}>
        {dishes.map((dish) => (
          <Badge key={dish} tone="warning" icon="restaurant" label={dish} />
        ))}
      </Row>
    </>
  );
}
