import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';
import { getBalance, getSpentFraction } from '../../domain/preparation/budget';
import { useAmountText } from '../../hooks/preparation/useAmountText';
import { useCategoryName } from '../../hooks/preparation/useBudget';
import type { BudgetCategory } from '../../types/userData';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { IconTile } from '../common/IconTile';
import { PressableScale } from '../common/PressableScale';
import { ProgressBar } from '../common/ProgressBar';
import { Column, Row } from '../common/Stack';
import { getCategoryColors, getCategoryIcon } from './appearance';

interface BudgetRowProps {
  category: BudgetCategory;
  index: number;
  onPress: () => void;
}

export function BudgetRow({ category, index, onPress }: BudgetRowProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { getMoneyText } = useAmountText();
  const getCategoryName = useCategoryName();
  const { planned, spent, currency } = category;
  const { tone, fill } = getCategoryColors(index);
  const balance = getBalance(category);
  const balanceText = t(`preparation.budget.balanceLabel.${balance.kind}`, {
    amount: getMoneyText(balance.amount, currency),
  });

  function getAmountsText(): string {
    if (planned === 0) return spent === 0 ? t('preparation.budget.notPlanned') : balanceText;
    return t('preparation.valueOfTotal', {
      value: getMoneyText(spent, currency),
      total: getMoneyText(planned, currency),
    });
  }

  return (
    <PressableScale onPress={onPress} style={styles.row}>
      <IconTile icon={getCategoryIcon(category.nameId)} tone={tone} />
      <Column isFlexible gap={SPACING.xs}>
        <Row isWrapping gap={2} style={styles.labels}>
          <Row isWrapping gap={SPACING.xs} style={styles.text}>
            <AppText preset="strong" style={styles.text}>
              {getCategoryName(category)}
            </AppText>
            {balance.kind === 'over' && <Badge tone="warning" label={balanceText} />}
          </Row>
          <AppText preset="label" color="muted" style={styles.text}>
            {getAmountsText()}
          </AppText>
        </Row>
        <ProgressBar fraction={getSpentFraction(category)} color={colors[fill]} />
      </Column>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.stack, paddingVertical: SPACING.stack },
  labels: { columnGap: SPACING.sm, justifyContent: 'space-between' },
  text: { maxWidth: '100%' },
});
