import { TripChecklist } from '../components/preparation/TripChecklist';
import { MissingTripScreen } from '../components/trips/MissingTripScreen';
import { useTrip } from '../hooks/trips/useTrip';
import type { ScreenProps } from '../navigation/routes';

export function ChecklistScreen({ route }: ScreenProps<'Checklist'>) {
  const { tripId, list } = route.params;
  const trip = useTrip(tripId);
  return trip ? <TripChecklist key={`${tripId}:${list}`} trip={trip} list={list} /> : <MissingTripScreen />;
}
