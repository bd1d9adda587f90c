import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getScenarioArtwork } from '../../constants/artwork';
import { RADII, SPACING } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';
import { useCatalogText } from '../../hooks/useCatalogText';
import { useDistanceText } from '../../hooks/discovery/useDistanceText';
import type { Scenario } from '../../types/catalog';
import { AppText } from '../common/AppText';
import { Thumbnail } from '../common/Artwork';
import { ListRow } from '../common/ListRow';
import { Row } from '../common/Stack';

interface RouteStopRowProps {
  scenario: Scenario;
  /** The distance from the previous stop. Undefined for the first stop. */
  legDistanceKm: number | undefined;
}

const THUMBNAIL_SIZE = 48;

export function RouteStopRow({ scenario, legDistanceKm }: RouteStopRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { getScenarioText, getLocationNames } = useCatalogText();
  const { formatDistance } = useDistanceText();
  const dayCountText = t('catalog.dayCount', { count: scenario.idealDayCount });
  return (
    <>
      {legDistanceKm !== undefined && (
        <Row gap={SPACING.stack} style={styles.leg}>
          <View style={[styles.line, { backgroundColor: colors.progressFill }]} />
          <AppText preset="badge" color="accent" style={styles.legText}>
            {t('discovery.seasons.leg', { distance: formatDistance(legDistanceKm) })}
          </AppText>
        </Row>
      )}
      <ListRow
        leading={<Thumbnail source={getScenarioArtwork(scenario.id)} size={THUMBNAIL_SIZE} />}
        title={getScenarioText(scenario).destination}
        subtitle={`${getLocationNames(scenario).countryName} · ${dayCountText}`}
        onPress={() => navigation.navigate('ScenarioDetail', { scenarioId: scenario.id })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  leg: { paddingVertical: 3 },
  line: {
    width: 2,
    alignSelf: 'stretch',
    marginHorizontal: THUMBNAIL_SIZE / 2 - 1,
    borderRadius: RADII.round,
  },
  legText: { flex: 1 },
});
