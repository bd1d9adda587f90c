import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/layout';
import type { ChecklistSection } from '../../domain/preparation/checklistRows';
import { useChecklistItem, useDeleteItem, useItemLabel } from '../../hooks/preparation/useChecklist';
import type { ChecklistItem } from '../../types/userData';
import { RoundButton } from '../common/RoundButton';
import { Column, Row } from '../common/Stack';
import { ItemCheckbox } from './ItemCheckbox';

interface ChecklistRowProps {
  tripId: string;
  itemId: string;
  section: ChecklistSection;
  onEdit: (item: ChecklistItem) => void;
}

/** The React Compiler cannot cache the elements of a list's renderItem, so this component uses memo. */
export const ChecklistRow = memo(function ChecklistRow({
  tripId,
  itemId,
  section,
  onEdit,
}: ChecklistRowProps) {
  const { t } = useTranslation();
  const item = useChecklistItem(tripId, itemId);
  const getLabel = useItemLabel();
  const deleteItem = useDeleteItem();
  if (!item) return null;
  const name = getLabel(item);
  return (
    <Row gap={0} style={styles.row}>
      <Column isFlexible>
        <ItemCheckbox item={item} badge={section === 'unchecked' ? 'essential' : undefined} />
      </Column>
      <RoundButton
        icon="create-outline"
        variant="plain"
        accessibilityLabel={t('preparation.checklist.editItem', { name })}
        onPress={() => onEdit(item)}
      />
      <RoundButton
        icon="close"
        variant="plain"
        accessibilityLabel={t('preparation.checklist.deleteItem', { name })}
        onPress={() => deleteItem(item)}
      />
    </Row>
  );
});

const styles = StyleSheet.create({
  row: { marginRight: -SPACING.stack },
});
