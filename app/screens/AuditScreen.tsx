import { TripAudit } from '../components/preparation/TripAudit';
import { MissingTripScreen } from '../components/trips/MissingTripScreen';
import { useTrip } from '../hooks/trips/useTrip';
import type { ScreenProps } from '../navigation/routes';

export function AuditScreen({ route }: ScreenProps<'Audit'>) {
  const trip = useTrip(route.params.tripId);
  return trip ? <TripAudit key={trip.id} trip={trip} /> : <MissingTripScreen />;
}
