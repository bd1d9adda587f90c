import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useTheme } from '../../contexts/ThemeContext';
import { getBalance, getChartSegments, type CurrencyTotal } from '../../domain/preparation/budget';
import { useAmountText } from '../../hooks/useAmountText';
import type { BudgetCategory } from '../../types/userData';
import { AppText } from '../common/AppText';
import { getCategoryColors } from './appearance';

interface BudgetDonutProps {
  total: CurrencyTotal;
  /** A category's index in this array decides its color. */
  tripCategories: BudgetCategory[];
}

const DIAMETER = 132;
const STROKE_WIDTH = 11;
const RADIUS = (DIAMETER - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const SEGMENT_GAP = 2.5;
const CIRCLE_PROPS = {
  cx: DIAMETER / 2,
  cy: DIAMETER / 2,
  r: RADIUS,
  strokeWidth: STROKE_WIDTH,
  fill: 'none',
};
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
  return (
    <View
      accessible
      role="img"
      aria-label={t(`preparation.budget.balanceLabel.${balance.kind}`, { amount: amountText })}
      style={styles.donut}
    >
      <Svg width={DIAMETER} height={DIAMETER} style={styles.graphic}>
        <Circle {...CIRCLE_PROPS} stroke={colors.track} />
        {getChartSegments(total).map(({ category, start, length }) => (
          <Circle
            key={category.id}
            {...CIRCLE_PROPS}
            stroke={colors[getCategoryColors(tripCategories.indexOf(category)).fill]}
            strokeDasharray={[Math.max(1, length * CIRCUMFERENCE - SEGMENT_GAP), CIRCUMFERENCE]}
            strokeDashoffset={-start * CIRCUMFERENCE}
          />
        ))}
      </Svg>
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
    </View>
  );
}

const styles = StyleSheet.create({
  donut: { width: DIAMETER, height: DIAMETER, alignItems: 'center', justifyContent: 'center' },
  graphic: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
  caption: { maxWidth: TEXT_WIDTH },
});
