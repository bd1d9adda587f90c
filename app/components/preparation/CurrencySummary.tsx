import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING, TOUCH_TARGET_SIZE } from '../../constants/layout';
import type { CurrencyTotal } from '../../domain/preparation/budget';
import { useAmountText } from '../../hooks/preparation/useAmountText';
import type { BudgetCategory } from '../../types/userData';
import { AppText } from '../common/AppText';
import { Divider } from '../common/Divider';
import { Icon } from '../common/Icon';
import { PressableScale } from '../common/PressableScale';
import { Column, Row } from '../common/Stack';
import { BudgetDonut } from './BudgetDonut';

interface CurrencySummaryProps {
  total: CurrencyTotal;
  tripCategories: BudgetCategory[];
  onChangeCurrency: () => void;
}

const TOTAL_FIELDS = ['planned', 'spent'] as const;

export function CurrencySummary({ total, tripCategories, onChangeCurrency }: CurrencySummaryProps) {
  const { t } = useTranslation();
  const { getMoneyText } = useAmountText();
  const currency = total.currency || t('preparation.budget.noCurrency');
  return (
    <Row gap={SPACING.lg} style={styles.summary}>
      <BudgetDonut total={total} tripCategories={tripCategories} />
      <Column isFlexible>
        {TOTAL_FIELDS.map((field) => (
          <Column key={field}>
            <Row accessible style={styles.line}>
              <AppText color="muted">{t(`preparation.budget.${field}`)}</AppText>
              <AppText preset="section" style={styles.amount}>
                {getMoneyText(total[field], total.currency)}
              </AppText>
            </Row>
            <Divider />
          </Column>
        ))}
        <PressableScale
          accessibilityHint={t('preparation.budget.changeCurrency')}
          onPress={onChangeCurrency}
          style={styles.line}
        >
          <AppText color="muted">{t('preparation.budget.currency')}</AppText>
          <Row gap={SPACING.xs}>
            <AppText preset="strong">{currency}</AppText>
            <Icon name="create-outline" color="accent" />
          </Row>
        </PressableScale>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  summary: { paddingHorizontal: SPACING.xxs },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    rowGap: 0,
    minHeight: TOUCH_TARGET_SIZE,
    paddingVertical: SPACING.xxs,
  },
  amount: { maxWidth: '100%' },
});
