import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { DayBagPreset } from '../../catalog/guides';
import { ARCHETYPE_ARTWORK } from '../../constants/artwork';
import { SPACING } from '../../constants/layout';
import { AppText } from '../common/AppText';
import { Artwork, ScrimContent } from '../common/Artwork';
import { Badge } from '../common/Badge';
import { Card } from '../common/Card';
import { Column, Row } from '../common/Stack';

interface DayBagCardProps extends PropsWithChildren {
  preset: DayBagPreset;
  isSuggested?: boolean;
}

/** A preset with its items. `children` are the actions under the items. */
export function DayBagCard({ preset, isSuggested, children }: DayBagCardProps) {
  const { t } = useTranslation();
  const [closestArchetypeId = 'adventureDay'] = preset.archetypeIds;
  return (
    <Card style={styles.card}>
      <View style={styles.picture}>
        <Artwork source={ARCHETYPE_ARTWORK[closestArchetypeId]} />
        <Row style={styles.badgeRow}>
          {isSuggested && <Badge tone="onImage" icon="sparkles" label={t('companion.dayBag.suggested')} />}
        </Row>
        <ScrimContent>
          <AppText preset="heading" color="onImage" role="heading">
            {t(`guides.dayBagPresets.${preset.id}.title`)}
          </AppText>
          <AppText preset="caption" color="onImage">
            {t(`guides.dayBagPresets.${preset.id}.description`)}
          </AppText>
        </ScrimContent>
      </View>
      <Column gap={SPACING.stack} style={styles.body}>
        <Row isWrapping gap={SPACING.xs}>
          {preset.itemIds.map((itemId) => (
            <Badge key={itemId} tone="link" label={t(`guides.dayBagItems.${itemId}`)} />
          ))}
        </Row>
        {children}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0, overflow: 'hidden' },
  picture: { minHeight: 156, justifyContent: 'space-between' },
  badgeRow: { padding: SPACING.stack, paddingBottom: 0 },
  body: { padding: 14 },
});
