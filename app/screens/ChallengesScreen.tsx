import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MICRO_CHALLENGES } from '../catalog/guides';
import { EmptyState } from '../components/common/EmptyState';
import { ListScreen } from '../components/common/screen/ListScreen';
import { ChallengeCard, ChallengeOption } from '../components/companion/ChallengeCard';
import { ChallengeFilters, type ChallengeFilter } from '../components/companion/ChallengeFilters';
import { ChallengesFooter } from '../components/companion/ChallengesFooter';
import { TripSelector } from '../components/companion/TripSelector';
import { SPACING } from '../constants/layout';
import { filterByArchetype } from '../domain/companion/ordering';
import { useSelectedTrip } from '../hooks/companion/useSelectedTrip';
import { findChallenges } from '../hooks/companion/useTripGuides';
import type { ScreenProps } from '../navigation/routes';

function filterChallenges(filter: ChallengeFilter, attachedIds: string[] = []) {
  if (filter === 'attached') return findChallenges(attachedIds);
  return filter === 'all' ? MICRO_CHALLENGES : filterByArchetype(MICRO_CHALLENGES, filter);
}

export function ChallengesScreen({ route }: ScreenProps<'Challenges'>) {
  const { t } = useTranslation();
  const [trip, selectTrip] = useSelectedTrip(route.params?.tripId);
  const [chosenFilter, setChosenFilter] = useState<ChallengeFilter>();
  const tripId = trip?.id;
  const tripArchetypeId = trip?.archetypeId;
  const filter = chosenFilter ?? tripArchetypeId ?? 'all';
  // Undefined under the other filters, so that attaching a challenge does not re-render their lists.
  const attachedIds = filter === 'attached' ? trip?.challengeIds : undefined;
  const title = t('companion.tools.challenges');

  function changeTrip(selectedTripId: string) {
    selectTrip(selectedTripId);
    setChosenFilter(undefined);
  }

  return (
    <ListScreen
      sceneId="adventure"
      title={title}
      subtitle={t('companion.hints.challenges')}
      listHeader={
        <>
          <TripSelector
            sceneId="adventure"
            toolTitle={title}
            tripId={tripId}
            emptyMessage={t('companion.trips.emptyChallenges')}
            onSelect={changeTrip}
          />
          <ChallengeFilters
            key={tripId}
            tripArchetypeId={tripArchetypeId}
            filter={filter}
            onChange={setChosenFilter}
          />
        </>
      }
      items={filterChallenges(filter, attachedIds)}
      itemGap={SPACING.sm}
      getItemKey={(challenge) => challenge.id}
      renderItem={(challenge) =>
        tripId ? (
          <ChallengeOption key={tripId} challenge={challenge} tripId={tripId} />
        ) : (
          <ChallengeCard challenge={challenge} />
        )
      }
      emptyState={
        <EmptyState
          icon="trail-sign"
          title={t('companion.challenges.emptyTitle')}
          message={t('companion.challenges.emptyMessage')}
          secondaryAction={{
            label: t('companion.challenges.showSuggestions'),
            onPress: () => setChosenFilter(undefined),
          }}
        />
      }
      footer={tripId && <ChallengesFooter tripId={tripId} />}
    />
  );
}
