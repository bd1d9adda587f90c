import { useNavigation } from '@react-navigation/native';
import { useUserData } from '../../contexts/UserDataContext';
import { auditTrip, type TripAudit } from '../../domain/preparation/audit';
import type { ReadinessPart } from '../../domain/trips/readiness';
import type { Trip } from '../../types/userData';

export function useTripAudit(trip: Trip): TripAudit {
  const checklist = useUserData((data) => data.checklist);
  const budget = useUserData((data) => data.budget);
  return auditTrip(trip, { checklist, budget });
}

/** The start date has no screen of its own, so that part calls `onSetStartDate`. */
export function useOpenPart(tripId: string, onSetStartDate: () => void): (part: ReadinessPart) => void {
  const navigation = useNavigation();
  return (part) => {
    if (part === 'startDate') onSetStartDate();
    else if (part === 'budget') navigation.navigate('Budget', { tripId });
    else navigation.navigate('Checklist', { tripId, list: part });
  };
}
