import { StyleSheet, View } from 'react-native';
import { OVERLAY_COLORS, type Tone } from '../../constants/colors';
import type { IconName } from '../../constants/icons';
import { RADII, SPACING } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';
import { AppText } from './AppText';
import { Icon } from './Icon';

interface BadgeProps {
  label: string;
  icon?: IconName;
  /** `onImage` is the dark pill over artwork. */
  tone: Tone | 'onImage';
}

export function Badge({ label, icon, tone }: BadgeProps) {
  const { colors } = useTheme();
  const backgroundColor = tone === 'onImage' ? OVERLAY_COLORS.pill : colors[`${tone}Soft`];
  return (
    <View style={[styles.badge, { backgroundColor }]}>
      {icon && <Icon name={icon} size={13} color={tone} />}
      <AppText preset="badge" color={tone} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xxs,
    minHeight: 26,
    maxWidth: '100%',
    paddingHorizontal: SPACING.md,
    paddingVertical: 2,
    borderRadius: RADII.round,
  },
  label: { flexShrink: 1 },
});
