import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../common/EmptyState';
import { Screen } from '../common/screen/Screen';

export function MissingTripScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen sceneId="mountain" title={t('common.appName')}>
      <EmptyState
        icon="map"
        title={t('planning.trip.missingTitle')}
        message={t('planning.trip.missingMessage')}
        action={{
          label: t('scenario.viewBoard'),
          icon: 'bookmark',
          onPress: () => navigation.dispatch(StackActions.popTo('Board')),
        }}
      />
    </Screen>
  );
}
