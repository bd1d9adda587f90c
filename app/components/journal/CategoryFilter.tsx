import { useTranslation } from 'react-i18next';
import type { JournalCategory } from '../../types/journal';
import { JOURNAL_CATEGORIES } from '../../types/userData';
import { ChipGroup } from '../common/ChipGroup';

interface CategoryFilterProps {
  /** Null selects every category. */
  selectedCategory: JournalCategory | null;
  onSelect: (category: JournalCategory | null) => void;
}

export function CategoryFilter({ selectedCategory, onSelect }: CategoryFilterProps) {
  const { t } = useTranslation();
  const options = [null, ...JOURNAL_CATEGORIES].map((category) => ({
    value: category,
    label: category ? t(`journal.categories.${category}`) : t('journal.allCategories'),
  }));
  return (
    <ChipGroup
      label={t('journal.editor.category')}
      options={options}
      selectedValue={selectedCategory}
      onSelect={onSelect}
    />
  );
}
