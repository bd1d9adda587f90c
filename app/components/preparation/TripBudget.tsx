import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/layout';
import { getCurrencyTotals } from '../../domain/preparation/budget';
import { useBudget } from '../../hooks/preparation/useBudget';
import { useCatalogText } from '../../hooks/useCatalogText';
import type { BudgetCategory, Trip } from '../../types/userData';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { ListScreen } from '../common/screen/ListScreen';
import { SectionTitle } from '../common/SectionTitle';
import { Row } from '../common/Stack';
import { AddExpenseDialog } from './AddExpenseDialog';
import { BudgetRow } from './BudgetRow';
import { CardSegment } from './CardSegment';
import { CategoryDialog } from './CategoryDialog';
import { CategorySuggestions } from './CategorySuggestions';
import { CurrencyDialog } from './CurrencyDialog';
import { CurrencySummary } from './CurrencySummary';

type OpenDialog =
  | { kind: 'expense' }
  | { kind: 'category'; category?: BudgetCategory }
  | { kind: 'currency'; currency: string };

export function TripBudget({ trip }: { trip: Trip }) {
  const { t } = useTranslation();
  const { getTripTitle } = useCatalogText();
  const { categories } = useBudget(trip.id);
  const [dialog, setDialog] = useState<OpenDialog | null>(null);
  const closeDialog = () => setDialog(null);
  const isEmpty = categories.length === 0;

  const summary = (
    <>
      {getCurrencyTotals(categories).map((total) => (
        <CurrencySummary
          key={total.currency}
          total={total}
          tripCategories={categories}
          onChangeCurrency={() => setDialog({ kind: 'currency', currency: total.currency })}
        />
      ))}
      <SectionTitle
        icon="wallet"
        title={t('preparation.budget.categories')}
        detail={t('preparation.budget.tapToEdit')}
      />
    </>
  );

  const footer = (
    <Row isFlexible gap={SPACING.sm} style={styles.footer}>
      <Button
        label={t('preparation.budget.addCategory')}
        variant={isEmpty ? 'primary' : 'soft'}
        onPress={() => setDialog({ kind: 'category' })}
        style={styles.button}
      />
      <Button
        label={t('preparation.expense.title')}
        variant={isEmpty ? 'soft' : 'primary'}
        onPress={() => setDialog({ kind: 'expense' })}
        style={styles.button}
      />
    </Row>
  );

  return (
    <>
      <ListScreen
        sceneId="oldtown"
        title={t('preparation.parts.budget')}
        subtitle={getTripTitle(trip)}
        listHeader={
          isEmpty ? (
            <EmptyState
              icon="wallet"
              archetypeIds={['villageSlowTrip', 'cityWander', 'coastalBreak']}
              title={t('preparation.budget.emptyTitle')}
              message={t('preparation.budget.emptyMessage')}
            />
          ) : (
            summary
          )
        }
        items={categories}
        getItemKey={(category) => category.id}
        renderItem={(category, index) => (
          <CardSegment isFirst={index === 0} isLast={index === categories.length - 1}>
            <BudgetRow
              category={category}
              index={index}
              onPress={() => setDialog({ kind: 'category', category })}
            />
          </CardSegment>
        )}
        itemGap={0}
        listFooter={<CategorySuggestions tripId={trip.id} />}
        footer={footer}
      />
      {dialog?.kind === 'expense' && <AddExpenseDialog tripId={trip.id} onClose={closeDialog} />}
      {dialog?.kind === 'category' && (
        <CategoryDialog tripId={trip.id} category={dialog.category} onClose={closeDialog} />
      )}
      {dialog?.kind === 'currency' && (
        <CurrencyDialog tripId={trip.id} currency={dialog.currency} onClose={closeDialog} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  footer: { alignItems: 'stretch' },
  button: { flex: 1, paddingHorizontal: SPACING.sm },
});
