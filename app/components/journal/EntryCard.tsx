import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ARCHETYPE_ARTWORK, getScenarioArtwork } from '../../constants/artwork';
import { SPACING } from '../../constants/layout';
import { useLanguage } from '../../contexts/LanguageContext';
import { parseCalendarDate } from '../../domain/calendarDate';
import { getExcerpt } from '../../domain/journal/entries';
import { useCatalogText } from '../../hooks/useCatalogText';
import { useNow } from '../../hooks/useNow';
import { useTrip } from '../../hooks/trips/useTrip';
import type { JournalEntry } from '../../types/userData';
import { AppText } from '../common/AppText';
import { Thumbnail } from '../common/Artwork';
import { Badge } from '../common/Badge';
import { useCardStyle } from '../common/Card';
import { IconTile } from '../common/IconTile';
import { PressableScale } from '../common/PressableScale';
import { Column, Row } from '../common/Stack';
import { CATEGORY_APPEARANCES, TAG_APPEARANCES } from './appearance';
import { RatingHearts } from './RatingHearts';

interface EntryCardProps {
  entry: JournalEntry;
  /** For a list on the trip's own screen. */
  isTripHidden?: boolean;
}

const PICTURE_SIZE = 46;

export function EntryCard({ entry, isTripHidden }: EntryCardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useLanguage();
  const { getTripTitle } = useCatalogText();
  const trip = useTrip(isTripHidden ? null : entry.tripId);
  const currentYear = useNow().getFullYear();

  const date = parseCalendarDate(entry.date);
  const dateText = formatDate(date, date.getFullYear() === currentYear ? 'dayMonth' : 'full');
  // The date stands in for a missing title, and is then left out of the details.
  const details = [
    t(`journal.categories.${entry.category}`),
    entry.title && dateText,
    trip && getTripTitle(trip),
  ];
  const archetypeArtwork =
    entry.archetypeId && !isTripHidden ? ARCHETYPE_ARTWORK[entry.archetypeId] : undefined;
  const artwork = trip ? getScenarioArtwork(trip.scenarioId) : archetypeArtwork;

  return (
    <PressableScale
      onPress={() => navigation.navigate('EntryEditor', { entryId: entry.id })}
      style={[useCardStyle(), styles.card]}
    >
      <Row gap={SPACING.stack}>
        {artwork === undefined ? (
          <IconTile {...CATEGORY_APPEARANCES[entry.category]} size={PICTURE_SIZE} />
        ) : (
          <Thumbnail source={artwork} size={PICTURE_SIZE} />
        )}
        <Column isFlexible gap={2}>
          <AppText preset="strong" numberOfLines={2}>
            {entry.title || dateText}
          </AppText>
          <AppText preset="caption" color="muted" numberOfLines={2}>
            {details.filter(Boolean).join(' · ')}
          </AppText>
        </Column>
      </Row>
      {entry.body !== '' && <AppText numberOfLines={3}>{getExcerpt(entry.body)}</AppText>}
      {(entry.tag !== null || entry.rating !== null) && (
        <Row isWrapping style={styles.footer}>
          {entry.tag ? (
            <Badge {...TAG_APPEARANCES[entry.tag]} label={t(`journal.tags.${entry.tag}`)} />
          ) : (
            <View />
          )}
          {entry.rating !== null && <RatingHearts rating={entry.rating} />}
        </Row>
      )}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  card: { padding: 14, gap: SPACING.sm },
  footer: { justifyContent: 'space-between' },
});
