import { StyleSheet, View } from 'react-native';
import { SHADOWS } from '../../constants/colors';
import type { IconName } from '../../constants/icons';
import { RADII, SPACING, TOUCH_TARGET_SIZE } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';
import { useIsTextLarge } from '../../hooks/useIsTextLarge';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { PressableScale } from './PressableScale';

interface SegmentedControlProps<Value> {
  segments: { value: Value; label: string; icon?: IconName }[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

export function SegmentedControl<Value extends string | number>({
  segments,
  selectedValue,
  onSelect,
}: SegmentedControlProps<Value>) {
  const { colors } = useTheme();
  const isTextLarge = useIsTextLarge();
  return (
    <View role="tablist" style={[styles.track, { backgroundColor: colors.track }]}>
      {segments.map(({ value, label, icon }) => {
        const isSelected = value === selectedValue;
        return (
          <PressableScale
            key={value}
            role="tab"
            aria-selected={isSelected}
            hasHaptic
            onPress={() => onSelect(value)}
            style={[
              styles.segment,
              segments.length === 2 && { flexBasis: 0 },
              isSelected && { backgroundColor: colors.segment, boxShadow: SHADOWS.card },
            ]}
          >
            {icon && !isTextLarge && <Icon name={icon} size={16} color={isSelected ? 'accent' : 'muted'} />}
            <AppText
              preset="label"
              color={isSelected ? 'text' : 'muted'}
              isCentered
              maxFontSizeMultiplier={1.5}
              style={styles.label}
            >
              {label}
            </AppText>
          </PressableScale>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', padding: 2, borderRadius: RADII.button },
  segment: {
    // Of three segments, one with a long label takes width from the others instead of breaking.
    flexGrow: 1,
    flexShrink: 1,
    minWidth: '26%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.button - 2,
  },
  label: { flexShrink: 1 },
});
