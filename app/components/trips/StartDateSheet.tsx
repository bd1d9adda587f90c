import { useTranslation } from 'react-i18next';
import type { Trip } from '../../types/userData';
import { Card } from '../common/Card';
import { Sheet } from '../common/Sheet';
import { StartDateField } from './StartDateField';

interface StartDateSheetProps {
  trip: Trip;
  onClose: () => void;
}

export function StartDateSheet({ trip, onClose }: StartDateSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet title={t('planning.trip.pickDateTitle')} onClose={onClose}>
      <Card isSmall>
        <StartDateField tripId={trip.id} startDate={trip.startDate} isInitiallyOpen onSaved={onClose} />
      </Card>
    </Sheet>
  );
}
