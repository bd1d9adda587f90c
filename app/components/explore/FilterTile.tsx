import { StyleSheet } from 'react-native';
import type { IconName } from '../../constants/icons';
import { SPACING } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';
import { AppText } from '../common/AppText';
import { useCardStyle } from '../common/Card';
import { IconTile } from '../common/IconTile';
import { PressableScale } from '../common/PressableScale';
import { Column } from '../common/Stack';

interface FilterTileProps {
  icon: IconName;
  name?: string;
  value: string;
  isActive: boolean;
  role?: 'button' | 'checkbox';
  onPress: () => void;
}

export function FilterTile({ icon, name, value, isActive, role = 'button', onPress }: FilterTileProps) {
  const { colors } = useTheme();
  return (
    <PressableScale
      role={role}
      aria-checked={role === 'checkbox' ? isActive : undefined}
      hasHaptic={role === 'checkbox'}
      onPress={onPress}
      style={[useCardStyle(true), styles.tile, isActive && { borderColor: colors.progressFill }]}
    >
      <IconTile icon={icon} size={36} tone="link" gradient={isActive ? 'primary' : undefined} />
      <Column isFlexible>
        {name && (
          <AppText preset="caption" color="muted">
            {name}
          </AppText>
        )}
        <AppText preset="label" color={isActive ? 'accent' : 'text'}>
          {value}
        </AppText>
      </Column>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', padding: SPACING.sm },
});
