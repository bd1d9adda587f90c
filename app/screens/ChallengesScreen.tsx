import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MICRO_CHALLENGES } from '../catalog/guides';
import { ListScreen } from '../components/common/screen/ListScreen';
import { ChallengeCard, ChallengeOption } from '../components/companion/ChallengeCard';
import { ChallengesFooter } from '../components/companion/ChallengesFooter';
import { ChipGroup } from '../components/companion/ChipGroup';
import { TripSelector } from '../components/companion/TripSelector';
import { ARCHETYPE_ICONS } from '../constants/icons';
import { SPACING } from '../constants/layout';
import { filterByArchetype } from '../domain/companion/ordering';
import { useSelectedTrip } from '../hooks/useSelectedTrip';
import type { ScreenProps } from '../navigation/routes';
import { ARCHETYPE_IDS, type ArchetypeId } from '../types/catalog';

type MoodFilter = ArchetypeId | 'all';

export function ChallengesScreen({ route }: ScreenProps<'Challenges'>) {
  const { t } = useTranslation();
  const [trip, selectTrip] = useSelectedTrip(route.params?.tripId);
  const [chosenMood, setChosenMood] = useState<MoodFilter>();
  const tripId = trip?.id;
  const defaultMood: MoodFilter = trip?.archetypeId ?? 'all';
  const mood = chosenMood ?? defaultMood;
  const moods = [...new Set<MoodFilter>(['all', defaultMood, ...ARCHETYPE_IDS])];
  const title = t('companion.tools.challenges');

  function changeTrip(selectedTripId: string) {
    selectTrip(selectedTripId);
    setChosenMood(undefined);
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
          <ChipGroup
            key={tripId}
            label={t('companion.challenges.mood')}
            selectedValue={mood}
            onSelect={setChosenMood}
            options={moods.map((value) =>
              value === 'all'
                ? { value, label: t('companion.all') }
                : { value, label: t(`catalog.archetypes.${value}`), icon: ARCHETYPE_ICONS[value] },
            )}
          />
        </>
      }
      items={mood === 'all' ? MICRO_CHALLENGES : filterByArchetype(MICRO_CHALLENGES, mood)}
      itemGap={SPACING.sm}
      getItemKey={(challenge) => challenge.id}
      renderItem={(challenge) =>
        tripId ? (
          <ChallengeOption key={tripId} challenge={challenge} tripId={tripId} />
        ) : (
          <ChallengeCard challenge={challenge} />
        )
      }
      footer={tripId && <ChallengesFooter tripId={tripId} />}
    />
  );
}
