import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../../constants/layout';
import { useLanguage } from '../../../contexts/LanguageContext';
import { useTheme } from '../../../contexts/ThemeContext';
import type { JournalCategory } from '../../../types/journal';
import { JOURNAL_CATEGORIES } from '../../../types/userData';
import { AppText } from '../../common/AppText';
import { Card } from '../../common/Card';
import { Column, Row } from '../../common/Stack';

const MAX_BAR_HEIGHT = 48;
const MIN_BAR_HEIGHT = 4;

export function CategoryChart({ counts }: { counts: Record<JournalCategory, number> }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatNumber } = useLanguage();
  const maxCount = Math.max(...Object.values(counts));

  function getBarStyle(count: number) {
    const fillColor = count === maxCount ? colors.progressFill : colors.linkFill;
    return {
      height: Math.max(MIN_BAR_HEIGHT, (count / maxCount) * MAX_BAR_HEIGHT),
      backgroundColor: count === 0 ? colors.track : fillColor,
    };
  }

  return (
    <Card style={styles.card}>
      <AppText preset="overline" color="muted" role="heading">
        {t('journal.insights.categoriesTitle')}
      </AppText>
      <Row isWrapping gap={SPACING.xxs} style={styles.chart}>
        {JOURNAL_CATEGORIES.map((category) => {
          const label = t(`journal.categories.${category}`);
          const count = counts[category];
          return (
            <Column
              key={category}
              gap={SPACING.xxs}
              accessible
              role="img"
              aria-label={t('journal.insights.countLabel', { label, count })}
              style={styles.column}
            >
              <AppText preset="label">{formatNumber(count)}</AppText>
              <View style={[styles.bar, getBarStyle(count)]} />
              <AppText preset="caption" color="muted">
                {label}
              </AppText>
            </Column>
          );
        })}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  chart: { alignItems: 'flex-end' },
  column: { flexGrow: 1, minWidth: 48, alignItems: 'center' },
  bar: { width: 36, borderRadius: 8 },
});
