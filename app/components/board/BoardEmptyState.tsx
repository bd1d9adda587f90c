import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../common/EmptyState';

export type BoardTab = 'trips' | 'favorites';

export function BoardEmptyState({ tab }: { tab: BoardTab }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isTripsTab = tab === 'trips';
  return (
    <EmptyState
      icon={isTripsTab ? 'bookmark' : 'heart'}
      archetypeIds={
        isTripsTab
          ? ['forestHideaway', 'coastalBreak', 'adventureDay']
          : ['oldTownWeekend', 'mountainReset', 'creativeEscape']
      }
      title={isTripsTab ? t('board.noTripsTitle') : t('board.noFavoritesTitle')}
      message={isTripsTab ? t('board.noTripsMessage') : t('board.noFavoritesMessage')}
      action={{
        label: t('scenario.exploreIdeas'),
        icon: 'compass',
        onPress: () => navigation.navigate('Explore'),
      }}
      secondaryAction={{ label: t('home.takeQuiz'), onPress: () => navigation.navigate('Quiz') }}
    />
  );
}
