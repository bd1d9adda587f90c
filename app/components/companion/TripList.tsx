import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getScenarioArtwork, type SceneId } from '../../constants/artwork';
import { useLanguage } from '../../contexts/LanguageContext';
import { useUserData } from '../../contexts/UserDataContext';
import { parseCalendarDate } from '../../domain/calendarDate';
import { sortTripsByRelevance } from '../../domain/companion/ordering';
import { useCatalogText } from '../../hooks/useCatalogText';
import { useNextTrip } from '../../hooks/trips/useTrip';
import type { Trip } from '../../types/userData';
import { ListScreen } from '../common/screen/ListScreen';
import { ThumbnailCard } from './ThumbnailCard';

interface TripListProps {
  sceneId: SceneId;
  title: string;
  /** Makes the trips the options of a group. */
  selectedTripId?: string;
  renderSummary?: (tripId: string) => ReactNode;
  emptyState?: ReactElement;
  onSelect: (tripId: string) => void;
  onBack?: () => void;
}

/** A whole screen that lists the saved trips, with the next trip first. */
export function TripList({ selectedTripId, renderSummary, onSelect, ...screenProps }: TripListProps) {
  const { t } = useTranslation();
  const { formatDate } = useLanguage();
  const { getTripTitle } = useCatalogText();
  const trips = useUserData((data) => data.trips);
  const nextTripId = useNextTrip()?.id;

  function renderTrip(trip: Trip) {
    const dateText = trip.startDate
      ? formatDate(parseCalendarDate(trip.startDate), 'full')
      : t('board.noDate');
    return (
      <ThumbnailCard
        artwork={getScenarioArtwork(trip.scenarioId)}
        overline={trip.id === nextTripId ? t('companion.hub.nextTrip') : undefined}
        title={getTripTitle(trip)}
        subtitle={`${t(`catalog.statuses.${trip.status}`)} · ${dateText}`}
        isSelected={selectedTripId === undefined ? undefined : trip.id === selectedTripId}
        onPress={() => onSelect(trip.id)}
      >
        {renderSummary?.(trip.id)}
      </ThumbnailCard>
    );
  }

  return (
    <ListScreen
      {...screenProps}
      pictureSize={trips.length === 0 ? 'large' : 'regular'}
      subtitle={trips.length === 0 ? undefined : t('companion.trips.choose')}
      items={sortTripsByRelevance(trips, nextTripId)}
      getItemKey={(trip) => trip.id}
      renderItem={renderTrip}
    />
  );
}
