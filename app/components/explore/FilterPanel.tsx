import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ARCHETYPE_ICONS, type IconName } from '../../constants/icons';
import { SPACING } from '../../constants/layout';
import type { ScenarioFilters } from '../../domain/discovery/filters';
import { useFilterText } from '../../hooks/discovery/useFilterText';
import { TileGrid } from '../common/TileGrid';
import { FilterSheet, type SheetFilterName } from './FilterSheet';
import { FilterTile } from './FilterTile';

interface FilterPanelProps {
  filters: ScenarioFilters;
  onChange: (filters: ScenarioFilters) => void;
}

export function FilterPanel({ filters, onChange }: FilterPanelProps) {
  const { t } = useTranslation();
  const { getPeriodLabel, getRegionLabel } = useFilterText();
  const [openFilterName, setOpenFilterName] = useState<SheetFilterName | null>(null);
  const { archetypeId, dayCount, period, region, crowd, isFamilyFriendly } = filters;
  const tiles: { filterName: SheetFilterName; icon: IconName; value: string | undefined }[] = [
    {
      filterName: 'archetypeId',
      icon: archetypeId ? ARCHETYPE_ICONS[archetypeId] : 'sparkles',
      value: archetypeId && t(`catalog.archetypes.${archetypeId}`),
    },
    { filterName: 'dayCount', icon: 'time', value: dayCount && t('catalog.dayCount', { count: dayCount }) },
    {
      filterName: 'period',
      icon: 'partly-sunny',
      value: period === undefined ? undefined : getPeriodLabel(period),
    },
    { filterName: 'region', icon: 'earth', value: region && getRegionLabel(region) },
    { filterName: 'crowd', icon: 'people', value: crowd && t(`catalog.crowds.${crowd}`) },
  ];

  function applyChange(change: ScenarioFilters) {
    setOpenFilterName(null);
    onChange({ ...filters, ...change });
  }

  return (
    <>
      <TileGrid gap={SPACING.sm}>
        {tiles.map(({ filterName, icon, value }) => (
          <FilterTile
            key={filterName}
            icon={icon}
            name={t(`discovery.filters.names.${filterName}`)}
            value={value ?? t('discovery.filters.any')}
            isActive={value !== undefined}
            onPress={() => setOpenFilterName(filterName)}
          />
        ))}
        <FilterTile
          role="checkbox"
          icon={isFamilyFriendly ? 'checkmark' : 'balloon'}
          value={t('catalog.familyFriendly')}
          isActive={isFamilyFriendly === true}
          onPress={() => applyChange({ isFamilyFriendly: isFamilyFriendly ? undefined : true })}
        />
      </TileGrid>
      {openFilterName && (
        <FilterSheet
          filterName={openFilterName}
          filters={filters}
          onSelect={applyChange}
          onClose={() => setOpenFilterName(null)}
        />
      )}
    </>
  );
}
