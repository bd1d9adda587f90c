import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ARCHETYPE_ARTWORK } from '../../../constants/artwork';
import { SPACING, TOUCH_TARGET_SIZE } from '../../../constants/layout';
import type { ArchetypePattern } from '../../../domain/journal/insights';
import { useArchetypeColor } from '../../../hooks/useArchetypeColor';
import { AppText } from '../../common/AppText';
import { Thumbnail } from '../../common/Artwork';
import { Icon } from '../../common/Icon';
import { PressableScale } from '../../common/PressableScale';
import { ProgressBar } from '../../common/ProgressBar';
import { Column, Row } from '../../common/Stack';

interface PatternRowProps {
  pattern: ArchetypePattern;
  /** The count that fills the bar. */
  maxEntryCount: number;
  /** Makes the row a button that leads to ideas in its archetype. */
  onPress?: () => void;
}

export function PatternRow({
  pattern: { archetypeId, entryCount },
  maxEntryCount,
  onPress,
}: PatternRowProps) {
  const { t } = useTranslation();
  const barColor = useArchetypeColor(archetypeId);
  const name = t(`catalog.archetypes.${archetypeId}`);
  const content = (
    <>
      <Thumbnail source={ARCHETYPE_ARTWORK[archetypeId]} size={38} />
      <Column isFlexible gap={SPACING.xs}>
        <Row isWrapping gap={SPACING.xxs} style={styles.labels}>
          <AppText preset="strong" style={styles.name}>
            {name}
          </AppText>
          <AppText preset="caption" color="muted">
            {t('home.entryCount', { count: entryCount })}
          </AppText>
        </Row>
        <ProgressBar fraction={entryCount / maxEntryCount} color={barColor} />
      </Column>
    </>
  );

  if (!onPress) {
    return (
      <Row accessible style={[styles.row, styles.withoutChevron]}>
        {content}
      </Row>
    );
  }
  return (
    <PressableScale
      accessibilityHint={t('journal.insights.ideasSubtitle')}
      onPress={onPress}
      style={styles.row}
    >
      {content}
      <Icon name="chevron-forward" size={CHEVRON_SIZE} color="muted" />
    </PressableScale>
  );
}

const CHEVRON_SIZE = 16;

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, minHeight: TOUCH_TARGET_SIZE },
  // Gives every bar the same track length, so that the bars can be compared.
  withoutChevron: { paddingRight: CHEVRON_SIZE + SPACING.md },
  labels: { justifyContent: 'space-between' },
  name: { flexShrink: 1 },
});
