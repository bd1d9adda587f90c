import { useTranslation } from 'react-i18next';
import { useStepForm } from '../../hooks/plan/useStepForm';
import { TIMES_OF_DAY } from '../../types/plan';
import { MAX_LENGTHS, type Trip, type TripStep } from '../../types/userData';
import { Dialog } from '../common/Dialog';
import { TextField } from '../common/TextField';
import { ChipField } from './ChipField';

interface StepDialogProps {
  trip: Trip;
  day: number;
  /** Undefined adds a step. */
  step?: TripStep;
  onClose: () => void;
}

export function StepDialog({ trip, day, step, onClose }: StepDialogProps) {
  const { t } = useTranslation();
  const { form, isHeadingMissing, changeForm, submitForm, discardDraft } = useStepForm(trip, day, step);
  const dayOptions = trip.dayTitleIds.map((_, dayIndex) => ({
    value: dayIndex + 1,
    label: t('catalog.dayNumber', { day: dayIndex + 1 }),
  }));
  return (
    <Dialog
      title={step ? t('planning.stepForm.editTitle') : t('planning.editor.addStep')}
      confirmLabel={t('common.save')}
      onConfirm={submitForm}
      onCancel={discardDraft}
      onClose={onClose}
    >
      <TextField
        label={t('planning.stepForm.heading')}
        placeholder={t('planning.stepForm.headingPlaceholder')}
        value={form.heading}
        onChangeText={(heading) => changeForm({ heading })}
        lengthLimit={MAX_LENGTHS.stepHeading}
        error={isHeadingMissing ? t('planning.stepForm.headingRequired') : undefined}
        autoFocus={!step}
        returnKeyType="done"
      />
      <TextField
        label={t('planning.stepForm.description')}
        value={form.description}
        onChangeText={(description) => changeForm({ description })}
        lengthLimit={MAX_LENGTHS.stepNote}
        multiline
      />
      <ChipField
        label={t('planning.stepForm.timeOfDay')}
        options={TIMES_OF_DAY.map((value) => ({ value, label: t(`catalog.timesOfDay.${value}`) }))}
        selectedValue={form.timeOfDay}
        onSelect={(timeOfDay) => changeForm({ timeOfDay })}
      />
      {dayOptions.length > 1 && (
        <ChipField
          label={t('planning.stepForm.day')}
          options={dayOptions}
          selectedValue={form.day}
          onSelect={(selectedDay) => changeForm({ day: selectedDay })}
        />
      )}
    </Dialog>
  );
}
