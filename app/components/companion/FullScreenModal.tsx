import type { PropsWithChildren } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { useTheme } from '../../contexts/ThemeContext';

interface FullScreenModalProps extends PropsWithChildren {
  label: string;
  /** Called on Android Back and on the screen reader's escape gesture. */
  onClose: () => void;
}

/** Covers the screen. It is open while it is mounted. */
export function FullScreenModal({ label, onClose, children }: FullScreenModalProps) {
  const { colors, isMotionReduced } = useTheme();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? 'none' : 'fade'}
      aria-label={label}
      onRequestClose={onClose}
    >
      <View
        collapsable={false}
        onAccessibilityEscape={onClose}
        style={[styles.content, { backgroundColor: colors.ground }]}
      >
        {children}
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
