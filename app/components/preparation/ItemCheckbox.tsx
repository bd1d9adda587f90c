import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/layout';
import { useItemChecked, useItemLabel } from '../../hooks/preparation/useChecklist';
import type { ChecklistItem } from '../../types/userData';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Checkbox } from '../common/Checkbox';
import { Row } from '../common/Stack';
import { PART_APPEARANCES } from './appearance';

interface ItemCheckboxProps {
  item: ChecklistItem;
  /** `essential` marks an essential item. `list` names the item's list. */
  badge?: 'essential' | 'list';
}

export function ItemCheckbox({ item, badge }: ItemCheckboxProps) {
  const { t } = useTranslation();
  const getLabel = useItemLabel();
  const [isChecked, setIsChecked] = useItemChecked(item);
  return (
    <Checkbox isChecked={isChecked} onChange={setIsChecked} style={styles.checkbox}>
      <Row isFlexible isWrapping gap={2} style={styles.content}>
        <AppText
          color={isChecked ? 'muted' : 'text'}
          style={[styles.label, isChecked && styles.checkedLabel]}
        >
          {getLabel(item)}
        </AppText>
        {badge === 'list' && (
          <Badge tone={PART_APPEARANCES[item.list].tone} label={t(`preparation.parts.${item.list}`)} />
        )}
        {badge === 'essential' && item.essential && (
          <Badge tone="warning" label={t('preparation.checklist.essential')} />
        )}
      </Row>
    </Checkbox>
  );
}

const styles = StyleSheet.create({
  checkbox: { flexGrow: 1, flexShrink: 1, minHeight: 50, paddingVertical: SPACING.sm },
  content: { justifyContent: 'space-between', columnGap: SPACING.xs },
  label: { maxWidth: '100%', fontSize: 15 },
  checkedLabel: { textDecorationLine: 'line-through' },
});
