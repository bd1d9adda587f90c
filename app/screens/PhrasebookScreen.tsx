import { useTranslation } from 'react-i18next';
import { REGION_TEMPLATES } from '../catalog/regions';
import { CountryList } from '../components/companion/CountryList';
import { Phrasebook } from '../components/companion/Phrasebook';
import { useDestination } from '../hooks/companion/useDestination';
import type { ScreenProps } from '../navigation/routes';

export function PhrasebookScreen({ route }: ScreenProps<'Phrasebook'>) {
  const { t } = useTranslation();
  const regionTemplateId = route.params?.regionTemplateId;
  const [destination, setDestination] = useDestination(
    REGION_TEMPLATES.find((region) => region.id === regionTemplateId),
  );
  if (!destination) return <CountryList title={t('companion.tools.phrasebook')} onSelect={setDestination} />;
  return <Phrasebook destination={destination} onChangeDestination={setDestination} />;
}
