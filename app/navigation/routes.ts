import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ArchetypeId, CollectionId } from '../types/catalog';
import type { VariantKind } from '../types/plan';
import type { ChecklistKind } from '../types/userData';

export type ScenarioListId = CollectionId | ArchetypeId | 'quietNature' | 'cityEnergy';

export type RootStackParamList = {
  Home: undefined;
  Quiz: undefined;
  Results: undefined;
  ScenarioDetail: { scenarioId: string; variantKind?: VariantKind; isOpenedFromTrip?: boolean };
  Board: { tab: 'trips' | 'favorites' } | undefined;

  Explore: undefined;
  ScenarioList: { listId: ScenarioListId };
  Search: undefined;
  FilterStudio: undefined;
  SeasonalStudio: undefined;
  WeekendBuilder: undefined;
  Surprise: undefined;
  HomeCity: { shouldEnableNearHome?: boolean } | undefined;

  RouteStudio: undefined;
  TripDetail: { tripId: string };
  PlanEditor: { tripId: string };
  Checklist: { tripId: string; list: ChecklistKind };
  Budget: { tripId: string };
  Audit: { tripId: string };

  Companion: undefined;
  TripPicker: { tool: 'documents' | 'budget' };
  Phrasebook: { regionTemplateId?: string } | undefined;
  CultureCompass: { countryCode?: string } | undefined;
  TransitPrep: undefined;
  DayBag: { tripId?: string } | undefined;
  Challenges: { tripId?: string } | undefined;
  ResponsibleTravel: undefined;

  Journal: undefined;
  EntryEditor: { entryId?: string; tripId?: string; promptId?: string } | undefined;
  Insights: undefined;

  Settings: undefined;
  About: undefined;
  Licences: undefined;
};

export type ScreenProps<RouteName extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  RouteName
>;

declare global {
  namespace ReactNavigation {
    // Declaration merging types useNavigation(), and it needs an interface.
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootStackParamList {}
  }
}
