import { SPACING } from '../../constants/layout';
import { useTrip } from '../../hooks/trips/useTrip';
import { useOpenPart, useTripAudit } from '../../hooks/preparation/useTripAudit';
import type { Trip } from '../../types/userData';
import { Column } from '../common/Stack';
import { NextActionCard } from './NextActionCard';
import { PreparationTiles } from './PreparationTiles';
import { ReadinessCard } from './ReadinessCard';

interface TripPreparationSectionProps {
  tripId: string;
  /** Called when the next best action is the start date and the user presses it. */
  onSetStartDate: () => void;
}

export function TripPreparationSection({ tripId, onSetStartDate }: TripPreparationSectionProps) {
  const trip = useTrip(tripId);
  return trip ? <PreparationCards trip={trip} onSetStartDate={onSetStartDate} /> : null;
}

function PreparationCards({ trip, onSetStartDate }: { trip: Trip; onSetStartDate: () => void }) {
  const audit = useTripAudit(trip);
  const openPart = useOpenPart(trip.id, onSetStartDate);
  return (
    <Column gap={SPACING.stack}>
      <ReadinessCard trip={trip} points={audit.points} />
      {trip.status !== 'Completed' && <NextActionCard audit={audit} onOpenPart={openPart} />}
      <PreparationTiles tripId={trip.id} audit={audit} />
    </Column>
  );
}
