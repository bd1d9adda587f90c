import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout';
import { useLanguage } from '../../contexts/LanguageContext';
import { useTheme } from '../../contexts/ThemeContext';
import { AppText } from '../common/AppText';
import { GradientFill } from '../common/GradientFill';
import { SectionTitle } from '../common/SectionTitle';
import { Row } from '../common/Stack';

const MONTHS = Array.from({ length: 12 }, (_, index) => index + 1);
const CELL_RADIUS = 9;
const MAX_LISTED_MONTH_COUNT = 6;

export function MonthStrip({ bestMonths }: { bestMonths: number[] }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatMonth, language } = useLanguage();
  const listMonths = (style: 'monthShort' | 'monthLong') =>
    bestMonths.map((month) => formatMonth(month, style)).join(t('common.listSeparator'));
  const shortList = bestMonths.length <= MAX_LISTED_MONTH_COUNT ? listMonths('monthShort') : undefined;
  // Japanese and Chinese months are numbered, and "10月" is wider than a cell.
  const getCellLabel = (month: number) =>
    language === 'ja' || language === 'zh' ? month : formatMonth(month, 'monthNarrow');

  return (
    <>
      <SectionTitle
        icon="calendar"
        title={t('scenario.bestMonths')}
        detail={bestMonths.length === MONTHS.length ? t('scenario.allYear') : shortList}
      />
      <Row
        accessible
        role="img"
        aria-label={t('scenario.bestMonthsLabel', { months: listMonths('monthLong') })}
        gap={3}
        style={styles.strip}
      >
        {MONTHS.map((month) => {
          const isBest = bestMonths.includes(month);
          return (
            <View key={month} style={[styles.cell, { backgroundColor: colors.track }]}>
              {isBest && <GradientFill name="primary" borderRadius={CELL_RADIUS} />}
              <AppText preset="badge" color={isBest ? 'onImage' : 'muted'} maxFontSizeMultiplier={1.3}>
                {getCellLabel(month)}
              </AppText>
            </View>
          );
        })}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  strip: { paddingHorizontal: SPACING.xxs },
  cell: { flex: 1, height: 34, alignItems: 'center', justifyContent: 'center', borderRadius: CELL_RADIUS },
});
