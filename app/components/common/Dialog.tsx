import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { OVERLAY_COLORS, SHADOWS } from '../../constants/colors';
import type { IconName } from '../../constants/icons';
import { RADII, SPACING } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';
import { useDialogSubmit } from '../../hooks/useDialogSubmit';
import { AppText } from './AppText';
import { Button } from './Button';
import { ErrorText } from './ErrorText';
import { IconTile } from './IconTile';
import { Column, Row } from './Stack';

interface DialogProps extends PropsWithChildren {
  title: string;
  message?: string;
  icon?: IconName;
  confirmLabel: string;
  /** Replaces "Couldn't save — try again". */
  failureMessage?: string;
  /**
   * Return the promise of a `useSilentSave` call: the dialog closes when it resolves to true, and shows
   * the failure when it resolves to false. Return nothing to stay open, as after a validation error.
   */
  onConfirm: () => Promise<boolean> | undefined;
  /** Called after a successful confirm, on Android Back, and on Cancel. */
  onClose: () => void;
  /** Called before `onClose` when the user presses Cancel, to discard a draft. */
  onCancel?: () => void;
}

/** The one dialog, for confirmations and short forms. It is open while it is mounted. */
export function Dialog({
  title,
  message,
  icon,
  confirmLabel,
  failureMessage,
  onConfirm,
  onClose,
  onCancel,
  children,
}: DialogProps) {
  const { t } = useTranslation();
  const { colors, isMotionReduced } = useTheme();
  const insets = useSafeAreaInsets();
  const { submitDialog, hasFailed } = useDialogSubmit(onConfirm, onClose);

  function cancel() {
    onCancel?.();
    onClose();
  }

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? 'none' : 'fade'}
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
        <View style={[styles.safeArea, { marginTop: insets.top, marginBottom: insets.bottom }]}>
          <View
            collapsable={false}
            onAccessibilityEscape={onClose}
            style={[styles.dialog, { backgroundColor: colors.dialog, borderColor: colors.border }]}
          >
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              {icon && <IconTile icon={icon} size={48} />}
              <Column gap={SPACING.xs}>
                <AppText preset="heading" role="heading">
                  {title}
                </AppText>
                {message && <AppText color="muted">{message}</AppText>}
              </Column>
              {children}
            </ScrollView>
            <Column gap={SPACING.md} style={styles.actions}>
              {hasFailed && <ErrorText message={failureMessage ?? t('common.saveFailed')} />}
              <Row isWrapping gap={SPACING.md}>
                <Button label={t('common.cancel')} variant="neutral" onPress={cancel} style={styles.button} />
                <Button label={confirmLabel} onPress={submitDialog} style={styles.button} />
              </Row>
            </Column>
          </View>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: OVERLAY_COLORS.backdrop },
  safeArea: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: SPACING.gutter },
  dialog: {
    width: '100%',
    maxWidth: 440,
    flexShrink: 1,
    borderWidth: 1,
    borderRadius: RADII.sheet,
    boxShadow: SHADOWS.raised,
  },
  content: { padding: SPACING.lg, paddingBottom: SPACING.sm, gap: SPACING.stack },
  actions: { padding: SPACING.lg, paddingTop: SPACING.stack },
  button: { flexGrow: 1, minWidth: 120 },
});
