import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import { useTheme } from '../contexts/ThemeContext';
import type { RootStackParamList } from './routes';

const Stack = createNativeStackNavigator<RootStackParamList>();

type RouteName = keyof RootStackParamList;

// A screen's module is evaluated when the screen first opens, so launch pays for Home only.
const SCREEN_LOADERS: Record<RouteName, () => ComponentType> = {
  Home: () => require('../screens/HomeScreen').HomeScreen,
  Quiz: () => require('../screens/QuizScreen').QuizScreen,
  Results: () => require('../screens/ResultsScreen').ResultsScreen,
  ScenarioDetail: () => require('../screens/ScenarioDetailScreen').ScenarioDetailScreen,
  Board: () => require('../screens/BoardScreen').BoardScreen,
  Explore: () => require('../screens/ExploreScreen').ExploreScreen,
  ScenarioList: () => require('../screens/ScenarioListScreen').ScenarioListScreen,
  Search: () => require('../screens/SearchScreen').SearchScreen,
  FilterStudio: () => require('../screens/FilterStudioScreen').FilterStudioScreen,
  SeasonalStudio: () => require('../screens/SeasonalStudioScreen').SeasonalStudioScreen,
  WeekendBuilder: () => require('../screens/WeekendBuilderScreen').WeekendBuilderScreen,
  Surprise: () => require('../screens/SurpriseScreen').SurpriseScreen,
  HomeCity: () => require('../screens/HomeCityScreen').HomeCityScreen,
  RouteStudio: () => require('../screens/RouteStudioScreen').RouteStudioScreen,
  TripDetail: () => require('../screens/TripDetailScreen').TripDetailScreen,
  PlanEditor: () => require('../screens/PlanEditorScreen').PlanEditorScreen,
  Checklist: () => require('../screens/ChecklistScreen').ChecklistScreen,
  Budget: () => require('../screens/BudgetScreen').BudgetScreen,
  Audit: () => require('../screens/AuditScreen').AuditScreen,
  Companion: () => require('../screens/CompanionScreen').CompanionScreen,
  TripPicker: () => require('../screens/TripPickerScreen').TripPickerScreen,
  Phrasebook: () => require('../screens/PhrasebookScreen').PhrasebookScreen,
  CultureCompass: () => require('../screens/CultureCompassScreen').CultureCompassScreen,
  TransitPrep: () => require('../screens/TransitPrepScreen').TransitPrepScreen,
  DayBag: () => require('../screens/DayBagScreen').DayBagScreen,
  Challenges: () => require('../screens/ChallengesScreen').ChallengesScreen,
  ResponsibleTravel: () => require('../screens/ResponsibleTravelScreen').ResponsibleTravelScreen,
  Journal: () => require('../screens/JournalScreen').JournalScreen,
  EntryEditor: () => require('../screens/EntryEditorScreen').EntryEditorScreen,
  Insights: () => require('../screens/InsightsScreen').InsightsScreen,
  Settings: () => require('../screens/SettingsScreen').SettingsScreen,
  About: () => require('../screens/AboutScreen').AboutScreen,
  Licences: () => require('../screens/LicencesScreen').LicencesScreen,
};

const ROUTE_NAMES = Object.keys(SCREEN_LOADERS) as RouteName[];

export function RootNavigator() {
  const { colors, isDark, isMotionReduced } = useTheme();
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  return (
    <NavigationContainer theme={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.ground } }}>
      <Stack.Navigator
        initialRouteName="Home"
        screenOptions={{
          headerShown: false,
          animation: isMotionReduced ? 'none' : 'default',
          // A swipe from anywhere, the default from iOS 26, would take drags from sliders and carousels.
          fullScreenGestureEnabled: false,
        }}
      >
        {ROUTE_NAMES.map((routeName) => (
          <Stack.Screen key={routeName} name={routeName} getComponent={SCREEN_LOADERS[routeName]} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
