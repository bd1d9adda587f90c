import { FadeIn } from '../components/common/FadeIn';
import { StorageNotice } from '../components/common/StorageNotice';
import { CurrentMood } from '../components/home/CurrentMood';
import { GreetingHeader } from '../components/home/GreetingHeader';
import { HomeLayout } from '../components/home/HomeLayout';
import { HubGrid } from '../components/home/HubGrid';
import { NextTripCard } from '../components/home/NextTripCard';
import { QuizInvitation } from '../components/home/QuizInvitation';
import { Shortcuts } from '../components/home/Shortcuts';
import { SCENE_BY_ARCHETYPE } from '../constants/artwork';
import { useUserData } from '../contexts/UserDataContext';

export function HomeScreen() {
  const moodId = useUserData((data) => data.quizResults.at(-1)?.primaryId);
  const hasTrips = useUserData((data) => data.trips.length > 0);
  return (
    <HomeLayout
      sceneId={moodId ? SCENE_BY_ARCHETYPE[moodId] : 'mountain'}
      hasScrim={moodId !== undefined}
      header={
        <>
          <GreetingHeader isFirstRun={!moodId && !hasTrips} />
          <StorageNotice />
        </>
      }
    >
      <FadeIn>{moodId ? <CurrentMood archetypeId={moodId} /> : <QuizInvitation />}</FadeIn>
      <NextTripCard />
      <FadeIn index={1}>
        <Shortcuts />
      </FadeIn>
      <FadeIn index={2}>
        <HubGrid />
      </FadeIn>
    </HomeLayout>
  );
}
