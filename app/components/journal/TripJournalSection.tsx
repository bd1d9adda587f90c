import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SPACING } from '../../constants/layout';
import { useUserData } from '../../contexts/UserDataContext';
import { sortEntries } from '../../domain/journal/sortEntries';
import { getTripRecords } from '../../domain/trips/tripRecords';
import { useEntryDrafts } from '../../hooks/journal/useEntryDrafts';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { SectionTitle } from '../common/SectionTitle';
import { Column } from '../common/Stack';
import { DraftCard } from './DraftCard';
import { EntryCard } from './EntryCard';

const INITIAL_ENTRY_COUNT = 3;
const PAGE_SIZE = 10;

export function TripJournalSection({ tripId }: { tripId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const entries = useUserData((data) => getTripRecords(data.journal, tripId));
  const drafts = useEntryDrafts().filter((draft) => draft.tripId === tripId);
  const [visibleCount, setVisibleCount] = useState(INITIAL_ENTRY_COUNT);
  const hasEntries = entries.length > 0;
  return (
    <Column gap={SPACING.stack}>
      <SectionTitle
        icon="book"
        title={t('journal.title')}
        detail={hasEntries ? t('home.entryCount', { count: entries.length }) : undefined}
      />
      {drafts.map((draft) => (
        <DraftCard key={draft.id} draft={draft} />
      ))}
      {sortEntries(entries)
        .slice(0, visibleCount)
        .map((entry) => (
          <EntryCard key={entry.id} entry={entry} isTripHidden />
        ))}
      {entries.length > visibleCount && (
        <Button
          label={t('journal.trip.showMore')}
          variant="plain"
          isCompact
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
      <Card isSmall>
        <ListRow
          icon="create"
          title={t('journal.trip.write')}
          subtitle={hasEntries ? undefined : t('journal.trip.emptyMessage')}
          onPress={() => navigation.navigate('EntryEditor', { tripId })}
        />
      </Card>
    </Column>
  );
}
