import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { TRANSIT_TIP_KEYS, type TransitCard, type TransitCardId } from '../../catalog/guides';
import type { GradientName } from '../../constants/colors';
import { SPACING } from '../../constants/layout';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Card } from '../common/Card';
import { IconTile } from '../common/IconTile';
import { Row } from '../common/Stack';

const TRANSIT_GRADIENTS: Record<TransitCardId, GradientName> = {
  flight: 'blue',
  train: 'rose',
  nightTrain: 'violet',
  coach: 'orange',
  cityTransport: 'slate',
  ruralBus: 'green',
  ferry: 'blue',
  hireCar: 'rose',
  taxi: 'orange',
  bicycle: 'green',
};

export function TransitTips({ card }: { card: TransitCard }) {
  const { t } = useTranslation();
  return (
    <Card>
      <Row gap={SPACING.stack}>
        <IconTile icon={card.icon} size={44} gradient={TRANSIT_GRADIENTS[card.id]} />
        <AppText preset="heading" role="heading" style={styles.text}>
          {t(`guides.transitCards.${card.id}.title`)}
        </AppText>
      </Row>
      {TRANSIT_TIP_KEYS.map((tipKey, index) => (
        <Row key={tipKey} accessible gap={SPACING.stack}>
          <Row style={styles.number}>
            <Badge tone="link" label={String(index + 1)} />
          </Row>
          <AppText style={styles.text}>{t(`guides.transitCards.${card.id}.tips.${tipKey}`)}</AppText>
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  number: { minWidth: 44, justifyContent: 'center' },
  text: { flex: 1 },
});
