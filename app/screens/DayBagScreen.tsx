import { useTranslation } from 'react-i18next';
import { DAY_BAG_PRESETS } from '../catalog/guides';
import { ListScreen } from '../components/common/screen/ListScreen';
import { DayBagAction } from '../components/companion/DayBagAction';
import { DayBagCard } from '../components/companion/DayBagCard';
import { TripSelector } from '../components/companion/TripSelector';
import { sortByArchetype } from '../domain/companion/ordering';
import { useSelectedTrip } from '../hooks/companion/useSelectedTrip';
import type { ScreenProps } from '../navigation/routes';

export function DayBagScreen({ route }: ScreenProps<'DayBag'>) {
  const { t } = useTranslation();
  const [trip, selectTrip] = useSelectedTrip(route.params?.tripId);
  const tripId = trip?.id;
  const archetypeId = trip?.archetypeId;
  const title = t('companion.tools.dayBag');
  return (
    <ListScreen
      sceneId="mountain"
      title={title}
      subtitle={t('companion.hints.dayBag')}
      listHeader={
        <TripSelector
          sceneId="mountain"
          toolTitle={title}
          tripId={tripId}
          emptyMessage={t('companion.trips.emptyDayBag')}
          onSelect={selectTrip}
        />
      }
      items={sortByArchetype(DAY_BAG_PRESETS, archetypeId)}
      initialItemCount={3}
      getItemKey={(preset) => preset.id}
      renderItem={(preset) => (
        <DayBagCard preset={preset} isSuggested={archetypeId && preset.archetypeIds.includes(archetypeId)}>
          {tripId && <DayBagAction key={tripId} tripId={tripId} presetId={preset.id} />}
        </DayBagCard>
      )}
    />
  );
}
