import { AccessibilityInfo, Appearance } from 'react-native';
import type { AppearanceService } from '../../types/services';

export const appearanceService: AppearanceService = {
  applyTheme: (theme) => Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
  isMotionReduced: () => AccessibilityInfo.isReduceMotionEnabled(),
  isTransparencyReduced: () => AccessibilityInfo.isReduceTransparencyEnabled(),
  focusScreenReader: (view) => AccessibilityInfo.sendAccessibilityEvent(view, 'focus'),
};
