import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/layout';
import type { TravelPeriod } from '../../domain/discovery/seasons';
import { useFilterText } from '../../hooks/discovery/useFilterText';
import { SEASONS } from '../../types/catalog';
import { Chip } from '../common/Chip';
import { SectionTitle } from '../common/SectionTitle';
import { Sheet } from '../common/Sheet';
import { Row } from '../common/Stack';
import { SeasonTiles } from './SeasonTiles';

interface PeriodSheetProps {
  period: TravelPeriod | undefined;
  onSelect: (period: TravelPeriod | undefined) => void;
  onClose: () => void;
}

const MONTHS = Array.from({ length: 12 }, (_, index) => index + 1);

export function PeriodSheet({ period, onSelect, onClose }: PeriodSheetProps) {
  const { t } = useTranslation();
  const { getPeriodLabel } = useFilterText();
  const renderChip = (option: TravelPeriod | undefined) => (
    <Chip
      key={option}
      label={option === undefined ? t('discovery.filters.anyTime') : getPeriodLabel(option)}
      isSelected={option === period}
      onPress={() => onSelect(option)}
      style={styles.chip}
    />
  );
  return (
    <Sheet title={t('discovery.filters.names.period')} onClose={onClose}>
      <Row role="radiogroup" isWrapping>
        {renderChip(undefined)}
        {renderChip('now')}
      </Row>
      <SectionTitle icon="partly-sunny" title={t('discovery.filters.seasonsHeading')} />
      <SeasonTiles selectedSeason={SEASONS.find((season) => season === period)} onSelect={onSelect} />
      <SectionTitle icon="calendar" title={t('discovery.filters.monthsHeading')} />
      <Row role="radiogroup" isWrapping gap={SPACING.xs}>
        {MONTHS.map(renderChip)}
      </Row>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  chip: { flexGrow: 1, minWidth: '30%', paddingHorizontal: SPACING.sm },
});
