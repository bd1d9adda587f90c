import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useUserData } from '../../contexts/UserDataContext';
import { useCatalogText } from '../../hooks/useCatalogText';
import { ListRow } from '../common/ListRow';

export function HomeCityRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { getContentText } = useCatalogText();
  const homeCityId = useUserData((data) => data.settings.homeCityId);
  const cityName = homeCityId === null ? '' : getContentText('cities', homeCityId);
  return (
    <ListRow
      icon="home"
      tone="success"
      title={t('settings.homeCity.title')}
      subtitle={cityName || t('settings.homeCity.notSet')}
      onPress={() => navigation.navigate('HomeCity')}
    />
  );
}
