import { useTranslation } from 'react-i18next';
import { getAllScenarios } from '../../catalog/scenarios';
import { ARCHETYPE_ARTWORK } from '../../constants/artwork';
import { VARIANT_ICONS, type IconName } from '../../constants/icons';
import { filterScenarios, type FilterName, type ScenarioFilters } from '../../domain/discovery/filters';
import { filterByScope } from '../../domain/discovery/scope';
import { getDefaultVariantKind } from '../../domain/plans/variants';
import { useLocalCalendar } from '../../hooks/discovery/useLocalCalendar';
import { useScope } from '../../hooks/discovery/useScope';
import { ARCHETYPE_IDS, IDEAL_DAY_COUNTS, LEVELS, type Level } from '../../types/catalog';
import { Thumbnail } from '../common/Artwork';
import { Card } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { Sheet } from '../common/Sheet';
import { PeriodSheet } from './PeriodSheet';
import { RegionSheet } from './RegionSheet';

export type SheetFilterName = Exclude<FilterName, 'isFamilyFriendly'>;

interface FilterSheetProps {
  filterName: SheetFilterName;
  filters: ScenarioFilters;
  onSelect: (change: ScenarioFilters) => void;
  onClose: () => void;
}

interface FilterOption {
  change: ScenarioFilters;
  label: string;
  icon?: IconName;
  artwork?: number;
}

const CROWD_ICONS: Record<Level, IconName> = { low: 'person', medium: 'people', high: 'people-circle' };

/** The choices of one filter. A row shows how many results choosing it would give. */
export function FilterSheet({ filterName, filters, onSelect, onClose }: FilterSheetProps) {
  const { t } = useTranslation();
  const calendar = useLocalCalendar();
  const scope = useScope();
  if (filterName === 'period') {
    return (
      <PeriodSheet period={filters.period} onSelect={(period) => onSelect({ period })} onClose={onClose} />
    );
  }
  if (filterName === 'region') {
    return (
      <RegionSheet region={filters.region} onSelect={(region) => onSelect({ region })} onClose={onClose} />
    );
  }

  const optionsByFilter: Record<typeof filterName, FilterOption[]> = {
    archetypeId: ARCHETYPE_IDS.map((archetypeId) => ({
      change: { archetypeId },
      label: t(`catalog.archetypes.${archetypeId}`),
      artwork: ARCHETYPE_ARTWORK[archetypeId],
    })),
    dayCount: IDEAL_DAY_COUNTS.map((dayCount) => ({
      change: { dayCount },
      label: t('catalog.dayCount', { count: dayCount }),
      icon: VARIANT_ICONS[getDefaultVariantKind({ idealDayCount: dayCount })],
    })),
    crowd: LEVELS.map((crowd) => ({
      change: { crowd },
      label: t(`catalog.crowds.${crowd}`),
      icon: CROWD_ICONS[crowd],
    })),
  };
  const anyOption: FilterOption = {
    change: { [filterName]: undefined },
    label: t('discovery.filters.any'),
    icon: 'infinite',
  };
  const scenarios = filterByScope(getAllScenarios(), scope);

  return (
    <Sheet title={t(`discovery.filters.names.${filterName}`)} onClose={onClose}>
      <Card role="radiogroup">
        {[anyOption, ...optionsByFilter[filterName]].map(({ change, label, icon, artwork }) => (
          <ListRow
            key={label}
            title={label}
            subtitle={t('home.ideaCount', {
              count: filterScenarios(scenarios, { ...filters, ...change }, calendar).length,
            })}
            icon={icon}
            leading={artwork === undefined ? undefined : <Thumbnail source={artwork} size={40} />}
            isSelected={change[filterName] === filters[filterName]}
            onPress={() => onSelect(change)}
          />
        ))}
      </Card>
    </Sheet>
  );
}
