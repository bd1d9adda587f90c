import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getScenarioArtwork, SCENE_BY_ARCHETYPE } from '../../constants/artwork';
import { useCatalogText } from '../../hooks/useCatalogText';
import { useTripDateText } from '../../hooks/trips/useTripDateText';
import type { Trip } from '../../types/userData';
import { Screen } from '../common/screen/Screen';
import { TripCompanionSection } from '../companion/TripCompanionSection';
import { TripJournalSection } from '../journal/TripJournalSection';
import { TripPlanSection } from '../plan/TripPlanSection';
import { TripPreparationSection } from '../preparation/TripPreparationSection';
import { StartDateSheet } from './StartDateSheet';
import { StatusStepper } from './StatusStepper';
import { TripDetailsSection } from './TripDetailsSection';
import { TripMenuButton } from './TripMenuButton';
import { TripNoteSection } from './TripNoteSection';

export function TripDetail({ trip }: { trip: Trip }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { getTripTitle } = useCatalogText();
  const dateText = useTripDateText(trip);
  const [isDateSheetOpen, setIsDateSheetOpen] = useState(false);
  return (
    <Screen
      sceneId={SCENE_BY_ARCHETYPE[trip.archetypeId]}
      artwork={getScenarioArtwork(trip.scenarioId)}
      title={getTripTitle(trip)}
      subtitle={`${t(`catalog.variants.${trip.variantKind}`)} · ${dateText}`}
      headerAction={
        <TripMenuButton
          trip={trip}
          variant="glass"
          accessibilityLabel={t('planning.menu.open')}
          onDeleted={() => navigation.goBack()}
        />
      }
    >
      <StatusStepper tripId={trip.id} status={trip.status} />
      {trip.status === 'Completed' && (
        <TripNoteSection tripId={trip.id} field="memoryNote" savedText={trip.memoryNote} />
      )}
      <TripPreparationSection tripId={trip.id} onSetStartDate={() => setIsDateSheetOpen(true)} />
      <TripDetailsSection trip={trip} />
      <TripPlanSection trip={trip} />
      <TripNoteSection tripId={trip.id} field="notes" savedText={trip.notes} />
      <TripCompanionSection tripId={trip.id} />
      <TripJournalSection tripId={trip.id} />
      {isDateSheetOpen && <StartDateSheet trip={trip} onClose={() => setIsDateSheetOpen(false)} />}
    </Screen>
  );
}
