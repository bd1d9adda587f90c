import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useCatalogText } from '../../hooks/useCatalogText';
import { useHomeCity } from '../../hooks/discovery/useHomeCity';
import { ActionCard } from '../common/ActionCard';

export function HomeCityLink() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { getContentText } = useCatalogText();
  const home = useHomeCity();
  return (
    <ActionCard
      icon="home"
      gradient="secondary"
      overline={home ? t('discovery.homeCity.current') : undefined}
      title={home ? getContentText('cities', home.id) : t('discovery.explore.homeInvitation')}
      subtitle={home ? t('discovery.explore.changeHomeHint') : t('discovery.explore.homeInvitationHint')}
      onPress={() => navigation.navigate('HomeCity')}
    />
  );
}
