import { StyleSheet } from 'react-native';
import { OVERLAY_COLORS } from '../../constants/colors';
import type { IconName } from '../../constants/icons';
import { RADII, SPACING } from '../../constants/layout';
import { AppText } from '../common/AppText';
import { GradientFill } from '../common/GradientFill';
import { IconTile } from '../common/IconTile';
import { Column, Row } from '../common/Stack';

interface FeaturedTipProps {
  icon: IconName;
  overline: string;
  title: string;
  text: string;
}

export function FeaturedTip({ icon, overline, title, text }: FeaturedTipProps) {
  return (
    <Column accessible gap={SPACING.md} style={styles.card}>
      <GradientFill name="teal" borderRadius={RADII.card} />
      <Row gap={SPACING.stack}>
        <IconTile icon={icon} size={44} fillColor={OVERLAY_COLORS.highlight} />
        <Column isFlexible gap={2}>
          <AppText preset="overline" color="onImage">
            {overline}
          </AppText>
          <AppText preset="section" color="onImage">
            {title}
          </AppText>
        </Column>
      </Row>
      <AppText preset="quote" color="onImage">
        {text}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.gutter },
});
