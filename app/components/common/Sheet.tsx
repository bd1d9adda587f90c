import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { Portal } from '@gorhom/portal';
import { useEffect, useRef, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import {
  BackHandler,
  Keyboard,
  Platform,
  Pressable,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import Animated, { FadeIn, FadeOut, ReduceMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { OVERLAY_COLORS } from '../../constants/colors';
import { CONTENT_COLUMN, RADII, SPACING } from '../../constants/layout';
import { useServices } from '../../contexts/ServicesContext';
import { useTheme } from '../../contexts/ThemeContext';
import { useShowToast } from '../../contexts/ToastContext';
import { AppText } from './AppText';
import { RoundButton } from './RoundButton';
import { useRegisterOpenSheet } from './SheetHost';
import { Row } from './Stack';

interface SheetProps extends PropsWithChildren {
  title: string;
  onClose: () => void;
}

const FADE_DURATION_MS = 160;
const MAX_HEIGHT_FRACTION = 0.82;

/**
 * A bottom sheet for choices. It is open while it is mounted. Its children render outside the navigator,
 * so they take navigation as callbacks. A form belongs in a Dialog, which avoids the keyboard.
 */
export function Sheet({ title, onClose, children }: SheetProps) {
  const { t } = useTranslation();
  const { colors, isMotionReduced } = useTheme();
  const { appearance } = useServices();
  const showToast = useShowToast();
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const titleRef = useRef<View>(null);
  useRegisterOpenSheet();

  function focusTitle(snapIndex: number) {
    if (snapIndex >= 0 && titleRef.current) appearance.focusScreenReader(titleRef.current);
  }

  // The keyboard and an earlier toast would both cover the options.
  useEffect(() => {
    Keyboard.dismiss();
    showToast(null);
  }, [showToast]);
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [onClose]);

  return (
    <Portal>
      <Animated.View
        role="dialog"
        aria-label={title}
        onAccessibilityEscape={onClose}
        entering={isMotionReduced ? undefined : FadeIn.duration(FADE_DURATION_MS)}
        exiting={isMotionReduced ? undefined : FadeOut.duration(FADE_DURATION_MS)}
        style={StyleSheet.absoluteFill}
      >
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={styles.backdrop} />
        <BottomSheet
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          enablePanDownToClose
          onChange={focusTitle}
          onClose={onClose}
          overrideReduceMotion={isMotionReduced ? ReduceMotion.Always : ReduceMotion.Never}
          maxDynamicContentSize={windowHeight * MAX_HEIGHT_FRACTION}
          handleComponent={SheetHandle}
          backgroundComponent={SheetBackground}
        >
          <BottomSheetScrollView>
            <View style={[styles.content, { paddingBottom: insets.bottom + SPACING.gutter }]}>
              <Row>
                <View ref={titleRef} accessible role="heading" style={styles.title}>
                  <AppText preset="heading">{title}</AppText>
                </View>
                <RoundButton
                  icon="close"
                  variant="plain"
                  iconColor={colors.text}
                  accessibilityLabel={t('common.close')}
                  onPress={onClose}
                />
              </Row>
              {children}
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </Animated.View>
    </Portal>
  );
}

// The library's own handle and background carry English accessibility labels.
function SheetHandle() {
  const { colors } = useTheme();
  return <View style={[styles.handle, { backgroundColor: colors.outline }]} />;
}

function SheetBackground() {
  const { colors } = useTheme();
  return <View style={[styles.background, { backgroundColor: colors.sheet, borderColor: colors.border }]} />;
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', inset: 0, backgroundColor: OVERLAY_COLORS.backdrop },
  background: {
    position: 'absolute',
    inset: 0,
    borderTopWidth: 1,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    pointerEvents: 'none',
  },
  handle: {
    alignSelf: 'center',
    width: 38,
    height: 4,
    marginTop: SPACING.md,
    marginBottom: SPACING.xxs,
    borderRadius: 2,
  },
  content: { ...CONTENT_COLUMN, paddingHorizontal: SPACING.gutter, gap: SPACING.stack },
  title: { flex: 1, paddingLeft: SPACING.xxs },
});
