import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Tone } from '../../constants/colors';
import type { IconName } from '../../constants/icons';
import { SPACING } from '../../constants/layout';
import { useLanguage } from '../../contexts/LanguageContext';
import type { CollectionSummary, RecordCollectionName } from '../../domain/backup/mergeBackup';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { IconTile } from '../common/IconTile';
import { Notice } from '../common/Notice';
import { Column, Row } from '../common/Stack';

interface BackupContentsProps {
  summaries: CollectionSummary[];
}

const COLLECTION_ICONS: Record<RecordCollectionName, { icon: IconName; tone: Tone }> = {
  trips: { icon: 'map', tone: 'link' },
  journal: { icon: 'book', tone: 'warning' },
  favorites: { icon: 'heart', tone: 'accent' },
  checklist: { icon: 'bag-check', tone: 'link' },
  budget: { icon: 'wallet', tone: 'success' },
  quizResults: { icon: 'sparkles', tone: 'accent' },
};

export function BackupContents({ summaries }: BackupContentsProps) {
  const { t } = useTranslation();
  const { formatNumber } = useLanguage();
  return (
    // Focusable, so that a keyboard can scroll the dialog on a small screen.
    <Column tabIndex={0} gap={SPACING.sm}>
      {summaries.every((summary) => summary.restoredCount === 0) && (
        <Notice tone="success" icon="checkmark-circle" message={t('settings.restore.nothingNew')} />
      )}
      {summaries.map(({ collectionName, recordCount, restoredCount }) => (
        <Row key={collectionName} accessible gap={SPACING.md}>
          <IconTile {...COLLECTION_ICONS[collectionName]} size={32} />
          <Row isFlexible isWrapping gap={SPACING.xxs}>
            <AppText preset="label" style={styles.name}>
              {t(`settings.restore.collections.${collectionName}`)}
            </AppText>
            {restoredCount > 0 && (
              <Badge tone="success" label={t('settings.restore.restoredCount', { count: restoredCount })} />
            )}
          </Row>
          <AppText preset="strong" style={styles.count}>
            {formatNumber(recordCount)}
          </AppText>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  name: { flexGrow: 1, flexShrink: 1 },
  count: { minWidth: 24, textAlign: 'right' },
});
