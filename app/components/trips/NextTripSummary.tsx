import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getScenarioArtwork } from '../../constants/artwork';
import { SPACING } from '../../constants/layout';
import { useUserData } from '../../contexts/UserDataContext';
import type { TripTiming } from '../../domain/trips/nextTrip';
import { countUnpackedItems } from '../../domain/trips/tripStatus';
import { useCatalogText } from '../../hooks/useCatalogText';
import { useReadiness } from '../../hooks/trips/useTrip';
import type { Trip } from '../../types/userData';
import { AppText } from '../common/AppText';
import { Thumbnail } from '../common/Artwork';
import { Icon } from '../common/Icon';
import { PressableScale } from '../common/PressableScale';
import { ProgressRing } from '../common/ProgressRing';
import { Column } from '../common/Stack';

interface NextTripSummaryProps {
  trip: Trip;
  timing: TripTiming;
}

export function NextTripSummary({ trip, timing }: NextTripSummaryProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { getContentText, getTripTitle } = useCatalogText();
  const readiness = useReadiness(trip);
  const unpackedItemCount = useUserData((data) => countUnpackedItems(data.checklist, trip.id));

  function getTimingText(): string {
    switch (timing.kind) {
      case 'undated':
        return t('planning.nextTrip.undated');
      case 'inProgress':
        return t('planning.nextTrip.today', { day: timing.day, dayCount: trip.dayTitleIds.length });
      case 'upcoming':
        return timing.daysUntilStart === 1
          ? t('planning.nextTrip.tomorrow')
          : t('planning.nextTrip.countdown', { count: timing.daysUntilStart });
    }
  }

  function getDetailText(): string {
    if (timing.kind === 'inProgress')
      return getContentText('plans.dayTitles', trip.dayTitleIds[timing.day - 1] ?? '');
    if (unpackedItemCount === null) return t(`catalog.variants.${trip.variantKind}`);
    return unpackedItemCount === 0
      ? t('planning.nextTrip.packed')
      : t('planning.nextTrip.unpacked', { count: unpackedItemCount });
  }

  return (
    <PressableScale
      onPress={() => navigation.navigate('TripDetail', { tripId: trip.id })}
      style={styles.summary}
    >
      <Thumbnail source={getScenarioArtwork(trip.scenarioId)} size={72} />
      <Column isFlexible gap={2}>
        <AppText preset="overline" color="accent">
          {getTimingText()}
        </AppText>
        <AppText preset="section" numberOfLines={3}>
          {getTripTitle(trip)}
        </AppText>
        <AppText preset="caption" color="muted">
          {getDetailText()}
        </AppText>
      </Column>
      {timing.kind === 'inProgress' ? (
        <Icon name="chevron-forward" color="muted" />
      ) : (
        <ProgressRing value={readiness} accessibilityLabel={t('board.readiness', { value: readiness })} />
      )}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.stack, paddingRight: 2 },
});
