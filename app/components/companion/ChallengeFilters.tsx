import { useTranslation } from 'react-i18next';
import { ARCHETYPE_ICONS } from '../../constants/icons';
import { ARCHETYPE_IDS, type ArchetypeId } from '../../types/catalog';
import { ChipGroup } from '../common/ChipGroup';

export type ChallengeFilter = ArchetypeId | 'all' | 'attached';

interface ChallengeFiltersProps {
  /** Undefined without a trip, which also hides the `attached` filter. */
  tripArchetypeId: ArchetypeId | undefined;
  filter: ChallengeFilter;
  onChange: (filter: ChallengeFilter) => void;
}

export function ChallengeFilters({ tripArchetypeId, filter, onChange }: ChallengeFiltersProps) {
  const { t } = useTranslation();
  const tripFilters: ChallengeFilter[] = tripArchetypeId ? [tripArchetypeId, 'attached'] : [];
  const filters = [...new Set<ChallengeFilter>([...tripFilters, 'all', ...ARCHETYPE_IDS])];

  function createOption(value: ChallengeFilter) {
    if (value === 'all') return { value, label: t('companion.all') };
    if (value === 'attached') return { value, label: t('companion.challenges.picked') };
    return { value, label: t(`catalog.archetypes.${value}`), icon: ARCHETYPE_ICONS[value] };
  }

  return (
    <ChipGroup<ChallengeFilter>
      label={t('companion.challenges.mood')}
      options={filters.map(createOption)}
      selectedValue={filter}
      onSelect={onChange}
    />
  );
}
