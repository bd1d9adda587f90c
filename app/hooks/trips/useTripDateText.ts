import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../contexts/LanguageContext';
import { parseCalendarDate } from '../../domain/calendarDate';
import { getTripEndDate } from '../../domain/trips/nextTrip';
import type { Trip } from '../../types/userData';

/** Returns the trip's date, its date range, or "No date yet". */
export function useTripDateText(trip: Trip): string {
  const { t } = useTranslation();
  const { formatDate } = useLanguage();
  const endDate = getTripEndDate(trip);
  if (trip.startDate === null || endDate === null) return t('board.noDate');

  const startText = formatDate(parseCalendarDate(trip.startDate), 'weekdayShort');
  if (endDate === trip.startDate) return startText;
  return t('planning.trip.dateRange', {
    startDate: startText,
    endDate: formatDate(parseCalendarDate(endDate), 'weekdayShort'),
  });
}
