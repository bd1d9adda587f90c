import { useTranslation } from 'react-i18next';
import { POINT_CATEGORY_ICONS } from '../../constants/icons';
import { getPointChoices, type PointChoice, type StepSlot } from '../../domain/trips/pointChoices';
import { usePlanEditing } from '../../hooks/plan/usePlanEditing';
import { usePointNames } from '../../hooks/plan/usePointNames';
import type { PointOfInterest } from '../../types/catalog';
import type { Trip } from '../../types/userData';
import { Card } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { Notice } from '../common/Notice';
import { SectionTitle } from '../common/SectionTitle';
import { Sheet } from '../common/Sheet';

interface PointPickerSheetProps {
  trip: Trip;
  points: PointOfInterest[];
  slot: StepSlot;
  onClose: () => void;
}

export function PointPickerSheet({ trip, points, slot, onClose }: PointPickerSheetProps) {
  const { t } = useTranslation();
  const { savePoint } = usePlanEditing(trip);
  const getPointNames = usePointNames(trip.scenarioId);
  const { indoor, outdoor } = getPointChoices(points, trip.steps, slot);
  const isSwap = trip.steps.some((step) => step.id === slot.id);

  function selectPoint(point: PointOfInterest) {
    onClose();
    void savePoint(point, slot);
  }

  function renderChoice({ point, plannedDay }: PointChoice) {
    const paceText =
      plannedDay === undefined
        ? t(`catalog.energies.${point.effort}`)
        : t('planning.places.alreadyPlanned', { day: plannedDay });
    return (
      <ListRow
        key={point.name}
        icon={POINT_CATEGORY_ICONS[point.category]}
        tone={point.tags.includes('indoor') ? 'link' : 'success'}
        title={getPointNames(point).heading}
        subtitle={`${t(`planning.places.durations.${point.duration}`)} · ${paceText}`}
        onPress={() => selectPoint(point)}
      />
    );
  }

  return (
    <Sheet title={isSwap ? t('planning.places.swapTitle') : t('planning.editor.addPlace')} onClose={onClose}>
      <SectionTitle icon="rainy" title={t('planning.places.indoor')} />
      {indoor.length > 0 ? (
        <Card>{indoor.map(renderChoice)}</Card>
      ) : (
        <Notice tone="link" icon="umbrella" message={t('planning.places.noIndoor')} />
      )}
      {outdoor.length > 0 && (
        <>
          <SectionTitle icon="sunny" title={t('planning.places.outdoor')} />
          <Card>{outdoor.map(renderChoice)}</Card>
        </>
      )}
    </Sheet>
  );
}
