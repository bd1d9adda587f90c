import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getScenarioArtwork } from '../../constants/artwork';
import { SPACING } from '../../constants/layout';
import { useLanguage } from '../../contexts/LanguageContext';
import { useTheme } from '../../contexts/ThemeContext';
import { useCatalogText } from '../../hooks/useCatalogText';
import { useReadiness } from '../../hooks/trips/useTrip';
import { useTripDateText } from '../../hooks/trips/useTripDateText';
import type { Trip } from '../../types/userData';
import { AppText } from '../common/AppText';
import { Thumbnail } from '../common/Artwork';
import { Card } from '../common/Card';
import { Divider } from '../common/Divider';
import { PressableScale } from '../common/PressableScale';
import { ProgressBar } from '../common/ProgressBar';
import { Column, Row } from '../common/Stack';
import { StatusStepper } from './StatusStepper';
import { TripMenuButton } from './TripMenuButton';

export function RouteCard({ trip }: { trip: Trip }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { formatPercent } = useLanguage();
  const title = useCatalogText().getTripTitle(trip);
  const dateText = useTripDateText(trip);
  const readiness = useReadiness(trip);
  return (
    <Card style={styles.card}>
      <Row gap={0} style={styles.header}>
        <PressableScale
          onPress={() => navigation.navigate('TripDetail', { tripId: trip.id })}
          style={styles.summary}
        >
          <Thumbnail source={getScenarioArtwork(trip.scenarioId)} size={80} />
          <Column isFlexible gap={3}>
            <AppText preset="strong" numberOfLines={3}>
              {title}
            </AppText>
            <AppText preset="caption" color="muted">
              {dateText}
            </AppText>
            <AppText preset="badge" color={readiness === 100 ? 'success' : 'accent'}>
              {t('planning.studio.readiness', { percent: formatPercent(readiness) })}
            </AppText>
            <ProgressBar
              fraction={readiness / 100}
              color={readiness === 100 ? colors.successFill : undefined}
            />
          </Column>
        </PressableScale>
        <TripMenuButton
          trip={trip}
          variant="plain"
          accessibilityLabel={t('planning.menu.openNamed', { title })}
        />
      </Row>
      <Divider />
      <StatusStepper tripId={trip.id} status={trip.status} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.sm, paddingBottom: SPACING.stack, gap: SPACING.sm },
  header: { alignItems: 'flex-start' },
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.stack },
});
