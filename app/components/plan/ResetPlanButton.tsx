import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useShowToast } from '../../contexts/ToastContext';
import { replacePlan } from '../../domain/trips/replacePlan';
import { useItemLabel } from '../../hooks/preparation/useChecklist';
import { useSilentSave } from '../../hooks/useSave';
import type { Scenario } from '../../types/catalog';
import type { Trip } from '../../types/userData';
import { Dialog } from '../common/Dialog';
import { RoundButton } from '../common/RoundButton';

interface ResetPlanButtonProps {
  trip: Trip;
  scenario: Scenario;
}

export function ResetPlanButton({ trip, scenario }: ResetPlanButtonProps) {
  const { t } = useTranslation();
  const saveSilently = useSilentSave();
  const showToast = useShowToast();
  const getLabel = useItemLabel();
  const [isConfirming, setIsConfirming] = useState(false);

  async function resetPlan() {
    const isSaved = await saveSilently((data, context) =>
      replacePlan(data, trip.id, scenario, trip.variantKind, getLabel, context),
    );
    if (isSaved) showToast({ message: t('planning.editor.resetDone') });
    return isSaved;
  }

  return (
    <>
      <RoundButton
        icon="refresh"
        accessibilityLabel={t('planning.editor.reset')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <Dialog
          icon="refresh"
          title={t('planning.editor.resetTitle')}
          message={t('planning.variant.replaceMessage')}
          confirmLabel={t('planning.variant.replace')}
          onConfirm={resetPlan}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
