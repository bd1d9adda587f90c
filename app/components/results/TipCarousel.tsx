import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/layout';
import { useCatalogText } from '../../hooks/useCatalogText';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { HorizontalScroll } from '../common/HorizontalScroll';
import { IconTile } from '../common/IconTile';
import { Column } from '../common/Stack';

const CARD_WIDTH = 304;

export function TipCarousel({ tipIds }: { tipIds: string[] }) {
  const { t } = useTranslation();
  const { getContentText } = useCatalogText();
  return (
    <HorizontalScroll snapToInterval={CARD_WIDTH + SPACING.sm} decelerationRate="fast" tabIndex={0}>
      {tipIds.map((tipId, index) => (
        <Card key={tipId} isSmall accessible style={styles.card}>
          <IconTile icon="bulb" tone="warning" />
          <Column isFlexible gap={2}>
            <AppText preset="overline" color="muted">
              {t('results.tipNumber', { number: index + 1, total: tipIds.length })}
            </AppText>
            <AppText style={styles.tip}>{getContentText('tips', tipId)}</AppText>
          </Column>
        </Card>
      ))}
    </HorizontalScroll>
  );
}

const styles = StyleSheet.create({
  card: { width: CARD_WIDTH, flexDirection: 'row', alignItems: 'center', gap: SPACING.stack, boxShadow: [] },
  tip: { fontSize: 13, lineHeight: 18 },
});
