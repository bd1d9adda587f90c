import { StyleSheet } from 'react-native';
import type { IconName } from '../../constants/icons';
import { RADII, SPACING, TOUCH_TARGET_SIZE } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { PressableScale } from '../common/PressableScale';
import { Row } from '../common/Stack';

interface StepAction {
  icon: IconName;
  label: string;
  isDisabled?: boolean;
  onPress: () => void;
}

export function StepToolbar({ actions }: { actions: StepAction[] }) {
  const { colors } = useTheme();
  return (
    <Row isWrapping gap={0} style={[styles.toolbar, { backgroundColor: colors.accentSoft }]}>
      {actions.map(({ icon, label, isDisabled, onPress }) => (
        <PressableScale key={icon} disabled={isDisabled} hasHaptic onPress={onPress} style={styles.action}>
          <Icon name={icon} size={19} color="accent" />
          <AppText preset="badge" color="accent" isCentered>
            {label}
          </AppText>
        </PressableScale>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  toolbar: { borderRadius: RADII.button, marginBottom: SPACING.xs },
  action: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 2,
    minWidth: TOUCH_TARGET_SIZE,
    paddingHorizontal: 2,
    paddingVertical: SPACING.sm,
  },
});
