import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../../constants/layout';
import { useLanguage } from '../../../contexts/LanguageContext';
import type { JournalTag } from '../../../types/journal';
import { JOURNAL_TAGS } from '../../../types/userData';
import { AppText } from '../../common/AppText';
import { Card } from '../../common/Card';
import { IconTile } from '../../common/IconTile';
import { Column, Row } from '../../common/Stack';
import { TAG_APPEARANCES } from '../appearance';

export function TagCounts({ counts }: { counts: Record<JournalTag, number> }) {
  const { t } = useTranslation();
  const { formatNumber } = useLanguage();
  return (
    <Row isWrapping>
      {JOURNAL_TAGS.map((tag) => {
        const label = t(`journal.tags.${tag}`);
        return (
          <Card
            key={tag}
            isSmall
            accessible
            role="img"
            aria-label={t('journal.insights.countLabel', { label, count: counts[tag] })}
            style={styles.tile}
          >
            <IconTile {...TAG_APPEARANCES[tag]} size={34} />
            <Column>
              <AppText preset="heading">{formatNumber(counts[tag])}</AppText>
              <AppText preset="caption" color="muted">
                {label}
              </AppText>
            </Column>
          </Card>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', padding: SPACING.sm },
});
