import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { getAllScenarios } from '../../catalog/scenarios';
import { getScenarioArtwork } from '../../constants/artwork';
import { useCatalogText } from '../../hooks/useCatalogText';
import { useFilteredScenarios } from '../../hooks/discovery/useFilteredScenarios';
import { useFilterText } from '../../hooks/discovery/useFilterText';
import { useLocalCalendar } from '../../hooks/discovery/useLocalCalendar';
import { SectionTitle } from '../common/SectionTitle';
import { TileCarousel } from './TileCarousel';

const TILE_COUNT = 8;

export function InSeasonCarousel() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { getScenarioText } = useCatalogText();
  const { getPeriodLabel } = useFilterText();
  const { month } = useLocalCalendar();
  const { scenarios } = useFilteredScenarios(getAllScenarios(), { period: 'now' });
  if (scenarios.length === 0) return null;
  return (
    <>
      <SectionTitle icon="sunny" title={t('discovery.inSeasonNow')} detail={getPeriodLabel(month)} />
      <TileCarousel
        size="large"
        tiles={scenarios.slice(0, TILE_COUNT).map((scenario) => ({
          id: scenario.id,
          source: getScenarioArtwork(scenario.id),
          label: getScenarioText(scenario).title,
          onPress: () => navigation.navigate('ScenarioDetail', { scenarioId: scenario.id }),
        }))}
      />
    </>
  );
}
