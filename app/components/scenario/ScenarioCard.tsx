import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getScenarioArtwork } from '../../constants/artwork';
import type { IconName } from '../../constants/icons';
import { RADII, SPACING, TOUCH_TARGET_SIZE } from '../../constants/layout';
import { useLanguage } from '../../contexts/LanguageContext';
import { findMatchingPoint } from '../../domain/discovery/catalogSearch';
import { isInSeason } from '../../domain/discovery/seasons';
import { useCatalogText } from '../../hooks/useCatalogText';
import { useDistanceText } from '../../hooks/discovery/useDistanceText';
import { useLocalCalendar } from '../../hooks/discovery/useLocalCalendar';
import { useScenarioMatch } from '../../hooks/scenario/useScenarioMatch';
import type { Scenario } from '../../types/catalog';
import type { VariantKind } from '../../types/plan';
import { AppText } from '../common/AppText';
import { Artwork, ScrimContent } from '../common/Artwork';
import { Badge } from '../common/Badge';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { PressableScale } from '../common/PressableScale';
import { Column, Row } from '../common/Stack';
import { FavoriteButton } from './FavoriteButton';
import { SaveScenarioButton } from './SaveScenarioButton';

interface ScenarioCardProps {
  scenario: Scenario;
  /** The variant that the card opens and saves. Defaults to the scenario's ideal length. */
  variantKind?: VariantKind;
  /** Names the point of interest that matched, when the title and location did not. */
  searchQuery?: string;
  /** For a screen whose footer saves the scenario. */
  isSaveHidden?: boolean;
  isTall?: boolean;
}

function Caption({ icon, text }: { icon: IconName; text: string }) {
  return (
    <Row gap={SPACING.xxs} style={styles.shrinking}>
      <Icon name={icon} size={13} color="onImage" />
      <AppText preset="badge" color="onImage" style={styles.shrinking}>
        {text}
      </AppText>
    </Row>
  );
}

export function ScenarioCard({
  scenario,
  variantKind,
  searchQuery,
  isSaveHidden,
  isTall,
}: ScenarioCardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatPercent } = useLanguage();
  const { getScenarioText, getLocationNames } = useCatalogText();
  const { month } = useLocalCalendar();
  const distanceText = useDistanceText().formatDistanceFromHome(scenario);
  const { score, reason } = useScenarioMatch(scenario);
  const { title, summary } = getScenarioText(scenario);
  const { countryName, regionName } = getLocationNames(scenario);
  const locationText = `${countryName} · ${regionName}`;
  const matchingPoint = searchQuery
    ? findMatchingPoint(scenario, `${title} ${locationText}`, searchQuery)
    : undefined;

  return (
    <Card style={styles.card}>
      <PressableScale
        onPress={() => navigation.navigate('ScenarioDetail', { scenarioId: scenario.id, variantKind })}
        style={[styles.picture, isTall && styles.tallPicture]}
      >
        <Artwork source={getScenarioArtwork(scenario.id)} />
        <Row isWrapping gap={SPACING.xs} style={styles.badges}>
          {score !== null && (
            <Badge
              tone="onImage"
              icon="sparkles"
              label={t('scenario.match', { percent: formatPercent(score) })}
            />
          )}
          {isInSeason(scenario, [month]) && (
            <Badge tone="onImage" icon="sunny" label={t('discovery.inSeasonNow')} />
          )}
        </Row>
        <ScrimContent>
          <AppText preset="heading" color="onImage">
            {title}
          </AppText>
          <Row isWrapping style={styles.captions}>
            <Caption icon="location" text={locationText} />
            {distanceText !== null && <Caption icon="navigate" text={distanceText} />}
          </Row>
        </ScrimContent>
      </PressableScale>
      <View style={styles.favorite}>
        <FavoriteButton scenarioId={scenario.id} title={title} variant="onImage" />
      </View>
      <Row gap={SPACING.stack} style={styles.footer}>
        <Column isFlexible gap={2}>
          {matchingPoint && (
            <AppText preset="label" color="accent">
              {t('discovery.search.includes', { name: matchingPoint.name })}
            </AppText>
          )}
          <AppText color="muted" style={styles.reason}>
            {reason || summary}
          </AppText>
        </Column>
        {!isSaveHidden && <SaveScenarioButton scenario={scenario} title={title} variantKind={variantKind} />}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0, borderWidth: 0 },
  picture: {
    minHeight: 236,
    justifyContent: 'space-between',
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
    overflow: 'hidden',
  },
  tallPicture: { minHeight: 300 },
  badges: { padding: SPACING.stack, paddingRight: TOUCH_TARGET_SIZE + SPACING.gutter },
  favorite: { position: 'absolute', top: SPACING.sm, right: SPACING.sm },
  footer: { padding: SPACING.stack, paddingLeft: SPACING.gutter },
  captions: { justifyContent: 'space-between', rowGap: 2 },
  shrinking: { flexShrink: 1 },
  reason: { fontSize: 13, lineHeight: 18 },
});
