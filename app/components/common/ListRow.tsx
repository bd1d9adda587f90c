import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Tone } from '../../constants/colors';
import type { IconName } from '../../constants/icons';
import { SPACING, TOUCH_TARGET_SIZE } from '../../constants/layout';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { PressableScale } from './PressableScale';
import { Column } from './Stack';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  /** Replaces the icon. */
  leading?: ReactNode;
  /** Makes the row one option of a group, with a radio mark instead of the chevron. */
  isSelected?: boolean;
  /** For a row that has a button beside it. */
  isChevronHidden?: boolean;
  onPress: () => void;
}

/** A row inside a Card or a Sheet. */
export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  leading,
  isSelected,
  isChevronHidden,
  onPress,
}: ListRowProps) {
  const isOption = isSelected !== undefined;
  return (
    <PressableScale
      role={isOption ? 'radio' : 'button'}
      aria-checked={isSelected}
      hasHaptic={isOption}
      onPress={onPress}
      style={styles.row}
    >
      {leading ?? (icon && <IconTile icon={icon} tone={tone} />)}
      <Column isFlexible gap={1}>
        <AppText preset="strong">{title}</AppText>
        {subtitle ? (
          <AppText preset="caption" color="muted">
            {subtitle}
          </AppText>
        ) : null}
      </Column>
      {isOption ? (
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          size={24}
          color={isSelected ? 'progressFill' : 'outline'}
        />
      ) : (
        !isChevronHidden && <Icon name="chevron-forward" color="muted" />
      )}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.stack, minHeight: TOUCH_TARGET_SIZE },
});
