import { useTranslation } from 'react-i18next';
import licences from '../../constants/licences.generated.json';
import { useCatalogText } from '../../hooks/useCatalogText';
import { SectionTitle } from '../common/SectionTitle';
import { CreditRow } from './CreditRow';
import { LicenceTexts } from './LicenceTexts';

/** Everything on the Licences screen above the list of packages. */
export function LicenceOverview() {
  const { t } = useTranslation();
  const { getContentText } = useCatalogText();
  return (
    <>
      <SectionTitle icon="text" title={t('settings.licences.fonts')} />
      {licences.fonts.map(({ name, licence, copyright }) => (
        <CreditRow key={name} name={name} licence={licence} description={copyright} />
      ))}
      <SectionTitle icon="earth" title={t('settings.licences.data')} />
      {licences.data.map(({ name, licence, use }) => (
        <CreditRow
          key={name}
          name={name}
          licence={licence}
          description={getContentText('settings.licences.dataUses', use)}
        />
      ))}
      <SectionTitle icon="ribbon" title={t('settings.licences.texts')} />
      <LicenceTexts texts={licences.texts} />
      <SectionTitle
        icon="code-slash"
        title={t('settings.licences.software')}
        detail={String(licences.packages.length)}
      />
    </>
  );
}
