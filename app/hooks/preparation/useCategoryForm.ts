import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { useLanguage } from '../../contexts/LanguageContext';
import { useServices } from '../../contexts/ServicesContext';
import { formatAmount } from '../../domain/amount';
import { createEmptyCategory, saveCategory, type CategoryFields } from '../../domain/preparation/budget';
import { getNameToStore, validateOptionalAmount } from '../../domain/preparation/forms';
import { fitsLength, isValidName } from '../../domain/text';
import { MAX_LENGTHS, type BudgetCategory } from '../../types/userData';
import { useAmountText } from './useAmountText';
import { useBudget, useCategoryName } from './useBudget';
import { useDraft } from '../useDraft';
import { useSilentSave } from '../useSave';

// The draft holds only edited fields, so an old draft does not undo an expense that was added since.
const draftSchema = v.object({
  id: v.string(),
  name: v.optional(v.string()),
  plannedText: v.optional(v.string()),
  spentText: v.optional(v.string()),
  currency: v.optional(v.string()),
});

/** Without `storedCategory`, the form creates a category. */
export function useCategoryForm(tripId: string, storedCategory?: BudgetCategory) {
  const { t } = useTranslation();
  const { localeTag } = useLanguage();
  const { createId } = useServices();
  const save = useSilentSave();
  const getCategoryName = useCategoryName();
  const { getAmountErrorText } = useAmountText();
  const { defaultCurrency } = useBudget(tripId);
  const [newCategoryId] = useState(createId);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const draft = useDraft(`category:${tripId}:${storedCategory?.id ?? 'new'}`, draftSchema, {
    id: newCategoryId,
  });

  const category =
    storedCategory ??
    createEmptyCategory({ id: draft.value.id, tripId, nameId: null, currency: defaultCurrency });
  const getAmountText = (amount: number) => (amount === 0 ? '' : formatAmount(amount, localeTag));
  const value = {
    name: getCategoryName(category),
    plannedText: getAmountText(category.planned),
    spentText: getAmountText(category.spent),
    currency: category.currency,
    ...draft.value,
  };
  const planned = validateOptionalAmount(value.plannedText, localeTag);
  const spent = validateOptionalAmount(value.spentText, localeTag);
  const isNameValid = isValidName(value.name, MAX_LENGTHS.budgetName);

  async function saveFields(fields: CategoryFields): Promise<boolean> {
    const isSaved = await save((data, context) => saveCategory(data, fields, context));
    if (isSaved) draft.discardDraft();
    return isSaved;
  }

  function submitForm() {
    setIsSubmitted(true);
    if (!isNameValid || planned.error || spent.error || !fitsLength(value.currency, MAX_LENGTHS.currency)) {
      return undefined;
    }
    return saveFields({
      ...category,
      name: getNameToStore(value.name, getCategoryName({ nameId: category.nameId, name: null })),
      planned: planned.amount,
      spent: spent.amount,
      currency: value.currency,
    });
  }

  return {
    value,
    nameError: isSubmitted && !isNameValid ? t('preparation.nameRequired') : undefined,
    plannedError: isSubmitted ? getAmountErrorText(planned.error) : undefined,
    spentError: isSubmitted ? getAmountErrorText(spent.error) : undefined,
    setFields: (fields: Partial<typeof value>) => draft.setValue({ ...draft.value, ...fields }),
    discardDraft: draft.discardDraft,
    submitForm,
  };
}
