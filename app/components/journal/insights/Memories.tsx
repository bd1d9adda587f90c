import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { getScenarioArtwork } from '../../../constants/artwork';
import { SPACING } from '../../../constants/layout';
import { useLanguage } from '../../../contexts/LanguageContext';
import { parseCalendarDate } from '../../../domain/calendarDate';
import { getExcerpt } from '../../../domain/journal/entries';
import { useCatalogText } from '../../../hooks/useCatalogText';
import type { JournalEntry, Trip } from '../../../types/userData';
import { AppText } from '../../common/AppText';
import { Thumbnail } from '../../common/Artwork';
import { Card, useCardStyle } from '../../common/Card';
import { IconTile } from '../../common/IconTile';
import { PressableScale } from '../../common/PressableScale';
import { SectionTitle } from '../../common/SectionTitle';
import { Column, Row } from '../../common/Stack';

interface MemoriesProps {
  trips: Trip[];
  entries: JournalEntry[];
}

interface MemoryCardProps {
  text: string;
  caption: string;
  artwork?: number;
  onPress: () => void;
}

const PICTURE_SIZE = 28;

function MemoryCard({ text, caption, artwork, onPress }: MemoryCardProps) {
  const { t } = useTranslation();
  return (
    <PressableScale onPress={onPress} style={[useCardStyle(), { gap: SPACING.sm }]}>
      <AppText preset="quote" numberOfLines={5}>
        {t('journal.insights.quote', { text: getExcerpt(text) })}
      </AppText>
      <Row>
        {artwork === undefined ? (
          <IconTile icon="heart" size={PICTURE_SIZE} />
        ) : (
          <Thumbnail source={artwork} size={PICTURE_SIZE} />
        )}
        <AppText preset="label" color="accent" numberOfLines={2} style={{ flex: 1 }}>
          {caption}
        </AppText>
      </Row>
    </PressableScale>
  );
}

export function Memories({ trips, entries }: MemoriesProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useLanguage();
  const { getTripTitle } = useCatalogText();
  return (
    <Column gap={SPACING.stack}>
      <SectionTitle icon="heart" title={t('journal.insights.memoriesTitle')} />
      {trips.map((trip) => (
        <MemoryCard
          key={trip.id}
          text={trip.memoryNote}
          caption={getTripTitle(trip)}
          artwork={getScenarioArtwork(trip.scenarioId)}
          onPress={() => navigation.navigate('TripDetail', { tripId: trip.id })}
        />
      ))}
      {entries.map(({ id, title, body, date }) => (
        <MemoryCard
          key={id}
          text={body || title}
          caption={title && body ? title : formatDate(parseCalendarDate(date), 'full')}
          onPress={() => navigation.navigate('EntryEditor', { entryId: id })}
        />
      ))}
      {trips.length === 0 && entries.length === 0 && (
        <Card>
          <AppText color="muted">{t('journal.insights.memoriesEmpty')}</AppText>
        </Card>
      )}
    </Column>
  );
}
