import { MissingTripScreen } from '../components/trips/MissingTripScreen';
import { TripDetail } from '../components/trips/TripDetail';
import { useTrip } from '../hooks/trips/useTrip';
import type { ScreenProps } from '../navigation/routes';

export function TripDetailScreen({ route }: ScreenProps<'TripDetail'>) {
  const trip = useTrip(route.params.tripId);
  return trip ? <TripDetail key={trip.id} trip={trip} /> : <MissingTripScreen />;
}
