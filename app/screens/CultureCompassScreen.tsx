import { useTranslation } from 'react-i18next';
import { getCultureCards } from '../catalog/countries';
import { PHRASEBOOK_LANGUAGE_CODES } from '../catalog/phrasebook';
import { REGION_TEMPLATES } from '../catalog/regions';
import { ActionCard } from '../components/common/ActionCard';
import { Card } from '../components/common/Card';
import { Screen } from '../components/common/screen/Screen';
import { SectionTitle } from '../components/common/SectionTitle';
import { getCountryArtwork } from '../components/companion/countryArtwork';
import { CountryFacts } from '../components/companion/CountryFacts';
import { CountryList } from '../components/companion/CountryList';
import { CountrySelector } from '../components/companion/CountrySelector';
import { FeaturedTip } from '../components/companion/FeaturedTip';
import { TipRow } from '../components/companion/TipRow';
import { CULTURE_TOPIC_STYLES } from '../components/companion/topicStyles';
import { useCatalogText } from '../hooks/useCatalogText';
import { getCountryDestination, useDestination } from '../hooks/companion/useDestination';
import type { ScreenProps } from '../navigation/routes';

export function CultureCompassScreen({ navigation, route }: ScreenProps<'CultureCompass'>) {
  const { t } = useTranslation();
  const { getCountryName } = useCatalogText();
  const initialCountryCode = route.params?.countryCode;
  const [destination, setDestination] = useDestination(
    initialCountryCode ? getCountryDestination(initialCountryCode) : undefined,
  );
  const title = t('companion.tools.culture');
  if (!destination) return <CountryList title={title} onSelect={setDestination} />;

  const { countryCode, languageCode } = destination;
  const countryName = getCountryName(countryCode);
  const [featuredCard, ...otherCards] = getCultureCards(countryCode);
  const region = REGION_TEMPLATES.find(
    (template) => template.countryCode === countryCode && template.languageCode === languageCode,
  );
  return (
    <Screen sceneId="oldtown" artwork={getCountryArtwork(countryCode)} title={title} subtitle={countryName}>
      <CountrySelector toolTitle={title} countryCode={countryCode} onSelect={setDestination} />
      <SectionTitle icon="information-circle" title={t('companion.culture.facts')} />
      <CountryFacts countryCode={countryCode} />
      <SectionTitle icon="people" title={t('companion.culture.etiquette')} />
      {featuredCard && (
        <FeaturedTip
          icon={CULTURE_TOPIC_STYLES[featuredCard.topic].icon}
          overline={countryName}
          title={t(`culture.topics.${featuredCard.topic}`)}
          text={t(featuredCard.textKey)}
        />
      )}
      {otherCards.map(({ topic, textKey }) => (
        <Card key={topic}>
          <TipRow {...CULTURE_TOPIC_STYLES[topic]} title={t(`culture.topics.${topic}`)} text={t(textKey)} />
        </Card>
      ))}
      {region && PHRASEBOOK_LANGUAGE_CODES.includes(languageCode) && (
        <ActionCard
          icon="chatbubbles"
          gradient="secondary"
          title={t('companion.tools.phrasebook')}
          subtitle={t('companion.hints.phrasebook')}
          onPress={() => navigation.navigate('Phrasebook', { regionTemplateId: region.id })}
        />
      )}
    </Screen>
  );
}
