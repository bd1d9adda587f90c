import { useTranslation } from 'react-i18next';
import type { JournalCategory } from '../../types/journal';
import { JOURNAL_CATEGORIES } from '../../types/userData';
import { Chip } from '../common/Chip';
import { HorizontalScroll } from '../common/HorizontalScroll';

interface CategoryFilterProps {
  /** Null selects every category. */
  selectedCategory: JournalCategory | null;
  onSelect: (category: JournalCategory | null) => void;
}

export function CategoryFilter({ selectedCategory, onSelect }: CategoryFilterProps) {
  const { t } = useTranslation();
  return (
    <HorizontalScroll role="radiogroup" aria-label={t('journal.editor.category')}>
      {[null, ...JOURNAL_CATEGORIES].map((category) => (
        <Chip
          key={category ?? 'all'}
          label={category ? t(`journal.categories.${category}`) : t('journal.allCategories')}
          isSelected={category === selectedCategory}
          onPress={() => onSelect(category)}
        />
      ))}
    </HorizontalScroll>
  );
}
