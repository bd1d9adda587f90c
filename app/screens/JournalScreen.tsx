import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../components/common/Button';
import { EmptyState } from '../components/common/EmptyState';
import { RoundButton } from '../components/common/RoundButton';
import { ListScreen } from '../components/common/screen/ListScreen';
import { SearchField } from '../components/common/SearchField';
import { SectionTitle } from '../components/common/SectionTitle';
import { CategoryFilter } from '../components/journal/CategoryFilter';
import { DraftCard } from '../components/journal/DraftCard';
import { EntryCard } from '../components/journal/EntryCard';
import { PromptDeckCard } from '../components/journal/PromptDeckCard';
import { useLanguage } from '../contexts/LanguageContext';
import { useUserData } from '../contexts/UserDataContext';
import type { EntryFilter } from '../domain/journal/filterEntries';
import { useEntryDrafts } from '../hooks/journal/useEntryDrafts';
import { useFilteredEntries } from '../hooks/journal/useFilteredEntries';
import type { ScreenProps } from '../navigation/routes';
import type { JournalEntry } from '../types/userData';

const NO_FILTER: EntryFilter = { query: '', category: null };

const getEntryKey = (entry: JournalEntry) => entry.id;
const renderEntry = (entry: JournalEntry) => <EntryCard entry={entry} />;

export function JournalScreen({ navigation }: ScreenProps<'Journal'>) {
  const { t } = useTranslation();
  const { formatNumber } = useLanguage();
  const [filter, setFilter] = useState(NO_FILTER);
  // The field shows a keystroke at once, and the list follows in an interruptible render.
  const appliedFilter = useDeferredValue(filter);
  const entries = useFilteredEntries(appliedFilter);
  const entryCount = useUserData((data) => data.journal.length);
  const drafts = useEntryDrafts();
  const hasEntries = entryCount > 0;
  const isSearching = hasEntries && appliedFilter.query.trim() !== '';
  const isFiltered = isSearching || (hasEntries && appliedFilter.category !== null);

  function startEntry() {
    // A filter would hide the new entry on return.
    setFilter(NO_FILTER);
    navigation.navigate('EntryEditor');
  }

  return (
    <ListScreen
      sceneId="coast"
      // The picture and the footer give way to the results, which would be behind the keyboard.
      pictureSize={isSearching ? 'small' : 'regular'}
      title={t('journal.title')}
      subtitle={hasEntries ? t('journal.subtitle', { count: entryCount }) : t('journal.emptySubtitle')}
      headerAction={
        <RoundButton
          icon="stats-chart-outline"
          accessibilityLabel={t('journal.insights.title')}
          onPress={() => navigation.navigate('Insights')}
        />
      }
      listHeader={
        <>
          {hasEntries && (
            <>
              <SearchField
                label={t('journal.search')}
                query={filter.query}
                onChangeQuery={(query) => setFilter((current) => ({ ...current, query }))}
              />
              <CategoryFilter
                selectedCategory={filter.category}
                onSelect={(category) => setFilter((current) => ({ ...current, category }))}
              />
            </>
          )}
          {drafts.map((draft) => (
            <DraftCard key={draft.id} draft={draft} />
          ))}
          {!isFiltered && <PromptDeckCard />}
          {isFiltered && entries.length > 0 && (
            <SectionTitle
              icon="book"
              title={t('journal.resultsTitle')}
              detail={formatNumber(entries.length)}
            />
          )}
        </>
      }
      items={entries}
      getItemKey={getEntryKey}
      renderItem={renderEntry}
      initialItemCount={5}
      emptyState={
        isFiltered ? (
          <EmptyState
            icon="search"
            archetypeIds={['mountainReset', 'villageSlowTrip', 'oldTownWeekend']}
            title={t('journal.noMatchTitle')}
            message={t('journal.noMatchMessage')}
            secondaryAction={{ label: t('journal.showAllEntries'), onPress: () => setFilter(NO_FILTER) }}
          />
        ) : (
          <EmptyState
            icon="book"
            archetypeIds={['cityWander', 'lakeSilence', 'creativeEscape']}
            title={t('journal.emptyTitle')}
            message={t('journal.emptyMessage')}
          />
        )
      }
      footer={
        !isSearching && (
          <Button
            label={t('journal.newEntry')}
            icon="create-outline"
            onPress={startEntry}
            style={{ flex: 1 }}
          />
        )
      }
    />
  );
}
