import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { SPACING } from '../../constants/layout';
import { updateItem } from '../../domain/preparation/checklist';
import { getNameToStore } from '../../domain/preparation/forms';
import { isValidName } from '../../domain/text';
import { useItemLabel } from '../../hooks/preparation/useChecklist';
import { useDraft } from '../../hooks/useDraft';
import { useSilentSave } from '../../hooks/useSave';
import { MAX_LENGTHS, type ChecklistItem } from '../../types/userData';
import { AppText } from '../common/AppText';
import { Checkbox } from '../common/Checkbox';
import { Dialog } from '../common/Dialog';
import { Column } from '../common/Stack';
import { TextField } from '../common/TextField';

interface EditItemDialogProps {
  item: ChecklistItem;
  onClose: () => void;
}

const draftSchema = v.object({ name: v.string(), essential: v.boolean() });

export function EditItemDialog({ item, onClose }: EditItemDialogProps) {
  const { t } = useTranslation();
  const save = useSilentSave();
  const getLabel = useItemLabel();
  const [isSubmitted, setIsSubmitted] = useState(false);
  const { value, setValue, discardDraft } = useDraft(`item:${item.tripId}:${item.id}`, draftSchema, {
    name: getLabel(item),
    essential: item.essential,
  });
  const { name, essential } = value;
  const isNameValid = isValidName(name, MAX_LENGTHS.checklistLabel);

  async function saveItem(): Promise<boolean> {
    const label = getNameToStore(name, getLabel({ ...item, label: null }));
    const isSaved = await save((data, context) => updateItem(data, item.id, { label, essential }, context));
    if (isSaved) discardDraft();
    return isSaved;
  }

  function submitForm() {
    setIsSubmitted(true);
    return isNameValid ? saveItem() : undefined;
  }

  return (
    <Dialog
      title={t('preparation.checklist.editTitle')}
      confirmLabel={t('common.save')}
      onConfirm={submitForm}
      onCancel={discardDraft}
      onClose={onClose}
    >
      <TextField
        label={t('preparation.name')}
        value={name}
        lengthLimit={MAX_LENGTHS.checklistLabel}
        hasCounter
        error={isSubmitted && !isNameValid ? t('preparation.nameRequired') : undefined}
        onChangeText={(text) => setValue({ name: text, essential })}
      />
      <Checkbox
        isChecked={essential}
        onChange={(isChecked) => setValue({ name, essential: isChecked })}
        style={{ paddingHorizontal: SPACING.xxs }}
      >
        <Column isFlexible>
          <AppText preset="strong">{t('preparation.checklist.essential')}</AppText>
          <AppText preset="caption" color="muted">
            {t('preparation.checklist.essentialHint')}
          </AppText>
        </Column>
      </Checkbox>
    </Dialog>
  );
}
