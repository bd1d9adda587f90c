import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { OVERLAY_COLORS, SHADOWS } from '../../constants/colors';
import { BUTTON_HEIGHT, RADII, SPACING, TOUCH_TARGET_SIZE } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';
import { useCurrentToast, useShowToast } from '../../contexts/ToastContext';
import { AppText } from './AppText';
import { FadeIn } from './FadeIn';
import { Icon } from './Icon';
import { PressableScale } from './PressableScale';

const TIMEOUT_MS = 3500;
const EXTENDED_TIMEOUT_MS = 7000;
/** Keeps the toast above a screen's footer. */
const BOTTOM_OFFSET = BUTTON_HEIGHT + 3 * SPACING.stack;

export function ToastHost() {
  const toast = useCurrentToast();
  const showToast = useShowToast();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(
      () => showToast(null),
      toast.action || toast.isError ? EXTENDED_TIMEOUT_MS : TIMEOUT_MS,
    );
    return () => clearTimeout(timer);
  }, [toast, showToast]);

  if (!toast) return null;
  const { message, isError, action } = toast;

  function runAction() {
    showToast(null);
    action?.onPress();
  }

  return (
    <KeyboardStickyView
      offset={{ opened: insets.bottom }}
      style={[styles.host, { bottom: insets.bottom + BOTTOM_OFFSET }]}
    >
      <FadeIn key={message} style={[styles.toast, { borderColor: OVERLAY_COLORS.highlight }]}>
        <Icon
          name={isError ? 'alert-circle' : 'checkmark-circle'}
          size={20}
          customColor={isError ? colors.warningFill : OVERLAY_COLORS.toastAction}
        />
        <AppText color="onImage" role="alert" numberOfLines={4} style={styles.message}>
          {message}
        </AppText>
        {action && (
          <PressableScale onPress={runAction} style={styles.action}>
            <AppText preset="strong" style={{ color: OVERLAY_COLORS.toastAction }}>
              {action.label}
            </AppText>
          </PressableScale>
        )}
      </FadeIn>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    left: SPACING.gutter,
    right: SPACING.gutter,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    width: '100%',
    maxWidth: 480,
    minHeight: 52,
    paddingHorizontal: SPACING.gutter,
    borderWidth: 1,
    borderRadius: RADII.button,
    backgroundColor: OVERLAY_COLORS.toast,
    boxShadow: SHADOWS.raised,
  },
  message: { flex: 1, paddingVertical: SPACING.md },
  action: {
    minHeight: TOUCH_TARGET_SIZE,
    minWidth: TOUCH_TARGET_SIZE,
    maxWidth: '45%',
    justifyContent: 'center',
  },
});
