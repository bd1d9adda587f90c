import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../contexts/LanguageContext';
import { useShowToast } from '../../contexts/ToastContext';
import { useRepository, useUserData } from '../../contexts/UserDataContext';
import { deleteCategory, getDefaultCurrency, saveCategory } from '../../domain/preparation/budget';
import { getTripRecords } from '../../domain/trips/tripRecords';
import type { BudgetCategory } from '../../types/userData';
import { useCatalogText } from '../useCatalogText';
import { useSave } from '../useSave';

export function useBudget(tripId: string) {
  const { device } = useLanguage();
  const categories = useUserData((data) => getTripRecords(data.budget, tripId));
  return { categories, defaultCurrency: getDefaultCurrency(categories, device.currencyCode) };
}

export function useCategoryName(): (category: Pick<BudgetCategory, 'name' | 'nameId'>) => string {
  const { getContentText } = useCatalogText();
  return ({ name, nameId }) => name ?? (nameId ? getContentText('preparation.suggestions', nameId) : '');
}

/** The returned function deletes a category and offers Undo. */
export function useDeleteCategory(): (category: BudgetCategory) => Promise<void> {
  const { t } = useTranslation();
  const repository = useRepository();
  const save = useSave();
  const showToast = useShowToast();
  const getCategoryName = useCategoryName();
  return async (category) => {
    const index = repository.getSnapshot().data.budget.findIndex(({ id }) => id === category.id);
    if (index === -1 || !(await save((data) => deleteCategory(data, category.id)))) return;
    const undoDeletion = () => void save((data, context) => saveCategory(data, category, context, index));
    showToast({
      message: t('preparation.deleted', { name: getCategoryName(category) }),
      action: { label: t('common.undo'), onPress: undoDeletion },
    });
  };
}
