import { TripBudget } from '../components/preparation/TripBudget';
import { MissingTripScreen } from '../components/trips/MissingTripScreen';
import { useTrip } from '../hooks/trips/useTrip';
import type { ScreenProps } from '../navigation/routes';

export function BudgetScreen({ route }: ScreenProps<'Budget'>) {
  const trip = useTrip(route.params.tripId);
  return trip ? <TripBudget key={trip.id} trip={trip} /> : <MissingTripScreen />;
}
