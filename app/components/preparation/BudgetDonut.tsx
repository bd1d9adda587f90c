import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useTheme } from '../../contexts/ThemeContext';
import { getBalance, getChartSegments, type CurrencyTotal } from '../../domain/preparation/budget';
import { useAmountText } from '../../hooks/preparation/useAmountText';
import type { BudgetCategory } from '../../types/userData';
import { AppText } from '../common/AppText';
import { RingChart } from '../common/RingChart';
import { getCategoryColors } from './appearance';

interface BudgetDonutProps {
  total: CurrencyTotal;
  /** A category's index in this array decides its color. */
  tripCategories: BudgetCategory[];
}

const DIAMETER = 132;
const STROKE_WIDTH = 11;
/** Fractions of the ring. */
const SEGMENT_GAP = 0.007;
const MIN_SEGMENT_LENGTH = 0.003;
const TEXT_WIDTH = 100;
const MAX_FONT_SIZE = 26;
/** The average width of a character of the title font, as a fraction of its size. */
const CHARACTER_WIDTH_RATIO = 0.63;

export function BudgetDonut({ total, tripCategories }: BudgetDonutProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { getMoneyText } = useAmountText();
  const balance = getBalance(total);
  const amountText = getMoneyText(balance.amount, total.currency);
  const caption = t(`preparation.budget.balance.${balance.kind}`);
  const fontSize = Math.min(MAX_FONT_SIZE, TEXT_WIDTH / (amountText.length * CHARACTER_WIDTH_RATIO));
  const arcs = getChartSegments(total).map(({ category, start, length }) => ({
    start,
    length: Math.max(MIN_SEGMENT_LENGTH, length - SEGMENT_GAP),
    color: colors[getCategoryColors(tripCategories.indexOf(category)).fill],
  }));
  return (
    <RingChart
      diameter={DIAMETER}
      strokeWidth={STROKE_WIDTH}
      arcs={arcs}
      accessibilityLabel={t(`preparation.budget.balanceLabel.${balance.kind}`, { amount: amountText })}
    >
      <AppText
        preset="title"
        color={balance.kind === 'over' ? 'warning' : 'text'}
        maxFontSizeMultiplier={1}
        style={{ fontSize, lineHeight: fontSize * 1.25 }}
      >
        {amountText}
      </AppText>
      <AppText
        preset="caption"
        color="muted"
        maxFontSizeMultiplier={1.2}
        numberOfLines={1}
        style={styles.caption}
      >
        {caption}
      </AppText>
    </RingChart>
  );
}

const styles = StyleSheet.create({
  caption: { maxWidth: TEXT_WIDTH },
});
