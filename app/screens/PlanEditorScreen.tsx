import { PlanEditor } from '../components/plan/PlanEditor';
import { MissingTripScreen } from '../components/trips/MissingTripScreen';
import { useTrip } from '../hooks/trips/useTrip';
import type { ScreenProps } from '../navigation/routes';

export function PlanEditorScreen({ route }: ScreenProps<'PlanEditor'>) {
  const trip = useTrip(route.params.tripId);
  return trip ? <PlanEditor key={trip.id} trip={trip} /> : <MissingTripScreen />;
}
