import type { PropsWithChildren } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { SPACING, TOUCH_TARGET_SIZE } from '../../constants/layout';
import { CheckMark } from './CheckMark';
import { PressableScale } from './PressableScale';

interface CheckboxProps extends PropsWithChildren {
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  /** For children that show their own CheckMark. */
  isMarkHidden?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A row that toggles as a whole. Its children are its label. */
export function Checkbox({ isChecked, onChange, isMarkHidden, style, children }: CheckboxProps) {
  return (
    <PressableScale
      role="checkbox"
      aria-checked={isChecked}
      hasHaptic
      onPress={() => onChange(!isChecked)}
      style={[styles.row, style]}
    >
      {!isMarkHidden && <CheckMark isChecked={isChecked} />}
      {children}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.stack, minHeight: TOUCH_TARGET_SIZE },
});
