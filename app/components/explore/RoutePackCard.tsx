import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getScenarioArtwork } from '../../constants/artwork';
import { RADII, SPACING } from '../../constants/layout';
import { useLanguage } from '../../contexts/LanguageContext';
import { getLegDistancesKm } from '../../domain/discovery/routeOrder';
import type { RoutePack } from '../../domain/discovery/routePacks';
import { useCatalogText } from '../../hooks/useCatalogText';
import { useDistanceText } from '../../hooks/discovery/useDistanceText';
import { AppText } from '../common/AppText';
import { Artwork, ScrimContent } from '../common/Artwork';
import { Badge } from '../common/Badge';
import { Card } from '../common/Card';
import { Column, Row } from '../common/Stack';
import { RouteStopRow } from './RouteStopRow';

interface RoutePackCardProps {
  pack: RoutePack;
}

export function RoutePackCard({ pack }: RoutePackCardProps) {
  const { t } = useTranslation();
  const { formatMonth } = useLanguage();
  const { getScenarioText } = useCatalogText();
  const distanceText = useDistanceText().formatDistanceFromHome(pack);
  const legDistancesKm = getLegDistancesKm(pack.stops);
  const months = pack.months.map((month) => formatMonth(month, 'monthLong')).join(t('common.listSeparator'));
  return (
    <Card style={styles.card}>
      <View style={styles.picture}>
        <Artwork source={getScenarioArtwork(pack.id)} />
        <Row isWrapping gap={SPACING.xs} style={styles.badges}>
          <Badge
            tone="onImage"
            icon="flag"
            label={t('discovery.seasons.stopCount', { count: pack.stops.length })}
          />
          <Badge tone="onImage" icon="time" label={t('catalog.dayCount', { count: pack.dayCount })} />
          {distanceText !== null && <Badge tone="onImage" icon="navigate" label={distanceText} />}
        </Row>
        <ScrimContent style={styles.titles}>
          <AppText preset="overline" color="onImage">
            {t(`discovery.seasons.themes.${pack.themeId}`)}
          </AppText>
          <AppText preset="heading" color="onImage" role="heading">
            {t('discovery.seasons.packName', {
              first: getScenarioText(pack.firstStop).destination,
              last: getScenarioText(pack.lastStop).destination,
            })}
          </AppText>
          <AppText preset="badge" color="onImage">
            {t('discovery.seasons.bestMonths', { months })}
          </AppText>
        </ScrimContent>
      </View>
      <Column style={styles.stops}>
        {pack.stops.map((stop, index) => (
          <RouteStopRow
            key={stop.id}
            scenario={stop}
            legDistanceKm={index === 0 ? undefined : legDistancesKm[index]}
          />
        ))}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0, borderWidth: 0 },
  picture: {
    minHeight: 220,
    justifyContent: 'space-between',
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
    overflow: 'hidden',
  },
  badges: { padding: SPACING.stack },
  titles: { gap: 2 },
  stops: { padding: 14 },
});
