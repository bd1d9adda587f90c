import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { SPACING } from '../../constants/layout';
import { useCatalogText } from '../../hooks/useCatalogText';
import { useNextTripRegion } from '../../hooks/companion/useDestination';
import { ActionCard } from '../common/ActionCard';
import { Column } from '../common/Stack';

/** The two tools that open on the next trip's country, labelled with it. */
export function CountryTools() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { getContentText, getCountryName } = useCatalogText();
  const region = useNextTripRegion();
  return (
    <Column gap={SPACING.sm}>
      <ActionCard
        icon="chatbubbles"
        gradient="secondary"
        overline={region && getContentText('phrases.languages', region.languageCode)}
        title={t('companion.tools.phrasebook')}
        subtitle={t('companion.hints.phrasebook')}
        onPress={() => navigation.navigate('Phrasebook')}
      />
      <ActionCard
        icon="compass"
        gradient="teal"
        overline={region && getCountryName(region.countryCode)}
        title={t('companion.tools.culture')}
        subtitle={t('companion.hints.culture')}
        onPress={() => navigation.navigate('CultureCompass')}
      />
    </Column>
  );
}
