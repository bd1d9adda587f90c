import { useTranslation } from 'react-i18next';
import { EmptyState } from '../components/common/EmptyState';
import { TripList } from '../components/companion/TripList';
import { BudgetSummary, DocumentsSummary } from '../components/companion/TripSummaries';
import type { ScreenProps } from '../navigation/routes';

const TOOLS = {
  documents: {
    sceneId: 'mountain',
    icon: 'document-text',
    emptyMessageKey: 'companion.trips.emptyDocuments',
    Summary: DocumentsSummary,
  },
  budget: {
    sceneId: 'oldtown',
    icon: 'wallet',
    emptyMessageKey: 'companion.trips.emptyBudget',
    Summary: BudgetSummary,
  },
} as const;

export function TripPickerScreen({ navigation, route }: ScreenProps<'TripPicker'>) {
  const { t } = useTranslation();
  const { tool } = route.params;
  const { sceneId, icon, emptyMessageKey, Summary } = TOOLS[tool];

  function openTool(tripId: string) {
    if (tool === 'budget') navigation.navigate('Budget', { tripId });
    else navigation.navigate('Checklist', { tripId, list: 'documents' });
  }

  return (
    <TripList
      sceneId={sceneId}
      title={t(`companion.tools.${tool}`)}
      renderSummary={(tripId) => <Summary tripId={tripId} />}
      onSelect={openTool}
      emptyState={
        <EmptyState
          icon={icon}
          title={t('companion.trips.emptyTitle')}
          message={t(emptyMessageKey)}
          action={{
            label: t('scenario.exploreIdeas'),
            icon: 'compass',
            onPress: () => navigation.navigate('Explore'),
          }}
          secondaryAction={{ label: t('home.takeQuiz'), onPress: () => navigation.navigate('Quiz') }}
        />
      }
    />
  );
}
