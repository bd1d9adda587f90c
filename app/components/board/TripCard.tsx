import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getScenarioArtwork } from '../../constants/artwork';
import { ARCHETYPE_ICONS } from '../../constants/icons';
import { SPACING } from '../../constants/layout';
import { useLanguage } from '../../contexts/LanguageContext';
import { parseCalendarDate } from '../../domain/calendarDate';
import { useArchetypeColor } from '../../hooks/useArchetypeColor';
import { useCatalogText } from '../../hooks/useCatalogText';
import { useReadiness } from '../../hooks/trips/useTrip';
import type { Trip } from '../../types/userData';
import { AppText } from '../common/AppText';
import { Thumbnail } from '../common/Artwork';
import { useCardStyle } from '../common/Card';
import { Icon } from '../common/Icon';
import { PressableScale } from '../common/PressableScale';
import { ProgressRing } from '../common/ProgressRing';
import { Column, Row } from '../common/Stack';

export function TripCard({ trip }: { trip: Trip }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useLanguage();
  const { getTripTitle } = useCatalogText();
  const readiness = useReadiness(trip);
  const archetypeColor = useArchetypeColor(trip.archetypeId);
  const dateText = trip.startDate
    ? formatDate(parseCalendarDate(trip.startDate), 'dayMonth')
    : t('board.noDate');
  return (
    <PressableScale
      onPress={() => navigation.navigate('TripDetail', { tripId: trip.id })}
      style={[useCardStyle(), styles.card]}
    >
      <Thumbnail source={getScenarioArtwork(trip.scenarioId)} size={76} />
      <Column isFlexible gap={2}>
        <AppText preset="strong" numberOfLines={3}>
          {getTripTitle(trip)}
        </AppText>
        <AppText
          preset="caption"
          color="muted"
        >{`${t(`catalog.variants.${trip.variantKind}`)} · ${dateText}`}</AppText>
        <Row gap={SPACING.xxs}>
          <Icon name={ARCHETYPE_ICONS[trip.archetypeId]} size={12} customColor={archetypeColor} />
          <AppText preset="badge" style={{ flex: 1, color: archetypeColor }}>
            {t(`catalog.archetypes.${trip.archetypeId}`)}
          </AppText>
        </Row>
      </Column>
      <ProgressRing value={readiness} accessibilityLabel={t('board.readiness', { value: readiness })} />
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: SPACING.sm, paddingRight: SPACING.stack },
});
