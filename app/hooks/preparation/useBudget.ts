import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../contexts/LanguageContext';
import { useRepository, useUserData } from '../../contexts/UserDataContext';
import {
  deleteCategory,
  getDefaultCurrency,
  getUnusedSuggestionIds,
  saveCategory,
} from '../../domain/preparation/budget';
import { getTripRecords } from '../../domain/trips/tripRecords';
import type { BudgetCategory } from '../../types/userData';
import { useCatalogText } from '../useCatalogText';
import { useSave, useSilentSave } from '../useSave';
import { useShowUndo } from '../useShowUndo';

export function useBudget(tripId: string) {
  const { device } = useLanguage();
  const categories = useUserData((data) => getTripRecords(data.budget, tripId));
  const getCategoryName = useCategoryName();
  const usedNames = categories.map((category) => getCategoryName(category).toLowerCase());
  return {
    categories,
    defaultCurrency: getDefaultCurrency(categories, device.currencyCode),
    /** The suggestions that the trip lacks, also under a name that the user typed. */
    suggestionIds: getUnusedSuggestionIds(categories).filter(
      (nameId) => !usedNames.includes(getCategoryName({ nameId, name: null }).toLowerCase()),
    ),
  };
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
  const saveSilently = useSilentSave();
  const showUndo = useShowUndo();
  const getCategoryName = useCategoryName();
  return async (category) => {
    const index = repository.getSnapshot().data.budget.findIndex(({ id }) => id === category.id);
    if (index === -1 || !(await save((data) => deleteCategory(data, category.id)))) return;
    showUndo(t('preparation.deleted', { name: getCategoryName(category) }), () =>
      saveSilently((data, context) => saveCategory(data, category, context, index)),
    );
  };
}
