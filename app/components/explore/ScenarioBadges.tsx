import { useTranslation } from 'react-i18next';
import { isInSeason } from '../../domain/discovery/seasons';
import { useDistanceText } from '../../hooks/useDistanceText';
import { useLocalCalendar } from '../../hooks/useLocalCalendar';
import type { Scenario } from '../../types/catalog';
import { Badge } from '../common/Badge';

interface ScenarioBadgesProps {
  scenario: Scenario;
}

/** The "In season now" and distance badges, for a wrapping row over artwork. */
export function ScenarioBadges({ scenario }: ScenarioBadgesProps) {
  const { t } = useTranslation();
  const { month } = useLocalCalendar();
  const distanceText = useDistanceText().formatDistanceFromHome(scenario);
  return (
    <>
      {isInSeason(scenario, [month]) && (
        <Badge tone="onImage" icon="sunny" label={t('discovery.inSeasonNow')} />
      )}
      {distanceText !== null && <Badge tone="onImage" icon="navigate" label={distanceText} />}
    </>
  );
}
