import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { COLLECTION_ARTWORK, getScenarioArtwork, type SceneId } from '../../constants/artwork';
import { useCatalogText } from '../../hooks/useCatalogText';
import { useTrip } from '../../hooks/trips/useTrip';
import { SelectorCard } from './SelectorCard';
import { ThumbnailCard } from './ThumbnailCard';
import { TripList } from './TripList';

interface TripSelectorProps {
  sceneId: SceneId;
  toolTitle: string;
  tripId: string | undefined;
  /** Shown without a trip, on a card that opens Explore. */
  emptyMessage: string;
  onSelect: (tripId: string) => void;
}

export function TripSelector({ sceneId, toolTitle, tripId, emptyMessage, onSelect }: TripSelectorProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { getTripTitle } = useCatalogText();
  const trip = useTrip(tripId);

  if (!trip) {
    return (
      <ThumbnailCard
        artwork={COLLECTION_ARTWORK.longer}
        title={t('companion.trips.emptyTitle')}
        subtitle={emptyMessage}
        onPress={() => navigation.navigate('Explore')}
      />
    );
  }
  return (
    <SelectorCard
      artwork={getScenarioArtwork(trip.scenarioId)}
      label={t('companion.trips.selected')}
      value={getTripTitle(trip)}
      renderOptions={(closeOptions) => (
        <TripList
          sceneId={sceneId}
          title={toolTitle}
          selectedTripId={trip.id}
          onBack={closeOptions}
          onSelect={(selectedTripId) => {
            closeOptions();
            onSelect(selectedTripId);
          }}
        />
      )}
    />
  );
}
