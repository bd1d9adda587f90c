import { useState } from 'react';
import type { Trip } from '../../types/userData';
import { RoundButton } from '../common/RoundButton';
import { DeleteTripDialog } from './DeleteTripDialog';
import { RenameTripDialog } from './RenameTripDialog';
import { StartDateSheet } from './StartDateSheet';
import { TripMenuSheet, type TripMenuForm } from './TripMenuSheet';

interface TripMenuButtonProps {
  trip: Trip;
  accessibilityLabel: string;
  variant: 'glass' | 'plain';
  onDeleted?: () => void;
}

export function TripMenuButton({ trip, accessibilityLabel, variant, onDeleted }: TripMenuButtonProps) {
  const [overlay, setOverlay] = useState<TripMenuForm | 'menu' | null>(null);
  const closeOverlay = () => setOverlay(null);
  return (
    <>
      <RoundButton
        icon="ellipsis-horizontal"
        variant={variant}
        accessibilityLabel={accessibilityLabel}
        onPress={() => setOverlay('menu')}
      />
      {overlay === 'menu' && <TripMenuSheet trip={trip} onOpenForm={setOverlay} onClose={closeOverlay} />}
      {overlay === 'rename' && <RenameTripDialog trip={trip} onClose={closeOverlay} />}
      {overlay === 'startDate' && <StartDateSheet trip={trip} onClose={() => setOverlay('menu')} />}
      {overlay === 'delete' && <DeleteTripDialog trip={trip} onDeleted={onDeleted} onClose={closeOverlay} />}
    </>
  );
}
