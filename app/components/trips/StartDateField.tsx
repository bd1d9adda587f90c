import { useTranslation } from 'react-i18next';
import { useUpdateTrip } from '../../hooks/trips/useUpdateTrip';
import { DateField } from '../common/DateField';

interface StartDateFieldProps {
  tripId: string;
  startDate: string | null;
  isInitiallyOpen?: boolean;
  onSaved?: () => void;
}

export function StartDateField({ tripId, startDate, isInitiallyOpen, onSaved }: StartDateFieldProps) {
  const { t } = useTranslation();
  const { saveTripFields } = useUpdateTrip(tripId);

  async function saveStartDate(date: string | null) {
    if (await saveTripFields(() => ({ startDate: date }))) onSaved?.();
  }

  return (
    <DateField
      label={t('planning.trip.startDate')}
      placeholder={t('board.noDate')}
      value={startDate}
      isInitiallyOpen={isInitiallyOpen}
      onChange={saveStartDate}
      onClear={() => saveStartDate(null)}
    />
  );
}
