import { useTranslation } from 'react-i18next';
import { PHRASE_CATEGORIES, type PhraseCategory } from '../../catalog/phrasebook';
import { SearchField } from '../common/SearchField';
import { ChipGroup } from '../common/ChipGroup';
import { PHRASE_CATEGORY_STYLES } from './topicStyles';

export interface PhraseFilter {
  query: string;
  category: PhraseCategory | null;
}

interface PhraseFiltersProps {
  filter: PhraseFilter;
  onChange: (filter: PhraseFilter) => void;
}

export const EMPTY_PHRASE_FILTER: PhraseFilter = { query: '', category: null };

export function PhraseFilters({ filter, onChange }: PhraseFiltersProps) {
  const { t } = useTranslation();
  return (
    <>
      <SearchField
        label={t('companion.phrasebook.search')}
        query={filter.query}
        onChangeQuery={(query) => onChange({ ...filter, query })}
      />
      <ChipGroup<PhraseCategory | null>
        label={t('companion.category')}
        selectedValue={filter.category}
        onSelect={(category) => onChange({ ...filter, category })}
        options={[
          { value: null, label: t('companion.all') },
          ...PHRASE_CATEGORIES.map((category) => ({
            value: category,
            label: t(`phrases.categories.${category}`),
            icon: PHRASE_CATEGORY_STYLES[category].icon,
          })),
        ]}
      />
    </>
  );
}
