import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { useLanguage } from '../../contexts/LanguageContext';
import { useServices } from '../../contexts/ServicesContext';
import { useShowToast } from '../../contexts/ToastContext';
import { normalizeCurrency } from '../../domain/amount';
import { addExpense, createEmptyCategory, type CategoryFields } from '../../domain/preparation/budget';
import { validateExpense } from '../../domain/preparation/forms';
import { fitsLength } from '../../domain/text';
import { MAX_LENGTHS } from '../../types/userData';
import { useAmountText } from './useAmountText';
import { useBudget, useCategoryName } from './useBudget';
import { useDraft } from '../useDraft';
import { useSilentSave } from '../useSave';

const draftSchema = v.object({
  amountText: v.string(),
  /** The id of a stored category, or of a suggestion. */
  optionKey: v.nullable(v.string()),
  /** These two are for the category that a suggestion creates. */
  newCategoryId: v.string(),
  currency: v.string(),
});

export function useExpenseForm(tripId: string) {
  const { t } = useTranslation();
  const { localeTag } = useLanguage();
  const { createId } = useServices();
  const save = useSilentSave();
  const showToast = useShowToast();
  const getCategoryName = useCategoryName();
  const { getMoneyText, getAmountErrorText } = useAmountText();
  const { categories, defaultCurrency, suggestionIds } = useBudget(tripId);
  const [newCategoryId] = useState(createId);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const { value, setValue, discardDraft } = useDraft(`expense:${tripId}`, draftSchema, {
    amountText: '',
    optionKey: null,
    newCategoryId,
    currency: defaultCurrency,
  });

  const currency = normalizeCurrency(value.currency);
  const options = [
    ...categories.map((category) => ({ key: category.id, category, isNew: false })),
    ...suggestionIds.map((nameId) => ({
      key: nameId,
      category: createEmptyCategory({ id: value.newCategoryId, tripId, nameId, currency }),
      isNew: true,
    })),
  ];
  const selectedOption = options.find(({ key }) => key === value.optionKey) ?? options[0];
  if (!selectedOption) throw new RangeError('options has neither a category nor a suggestion');
  const { category } = selectedOption;
  const { amount, error } = validateExpense(value.amountText, category.spent, localeTag);
  const name = getCategoryName(category);

  async function saveExpense(target: CategoryFields, expense: number): Promise<boolean> {
    if (!(await save((data, context) => addExpense(data, target, expense, context)))) return false;
    discardDraft();
    showToast({
      message: t('preparation.expense.added', { name, amount: getMoneyText(expense, target.currency) }),
    });
    return true;
  }

  function submitForm() {
    setIsSubmitted(true);
    if (amount === null || !fitsLength(category.currency, MAX_LENGTHS.currency)) return undefined;
    return saveExpense(category, amount);
  }

  return {
    value,
    options,
    selectedOption,
    amountError: isSubmitted ? getAmountErrorText(error) : undefined,
    newTotalText:
      amount === null
        ? null
        : t('preparation.expense.newTotal', {
            name,
            amount: getMoneyText(category.spent + amount, category.currency),
          }),
    setFields: (fields: Partial<typeof value>) => setValue({ ...value, ...fields }),
    discardDraft,
    submitForm,
  };
}
