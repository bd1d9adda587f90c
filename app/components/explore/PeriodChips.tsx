import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { TravelPeriod } from '../../domain/discovery/seasons';
import { useFilterText } from '../../hooks/discovery/useFilterText';
import { Chip } from '../common/Chip';
import { Row } from '../common/Stack';
import { PeriodSheet } from './PeriodSheet';

interface PeriodChipsProps {
  period: TravelPeriod | undefined;
  onChange: (period: TravelPeriod | undefined) => void;
}

/** An "In season now" toggle, and a chip that opens the seasons and months. */
export function PeriodChips({ period, onChange }: PeriodChipsProps) {
  const { t } = useTranslation();
  const { getPeriodLabel } = useFilterText();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const hasOtherPeriod = period !== undefined && period !== 'now';

  function selectPeriod(selectedPeriod: TravelPeriod | undefined) {
    setIsSheetOpen(false);
    onChange(selectedPeriod);
  }

  return (
    <Row isWrapping>
      <Chip
        role="checkbox"
        icon="sunny"
        label={t('discovery.inSeasonNow')}
        isSelected={period === 'now'}
        onPress={() => onChange(period === 'now' ? undefined : 'now')}
        style={styles.chip}
      />
      <Chip
        role="button"
        icon="calendar"
        label={hasOtherPeriod ? getPeriodLabel(period) : t('discovery.filters.pickPeriod')}
        isSelected={hasOtherPeriod}
        onPress={() => setIsSheetOpen(true)}
        style={styles.chip}
      />
      {isSheetOpen && (
        <PeriodSheet period={period} onSelect={selectPeriod} onClose={() => setIsSheetOpen(false)} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: { flexGrow: 1 },
});
