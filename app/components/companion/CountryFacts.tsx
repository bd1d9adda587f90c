import { useTranslation } from 'react-i18next';
import { getCountry } from '../../catalog/countries';
import { useCatalogText } from '../../hooks/useCatalogText';
import { Card } from '../common/Card';
import { TileGrid } from '../common/TileGrid';
import { EmergencyNumbers } from './EmergencyNumbers';
import { Fact } from './Fact';

export function CountryFacts({ countryCode }: { countryCode: string }) {
  const { t } = useTranslation();
  const { getContentText } = useCatalogText();
  const { plugTypes, currencyCode, drivingSide, languageCode } = getCountry(countryCode);
  return (
    <Card>
      <EmergencyNumbers countryCode={countryCode} />
      <TileGrid>
        <Fact
          icon="flash"
          tone="warning"
          label={t('companion.culture.plugTypes')}
          value={plugTypes.join(t('common.listSeparator'))}
        />
        <Fact icon="cash" tone="success" label={t('companion.culture.currency')} value={currencyCode} />
        <Fact
          icon="car"
          tone="link"
          label={t('companion.culture.driving')}
          value={t(`companion.culture.drivingSides.${drivingSide}`)}
        />
        <Fact
          icon="chatbubbles"
          tone="accent"
          label={t('companion.culture.mainLanguage')}
          value={getContentText('phrases.languages', languageCode)}
        />
      </TileGrid>
    </Card>
  );
}
