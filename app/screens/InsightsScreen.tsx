import { useTranslation } from 'react-i18next';
import { ActionCard } from '../components/common/ActionCard';
import { EmptyState } from '../components/common/EmptyState';
import { FadeIn } from '../components/common/FadeIn';
import { Screen } from '../components/common/screen/Screen';
import { CategoryChart } from '../components/journal/insights/CategoryChart';
import { Memories } from '../components/journal/insights/Memories';
import { PatternsCard } from '../components/journal/insights/PatternsCard';
import { TagCounts } from '../components/journal/insights/TagCounts';
import { ARCHETYPE_ICONS } from '../constants/icons';
import { useUserData } from '../contexts/UserDataContext';
import { getInsights, MIN_INSIGHT_ENTRY_COUNT } from '../domain/journal/insights';
import type { ScreenProps } from '../navigation/routes';
import type { ArchetypeId } from '../types/catalog';

export function InsightsScreen({ navigation }: ScreenProps<'Insights'>) {
  const { t } = useTranslation();
  const entries = useUserData((data) => data.journal);
  const trips = useUserData((data) => data.trips);
  const insights = getInsights(entries, trips);

  if (!insights) {
    return (
      <Screen
        sceneId="creative"
        pictureSize="large"
        title={t('journal.insights.title')}
        subtitle={t('journal.insights.emptySubtitle')}
      >
        <EmptyState
          icon="stats-chart"
          archetypeIds={['coastalBreak', 'forestHideaway', 'cityWander']}
          title={t('journal.insights.tooFewTitle')}
          message={t('journal.insights.tooFewMessage', { count: MIN_INSIGHT_ENTRY_COUNT - entries.length })}
          action={{
            label: t('journal.newEntry'),
            icon: 'create-outline',
            onPress: () => navigation.navigate('EntryEditor'),
          }}
        />
      </Screen>
    );
  }

  const topArchetypeId = insights.repeatPatterns[0]?.archetypeId;
  const openIdeas = (archetypeId: ArchetypeId) =>
    navigation.navigate('ScenarioList', { listId: archetypeId });

  return (
    <Screen
      sceneId="creative"
      title={t('journal.insights.title')}
      subtitle={t('journal.insights.subtitle', { count: entries.length })}
    >
      <FadeIn>
        <TagCounts counts={insights.tagCounts} />
      </FadeIn>
      <FadeIn index={1}>
        <PatternsCard
          repeatPatterns={insights.repeatPatterns}
          avoidPatterns={insights.avoidPatterns}
          onOpenIdeas={openIdeas}
        />
      </FadeIn>
      <FadeIn index={2}>
        <CategoryChart counts={insights.categoryCounts} />
      </FadeIn>
      <FadeIn index={3}>
        <Memories trips={insights.memoryTrips} entries={insights.memoryEntries} />
      </FadeIn>
      {topArchetypeId && (
        <ActionCard
          icon={ARCHETYPE_ICONS[topArchetypeId]}
          overline={t('journal.insights.ideasOverline')}
          title={t(`catalog.archetypes.${topArchetypeId}`)}
          subtitle={t('journal.insights.ideasSubtitle')}
          onPress={() => openIdeas(topArchetypeId)}
        />
      )}
    </Screen>
  );
}
