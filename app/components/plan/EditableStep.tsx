import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/layout';
import { canMoveStep } from '../../domain/trips/planSteps';
import { usePlanEditing } from '../../hooks/plan/usePlanEditing';
import type { Trip, TripStep } from '../../types/userData';
import { Icon } from '../common/Icon';
import { PressableScale } from '../common/PressableScale';
import { Column } from '../common/Stack';
import { StepRow } from './StepRow';
import { StepToolbar } from './StepToolbar';

interface EditableStepProps {
  trip: Trip;
  step: TripStep;
  isExpanded: boolean;
  canSwap: boolean;
  onToggle: () => void;
  onEdit: () => void;
  onSwap: () => void;
}

export function EditableStep({
  trip,
  step,
  isExpanded,
  canSwap,
  onToggle,
  onEdit,
  onSwap,
}: EditableStepProps) {
  const { t } = useTranslation();
  const { saveMove, saveDeletion } = usePlanEditing(trip);
  return (
    <>
      <PressableScale aria-expanded={isExpanded} onPress={onToggle} style={styles.step}>
        <Column isFlexible>
          <StepRow scenarioId={trip.scenarioId} step={step} isLast isChecked={step.checked} />
        </Column>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color={isExpanded ? 'accent' : 'muted'} />
      </PressableScale>
      {isExpanded && (
        <StepToolbar
          actions={[
            {
              icon: 'arrow-up',
              label: t('planning.editor.earlier'),
              isDisabled: !canMoveStep(trip, step, 'earlier'),
              onPress: () => saveMove(step, 'earlier'),
            },
            {
              icon: 'arrow-down',
              label: t('planning.editor.later'),
              isDisabled: !canMoveStep(trip, step, 'later'),
              onPress: () => saveMove(step, 'later'),
            },
            { icon: 'pencil', label: t('planning.editor.edit'), onPress: onEdit },
            {
              icon: 'swap-horizontal',
              label: t('planning.editor.swap'),
              isDisabled: !canSwap,
              onPress: onSwap,
            },
            { icon: 'trash', label: t('common.delete'), onPress: () => saveDeletion(step) },
          ]}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: SPACING.xs, paddingVertical: SPACING.sm },
});
