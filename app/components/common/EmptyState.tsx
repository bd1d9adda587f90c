import { StyleSheet, View } from 'react-native';
import { ARCHETYPE_ARTWORK } from '../../constants/artwork';
import { GRADIENTS, SHADOWS } from '../../constants/colors';
import type { IconName } from '../../constants/icons';
import { RADII, SPACING } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';
import type { ArchetypeId } from '../../types/catalog';
import { AppText } from './AppText';
import { Artwork } from './Artwork';
import { Button } from './Button';
import { FadeIn } from './FadeIn';
import { Icon } from './Icon';
import { Column } from './Stack';

interface EmptyStateAction {
  label: string;
  icon?: IconName;
  onPress: () => void;
}

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  action?: EmptyStateAction;
  secondaryAction?: EmptyStateAction;
  /** The left, right and center pictures. */
  archetypeIds?: [ArchetypeId, ArchetypeId, ArchetypeId];
}

const PICTURE_TRANSFORMS = [
  [{ translateX: -80 }, { translateY: 14 }, { rotate: '-11deg' }],
  [{ translateX: 80 }, { translateY: 14 }, { rotate: '11deg' }],
  [],
];

export function EmptyState({
  icon,
  title,
  message,
  action,
  secondaryAction,
  archetypeIds = ['forestHideaway', 'coastalBreak', 'lakeSilence'],
}: EmptyStateProps) {
  const { colors } = useTheme();
  return (
    <FadeIn style={styles.container}>
      <View style={styles.pictures}>
        {archetypeIds.map((archetypeId, index) => (
          <View
            key={archetypeId}
            style={[styles.frame, { backgroundColor: colors.onImage, transform: PICTURE_TRANSFORMS[index] }]}
          >
            <Artwork source={ARCHETYPE_ARTWORK[archetypeId]} style={styles.picture} />
          </View>
        ))}
        <View style={[styles.emblem, { borderColor: colors.onImage }]}>
          <Icon name={icon} size={16} color="onImage" />
        </View>
      </View>
      <Column gap={SPACING.xs} style={styles.text}>
        <AppText preset="heading" role="heading" isCentered style={styles.title}>
          {title}
        </AppText>
        <AppText color="muted" isCentered>
          {message}
        </AppText>
      </Column>
      {action && <Button {...action} />}
      {secondaryAction && <Button {...secondaryAction} variant="plain" isCompact />}
    </FadeIn>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.stack, paddingTop: SPACING.stack },
  pictures: { height: 142, alignItems: 'center' },
  frame: {
    position: 'absolute',
    width: 102,
    height: 120,
    padding: 3,
    borderRadius: RADII.button,
    boxShadow: SHADOWS.raised,
  },
  picture: { flex: 1, borderRadius: RADII.button - 3 },
  emblem: {
    position: 'absolute',
    top: 102,
    width: 36,
    height: 36,
    borderWidth: 3,
    borderRadius: RADII.round,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: GRADIENTS.primary[1],
  },
  title: { paddingHorizontal: SPACING.gutter },
  text: { alignSelf: 'center', maxWidth: 290, paddingBottom: SPACING.xxs },
});
