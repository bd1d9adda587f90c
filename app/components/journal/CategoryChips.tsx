import { useTranslation } from 'react-i18next';
import { useTheme } from '../../contexts/ThemeContext';
import type { JournalCategory } from '../../types/journal';
import { JOURNAL_CATEGORIES } from '../../types/userData';
import { Chip } from '../common/Chip';
import { Row } from '../common/Stack';
import { CATEGORY_APPEARANCES } from './appearance';

interface CategoryChipsProps {
  selectedCategory: JournalCategory;
  onSelect: (category: JournalCategory) => void;
}

/** The chips wrap, so the selected one is always in view. */
export function CategoryChips({ selectedCategory, onSelect }: CategoryChipsProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Row isWrapping role="radiogroup" aria-label={t('journal.editor.category')}>
      {JOURNAL_CATEGORIES.map((category) => (
        <Chip
          key={category}
          label={t(`journal.categories.${category}`)}
          icon={CATEGORY_APPEARANCES[category].icon}
          iconColor={colors[CATEGORY_APPEARANCES[category].tone]}
          isSelected={category === selectedCategory}
          onPress={() => onSelect(category)}
          style={{ flexGrow: 1 }}
        />
      ))}
    </Row>
  );
}
