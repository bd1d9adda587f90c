import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary } from './components/common/ErrorBoundary';
import { SheetHost } from './components/common/SheetHost';
import { ToastHost } from './components/common/ToastHost';
import { FONT_ASSETS } from './constants/typography';
import { LanguageProvider } from './contexts/LanguageContext';
import { ServicesContext } from './contexts/ServicesContext';
import { ThemeProvider, useTheme } from './contexts/ThemeContext';
import { ToastProvider } from './contexts/ToastContext';
import { UserDataProvider, useRepositorySnapshot } from './contexts/UserDataContext';
import { RootNavigator } from './navigation/RootNavigator';
import type { Services } from './types/services';

void SplashScreen.preventAutoHideAsync();

function ThemedStatusBar() {
  const { isDark } = useTheme();
  return <StatusBar style={isDark ? 'light' : 'dark'} />;
}

/** Holds the splash screen until the fonts and the user's data are ready. */
function AppContent() {
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_ASSETS, ...Ionicons.font });
  const isDataLoaded = useRepositorySnapshot((snapshot) => snapshot.isLoaded);
  const isReady = isDataLoaded && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <ThemeProvider>
      <LanguageProvider>
        <ToastProvider>
          <ThemedStatusBar />
          <ErrorBoundary>
            <SheetHost>
              <RootNavigator />
            </SheetHost>
            <ToastHost />
          </ErrorBoundary>
        </ToastProvider>
      </LanguageProvider>
    </ThemeProvider>
  );
}

export function App({ services }: { services: Services }) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <UserDataProvider>
              <AppContent />
            </UserDataProvider>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
