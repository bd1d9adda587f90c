import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../contexts/ThemeContext';
import { GradientFill } from './GradientFill';
import { Icon } from './Icon';

const BORDER_RADIUS = 8;

/** The box of a checkbox. The pressable around it carries the role, label and state. */
export function CheckMark({ isChecked }: { isChecked: boolean }) {
  const { colors } = useTheme();
  if (!isChecked) return <View style={[styles.box, { borderWidth: 2, borderColor: colors.outline }]} />;
  return (
    <View style={styles.box}>
      <GradientFill name="primary" borderRadius={BORDER_RADIUS} />
      <Icon name="checkmark" size={17} color="onImage" />
    </View>
  );
}

const styles = StyleSheet.create({
  box: { width: 24, height: 24, borderRadius: BORDER_RADIUS, alignItems: 'center', justifyContent: 'center' },
});
