import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/layout';
import { AppText } from '../common/AppText';
import { Thumbnail } from '../common/Artwork';
import { useCardStyle } from '../common/Card';
import { Icon } from '../common/Icon';
import { PressableScale } from '../common/PressableScale';
import { Column } from '../common/Stack';

interface ThumbnailCardProps extends PropsWithChildren {
  artwork: number;
  overline?: string;
  title: string;
  subtitle?: string;
  /** Makes the card one option of a group. */
  isSelected?: boolean;
  /** Replaces the chevron. */
  trailing?: ReactNode;
  onPress: () => void;
}

/** A pressable card for a trip or a country. `children` appear under the subtitle. */
export function ThumbnailCard({
  artwork,
  overline,
  title,
  subtitle,
  isSelected,
  trailing,
  onPress,
  children,
}: ThumbnailCardProps) {
  return (
    <PressableScale
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      onPress={onPress}
      style={[useCardStyle(), styles.card]}
    >
      <Thumbnail source={artwork} size={60} />
      <Column isFlexible gap={2} style={styles.text}>
        {overline && (
          <AppText preset="overline" color="accent">
            {overline}
          </AppText>
        )}
        <AppText preset="strong" numberOfLines={3}>
          {title}
        </AppText>
        {subtitle && (
          <AppText preset="caption" color="muted">
            {subtitle}
          </AppText>
        )}
        {children}
      </Column>
      {trailing ??
        (isSelected ? (
          <Icon name="checkmark-circle" size={24} color="progressFill" />
        ) : (
          <Icon name="chevron-forward" color="muted" />
        ))}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: SPACING.sm, paddingRight: SPACING.gutter },
  text: { paddingVertical: SPACING.xxs },
});
