import { useLanguage } from '../contexts/LanguageContext';
import { useUserData } from '../contexts/UserDataContext';
import { getDefaultCurrency } from '../domain/preparation/budget';
import { getTripRecords } from '../domain/trips/tripRecords';
import type { BudgetCategory } from '../types/userData';
import { useCatalogText } from './useCatalogText';

export function useBudget(tripId: string) {
  const { device } = useLanguage();
  const categories = useUserData((data) => getTripRecords(data.budget, tripId));
  return { categories, defaultCurrency: getDefaultCurrency(categories, device.currencyCode) };
}

export function useCategoryName(): (category: Pick<BudgetCategory, 'name' | 'nameId'>) => string {
  const { getContentText } = useCatalogText();
  return ({ name, nameId }) => name ?? (nameId ? getContentText('preparation.suggestions', nameId) : '');
}
