import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { SPACING } from '../../constants/layout';
import type { TripAudit } from '../../domain/preparation/audit';
import { getCurrencyTotals } from '../../domain/preparation/budget';
import { useAmountText } from '../../hooks/preparation/useAmountText';
import { useBudget } from '../../hooks/preparation/useBudget';
import { CHECKLIST_KINDS, type ChecklistKind } from '../../types/userData';
import { TileGrid } from '../common/TileGrid';
import { ToolTile } from '../common/ToolTile';
import { PART_APPEARANCES } from './appearance';

interface PreparationTilesProps {
  tripId: string;
  audit: TripAudit;
}

export function PreparationTiles({ tripId, audit }: PreparationTilesProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { getMoneyText } = useAmountText();
  const totals = getCurrencyTotals(useBudget(tripId).categories);
  const essentialCount = audit.missingEssentials.length;

  function getChecklistSubtitle(list: ChecklistKind): string {
    const { checkedCount, itemCount } = audit.progress[list];
    if (itemCount === 0) return t('preparation.tiles.emptyList');
    return t(`preparation.tiles.${list}`, { value: checkedCount, total: itemCount });
  }

  function getBudgetSubtitle(): string {
    const [total] = totals;
    if (!total) return t('preparation.tiles.noBudget');
    if (totals.length > 1) return t('preparation.tiles.currencyCount', { count: totals.length });
    return t('preparation.valueOfTotal', {
      value: getMoneyText(total.spent, total.currency),
      total: getMoneyText(total.planned, total.currency),
    });
  }

  return (
    <TileGrid gap={SPACING.md}>
      {CHECKLIST_KINDS.map((list) => (
        <ToolTile
          key={list}
          {...PART_APPEARANCES[list]}
          title={t(`preparation.parts.${list}`)}
          subtitle={getChecklistSubtitle(list)}
          onPress={() => navigation.navigate('Checklist', { tripId, list })}
        />
      ))}
      <ToolTile
        {...PART_APPEARANCES.budget}
        title={t('preparation.parts.budget')}
        subtitle={getBudgetSubtitle()}
        onPress={() => navigation.navigate('Budget', { tripId })}
      />
      <ToolTile
        icon="shield-checkmark"
        tone="warning"
        title={t('preparation.tiles.audit')}
        subtitle={
          essentialCount === 0
            ? t('preparation.tiles.noEssentialsLeft')
            : t('preparation.tiles.essentialsLeft', { count: essentialCount })
        }
        onPress={() => navigation.navigate('Audit', { tripId })}
      />
    </TileGrid>
  );
}
