import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/layout';
import { useDeleteCategory } from '../../hooks/preparation/useBudget';
import { useCategoryForm } from '../../hooks/preparation/useCategoryForm';
import { MAX_LENGTHS, type BudgetCategory } from '../../types/userData';
import { Button } from '../common/Button';
import { Dialog } from '../common/Dialog';
import { Column, Row } from '../common/Stack';
import { TextField } from '../common/TextField';
import { AmountField, CurrencyField } from './BudgetFields';

interface CategoryDialogProps {
  tripId: string;
  /** Without it, the dialog adds a category. */
  category?: BudgetCategory;
  onClose: () => void;
}

export function CategoryDialog({ tripId, category, onClose }: CategoryDialogProps) {
  const { t } = useTranslation();
  const deleteCategory = useDeleteCategory();
  const form = useCategoryForm(tripId, category);
  const { value, setFields } = form;

  function closeAndDelete(storedCategory: BudgetCategory) {
    form.discardDraft();
    onClose();
    void deleteCategory(storedCategory);
  }

  return (
    <Dialog
      title={category ? t('preparation.budget.editCategory') : t('preparation.budget.addCategory')}
      confirmLabel={t('common.save')}
      onConfirm={form.submitForm}
      onCancel={form.discardDraft}
      onClose={onClose}
    >
      <TextField
        autoFocus={!category}
        label={t('preparation.name')}
        value={value.name}
        lengthLimit={MAX_LENGTHS.budgetName}
        error={form.nameError}
        onChangeText={(name) => setFields({ name })}
      />
      <Row isWrapping gap={SPACING.md} style={styles.amounts}>
        <Column style={styles.amount}>
          <AmountField
            autoFocus={category?.planned === 0}
            label={t('preparation.budget.planned')}
            value={value.plannedText}
            error={form.plannedError}
            onChangeText={(plannedText) => setFields({ plannedText })}
          />
        </Column>
        <Column style={styles.amount}>
          <AmountField
            label={t('preparation.budget.spent')}
            value={value.spentText}
            error={form.spentError}
            onChangeText={(spentText) => setFields({ spentText })}
          />
        </Column>
      </Row>
      <CurrencyField value={value.currency} onChangeText={(currency) => setFields({ currency })} />
      {category && (
        <Button
          label={t('preparation.budget.deleteCategory')}
          icon="trash-outline"
          variant="plain"
          isCompact
          onPress={() => closeAndDelete(category)}
        />
      )}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  amounts: { alignItems: 'flex-start' },
  amount: { flexGrow: 1, flexBasis: 120 },
});
