import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getScenario } from '../../catalog/scenarios';
import { SCENE_BY_ARCHETYPE } from '../../constants/artwork';
import { useServices } from '../../contexts/ServicesContext';
import type { StepSlot } from '../../domain/trips/pointChoices';
import { useCatalogText } from '../../hooks/useCatalogText';
import type { Trip, TripStep } from '../../types/userData';
import { Notice } from '../common/Notice';
import { Screen } from '../common/screen/Screen';
import { AddStepButtons } from './AddStepButtons';
import { DayCard } from './DayCard';
import { EditableStep } from './EditableStep';
import { EmptyDayText } from './EmptyDayText';
import { PointPickerSheet } from './PointPickerSheet';
import { ResetPlanButton } from './ResetPlanButton';
import { StepDialog } from './StepDialog';

export function PlanEditor({ trip }: { trip: Trip }) {
  const { t } = useTranslation();
  const { createId } = useServices();
  const { getTripTitle } = useCatalogText();
  const [expandedStepId, setExpandedStepId] = useState<string | null>(null);
  const [formTarget, setFormTarget] = useState<{ day: number; step?: TripStep } | null>(null);
  const [pointSlot, setPointSlot] = useState<StepSlot | null>(null);
  const scenario = getScenario(trip.scenarioId);

  function renderDay(dayTitleId: string, dayIndex: number) {
    const day = dayIndex + 1;
    const steps = trip.steps.filter((step) => step.day === day);
    return (
      <DayCard key={day} day={day} dayTitleId={dayTitleId}>
        {steps.map((step) => (
          <EditableStep
            key={step.id}
            trip={trip}
            step={step}
            isExpanded={step.id === expandedStepId}
            canSwap={scenario !== undefined}
            onToggle={() => setExpandedStepId(step.id === expandedStepId ? null : step.id)}
            onEdit={() => setFormTarget({ day, step })}
            onSwap={() => setPointSlot(step)}
          />
        ))}
        {steps.length === 0 && <EmptyDayText />}
        <AddStepButtons
          day={day}
          canAddPoint={scenario !== undefined}
          onAddStep={() => setFormTarget({ day })}
          onAddPoint={() => setPointSlot({ id: createId(), day })}
        />
      </DayCard>
    );
  }

  return (
    <Screen
      sceneId={SCENE_BY_ARCHETYPE[trip.archetypeId]}
      title={t('planning.plan.edit')}
      subtitle={getTripTitle(trip)}
      headerAction={scenario && trip.isPlanEdited && <ResetPlanButton trip={trip} scenario={scenario} />}
    >
      <Notice tone="link" icon="hand-left" message={t('planning.editor.hint')} />
      {trip.dayTitleIds.map(renderDay)}
      {formTarget && <StepDialog trip={trip} {...formTarget} onClose={() => setFormTarget(null)} />}
      {pointSlot && scenario && (
        <PointPickerSheet
          trip={trip}
          points={scenario.pointsOfInterest}
          slot={pointSlot}
          onClose={() => setPointSlot(null)}
        />
      )}
    </Screen>
  );
}
