import { useTranslation } from 'react-i18next';
import { ListScreen } from '../components/common/screen/ListScreen';
import { CreditRow } from '../components/settings/CreditRow';
import { LicenceOverview } from '../components/settings/LicenceOverview';
import licences from '../constants/licences.generated.json';

export function LicencesScreen() {
  const { t } = useTranslation();
  return (
    <ListScreen
      sceneId="coast"
      title={t('settings.licences.title')}
      subtitle={t('settings.licences.subtitle')}
      listHeader={<LicenceOverview />}
      items={licences.packages}
      getItemKey={({ name }) => name}
      renderItem={({ name, licence, copyright }) => (
        <CreditRow name={name} licence={licence} description={copyright} />
      )}
    />
  );
}
