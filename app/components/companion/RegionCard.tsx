import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getCountry, getCultureCards } from '../../catalog/countries';
import { getRegionTemplate } from '../../catalog/regions';
import { RADII, SPACING } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';
import { useCatalogText } from '../../hooks/useCatalogText';
import { usePhrases } from '../../hooks/companion/usePhrases';
import type { Scenario } from '../../types/catalog';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Divider } from '../common/Divider';
import { SectionTitle } from '../common/SectionTitle';
import { Column, Row } from '../common/Stack';
import { TileGrid } from '../common/TileGrid';
import { Fact } from './Fact';
import { PhraseText } from './PhraseText';
import { TipRow } from './TipRow';
import { CULTURE_TOPIC_STYLES } from './topicStyles';

/** The scenario's region template, with links to its phrases and customs. */
export function RegionCard({ scenario }: { scenario: Scenario }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { getContentText, getLocationNames } = useCatalogText();
  const { id: regionTemplateId, countryCode, languageCode } = getRegionTemplate(scenario);
  const { countryName, regionName } = getLocationNames(scenario);
  const greeting = usePhrases(languageCode).find((phrase) => phrase.id === 'hello');
  const [cultureCard] = getCultureCards(countryCode);
  return (
    <>
      <SectionTitle icon="earth" title={t('companion.region.title')} />
      <Card>
        <Column gap={2}>
          <AppText preset="overline" color="accent">
            {countryName}
          </AppText>
          <AppText preset="heading">{regionName}</AppText>
        </Column>
        <TileGrid>
          <Fact
            icon="chatbubbles"
            tone="link"
            label={t('companion.region.language')}
            value={getContentText('phrases.languages', languageCode)}
          />
          <Fact
            icon="cash"
            tone="success"
            label={t('companion.culture.currency')}
            value={getCountry(countryCode).currencyCode}
          />
        </TileGrid>
        {greeting && (
          <Column gap={2} style={[styles.greeting, { backgroundColor: colors.linkSoft }]}>
            <AppText preset="overline" color="link" isCentered>
              {t('companion.region.greeting')}
            </AppText>
            <PhraseText phrase={greeting} fontSize={24} isCentered />
          </Column>
        )}
        {cultureCard && (
          <TipRow
            {...CULTURE_TOPIC_STYLES[cultureCard.topic]}
            title={t(`culture.topics.${cultureCard.topic}`)}
            text={t(cultureCard.textKey)}
          />
        )}
        <Divider />
        <Row isWrapping>
          <Button
            label={t('companion.tools.phrasebook')}
            icon="chatbubbles"
            variant="soft"
            isCompact
            onPress={() => navigation.navigate('Phrasebook', { regionTemplateId })}
            style={styles.button}
          />
          <Button
            label={t('companion.tools.culture')}
            icon="compass"
            variant="soft"
            isCompact
            onPress={() => navigation.navigate('CultureCompass', { countryCode })}
            style={styles.button}
          />
        </Row>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  greeting: { padding: SPACING.stack, borderRadius: RADII.button },
  button: { flexGrow: 1, maxWidth: '100%' },
});
