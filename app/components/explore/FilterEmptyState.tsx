import { useTranslation } from 'react-i18next';
import { getAllScenarios } from '../../catalog/scenarios';
import { findBestFilterRemoval, type ScenarioFilters } from '../../domain/discovery/filters';
import { filterByScope } from '../../domain/discovery/scope';
import { useLocalCalendar } from '../../hooks/discovery/useLocalCalendar';
import { useScope } from '../../hooks/discovery/useScope';
import { EmptyState } from '../common/EmptyState';

interface FilterEmptyStateProps {
  filters: ScenarioFilters;
  onChange: (filters: ScenarioFilters) => void;
}

export function FilterEmptyState({ filters, onChange }: FilterEmptyStateProps) {
  const { t } = useTranslation();
  const calendar = useLocalCalendar();
  const removal = findBestFilterRemoval(filterByScope(getAllScenarios(), useScope()), filters, calendar);
  return (
    <EmptyState
      icon="options"
      title={t('discovery.filters.emptyTitle')}
      message={
        removal
          ? t('discovery.filters.removalMessage', { count: removal.resultCount })
          : t('discovery.filters.noRemovalMessage')
      }
      action={{
        icon: 'close-circle',
        label: removal ? t(`discovery.filters.clear.${removal.filterName}`) : t('discovery.filters.reset'),
        onPress: () => onChange(removal ? { ...filters, [removal.filterName]: undefined } : {}),
      }}
    />
  );
}
