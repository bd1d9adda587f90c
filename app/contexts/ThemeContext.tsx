import { createContext, useEffect, useState, type PropsWithChildren } from 'react';
import { AccessibilityInfo, useColorScheme } from 'react-native';
import { DARK_COLORS, LIGHT_COLORS, type ThemeColors } from '../constants/colors';
import { useServices } from './ServicesContext';
import { useUserData } from './UserDataContext';
import { useRequiredContext } from './useRequiredContext';

interface Theme {
  colors: ThemeColors;
  isDark: boolean;
  /** True when either the app's setting or the system asks for less motion. */
  isMotionReduced: boolean;
  isTransparencyReduced: boolean;
}

const ThemeContext = createContext<Theme | null>(null);

function useSystemPreference(
  eventName: 'reduceMotionChanged' | 'reduceTransparencyChanged',
  readPreference: () => Promise<boolean>,
): boolean {
  const [isEnabled, setIsEnabled] = useState(false);
  useEffect(() => {
    void readPreference().then((isInitiallyEnabled) => isInitiallyEnabled && setIsEnabled(true));
    const subscription = AccessibilityInfo.addEventListener(eventName, setIsEnabled);
    return () => subscription?.remove();
  }, [eventName, readPreference]);
  return isEnabled;
}

export function ThemeProvider({ children }: PropsWithChildren) {
  const { appearance } = useServices();
  const themeSetting = useUserData((data) => data.settings.theme);
  const isMotionReducedInApp = useUserData((data) => data.settings.reduceMotion);
  const isMotionReducedInSystem = useSystemPreference('reduceMotionChanged', appearance.isMotionReduced);
  const isTransparencyReduced = useSystemPreference(
    'reduceTransparencyChanged',
    appearance.isTransparencyReduced,
  );
  const systemColorScheme = useColorScheme();
  const isDark = (themeSetting === 'system' ? systemColorScheme : themeSetting) === 'dark';

  useEffect(() => appearance.applyTheme(themeSetting), [appearance, themeSetting]);

  const theme: Theme = {
    colors: isDark ? DARK_COLORS : LIGHT_COLORS,
    isDark,
    isMotionReduced: isMotionReducedInApp || isMotionReducedInSystem,
    isTransparencyReduced,
  };
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return useRequiredContext(ThemeContext, 'ThemeContext');
}
