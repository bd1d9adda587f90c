import { useState } from 'react';
import { useUserData } from '../../contexts/UserDataContext';
import type { Trip } from '../../types/userData';
import { useNextTrip, useTrip } from '../trips/useTrip';

/** The user's choice, else the trip with `initialTripId`, else the next trip, else the newest trip. */
export function useSelectedTrip(
  initialTripId: string | undefined,
): [Trip | undefined, (tripId: string) => void] {
  const [chosenTripId, setChosenTripId] = useState<string>();
  const chosenTrip = useTrip(chosenTripId ?? initialTripId);
  const nextTrip = useNextTrip();
  const newestTrip = useUserData((data) => data.trips.at(-1));
  return [chosenTrip ?? nextTrip ?? newestTrip, setChosenTripId];
}
