import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/layout';
import { useCategoryName } from '../../hooks/preparation/useBudget';
import { useExpenseForm } from '../../hooks/preparation/useExpenseForm';
import { AppText } from '../common/AppText';
import { Chip } from '../common/Chip';
import { Dialog } from '../common/Dialog';
import { Notice } from '../common/Notice';
import { Column, Row } from '../common/Stack';
import { getCategoryIcon } from './appearance';
import { AmountField, CurrencyField } from './BudgetFields';

interface AddExpenseDialogProps {
  tripId: string;
  onClose: () => void;
}

/** Offers the trip's categories, then the suggestions that it lacks, so it works without a budget. */
export function AddExpenseDialog({ tripId, onClose }: AddExpenseDialogProps) {
  const { t } = useTranslation();
  const getCategoryName = useCategoryName();
  const form = useExpenseForm(tripId);
  const { value, selectedOption, setFields } = form;
  return (
    <Dialog
      title={t('preparation.expense.title')}
      confirmLabel={t('preparation.expense.confirm')}
      onConfirm={form.submitForm}
      onCancel={form.discardDraft}
      onClose={onClose}
    >
      <AmountField
        autoFocus
        label={t('preparation.expense.amount')}
        value={value.amountText}
        currency={selectedOption.category.currency}
        error={form.amountError}
        onChangeText={(amountText) => setFields({ amountText })}
      />
      <Column gap={SPACING.xs}>
        <AppText preset="label" color="muted" style={styles.label}>
          {t('preparation.expense.category')}
        </AppText>
        <Row isWrapping gap={SPACING.xs} role="radiogroup" aria-label={t('preparation.expense.category')}>
          {form.options.map(({ key, category }) => (
            <Chip
              key={key}
              label={getCategoryName(category)}
              icon={getCategoryIcon(category.nameId)}
              isSelected={key === selectedOption.key}
              onPress={() => setFields({ optionKey: key })}
            />
          ))}
        </Row>
      </Column>
      {selectedOption.isNew && (
        <CurrencyField value={value.currency} onChangeText={(currency) => setFields({ currency })} />
      )}
      {form.newTotalText && <Notice tone="link" icon="calculator" message={form.newTotalText} />}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  label: { paddingHorizontal: SPACING.xxs },
});
