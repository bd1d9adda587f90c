import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { OVERLAY_COLORS } from '../../constants/colors';
import type { IconName } from '../../constants/icons';
import { RADII, SPACING } from '../../constants/layout';
import { AppText } from './AppText';
import { GradientFill } from './GradientFill';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { PressableScale } from './PressableScale';
import { Column } from './Stack';

interface ActionCardProps {
  icon: IconName;
  overline?: string;
  title: string;
  subtitle: string;
  gradient?: 'primary' | 'secondary' | 'teal';
  onPress: () => void;
}

const RING_RADII = [26, 38, 50];

export function ActionCard({
  icon,
  overline,
  title,
  subtitle,
  gradient = 'primary',
  onPress,
}: ActionCardProps) {
  return (
    <PressableScale onPress={onPress} hasHaptic style={styles.card}>
      <GradientFill name={gradient} borderRadius={RADII.button} />
      <Svg width={100} height={100} style={styles.rings} aria-hidden>
        {RING_RADII.map((radius) => (
          <Circle key={radius} cx={94} cy={66} r={radius} stroke={OVERLAY_COLORS.highlight} fill="none" />
        ))}
      </Svg>
      <IconTile icon={icon} size={44} fillColor={OVERLAY_COLORS.highlight} />
      <Column isFlexible gap={1}>
        {overline && (
          <AppText preset="overline" color="onImage">
            {overline}
          </AppText>
        )}
        <AppText preset="section" color="onImage">
          {title}
        </AppText>
        <AppText preset="caption" color="onImage">
          {subtitle}
        </AppText>
      </Column>
      <View style={styles.arrow}>
        <Icon name="arrow-forward" color="onImage" />
      </View>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.stack,
    minHeight: 76,
    padding: 14,
    borderRadius: RADII.button,
    overflow: 'hidden',
  },
  rings: { position: 'absolute', right: 0, bottom: 0 },
  arrow: {
    width: 32,
    height: 32,
    borderRadius: RADII.round,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: OVERLAY_COLORS.highlight,
  },
});
