import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ArtworkTile } from '../components/common/ArtworkTile';
import { FadeIn } from '../components/common/FadeIn';
import { Screen } from '../components/common/screen/Screen';
import { SectionTitle } from '../components/common/SectionTitle';
import { TileGrid } from '../components/common/TileGrid';
import { ToolTile } from '../components/common/ToolTile';
import { CountryTools } from '../components/companion/CountryTools';
import { ARCHETYPE_ARTWORK } from '../constants/artwork';
import { SPACING } from '../constants/layout';
import type { ScreenProps } from '../navigation/routes';

export function CompanionScreen({ navigation }: ScreenProps<'Companion'>) {
  const { t } = useTranslation();
  return (
    <Screen sceneId="village" title={t('home.hubs.companion')} subtitle={t('companion.subtitle')}>
      <FadeIn>
        <CountryTools />
      </FadeIn>
      <FadeIn index={1} style={styles.section}>
        <SectionTitle icon="briefcase" title={t('companion.hub.beforeYouGo')} />
        <TileGrid gap={SPACING.sm}>
          <ToolTile
            icon="document-text"
            tone="link"
            title={t('companion.tools.documents')}
            subtitle={t('companion.hints.documents')}
            onPress={() => navigation.navigate('TripPicker', { tool: 'documents' })}
          />
          <ToolTile
            icon="wallet"
            tone="success"
            title={t('companion.tools.budget')}
            subtitle={t('companion.hints.budget')}
            onPress={() => navigation.navigate('TripPicker', { tool: 'budget' })}
          />
          <ToolTile
            icon="train"
            tone="warning"
            title={t('companion.tools.transit')}
            subtitle={t('companion.hints.transit')}
            onPress={() => navigation.navigate('TransitPrep')}
          />
          <ToolTile
            icon="bag-handle"
            tone="accent"
            title={t('companion.tools.dayBag')}
            subtitle={t('companion.hints.dayBag')}
            onPress={() => navigation.navigate('DayBag')}
          />
        </TileGrid>
      </FadeIn>
      <FadeIn index={2} style={styles.section}>
        <SectionTitle icon="trail-sign" title={t('companion.hub.alongTheWay')} />
        <TileGrid gap={SPACING.sm}>
          <ArtworkTile
            source={ARCHETYPE_ARTWORK.adventureDay}
            label={t('companion.tools.challenges')}
            onPress={() => navigation.navigate('Challenges')}
            style={styles.artworkTile}
          />
          <ArtworkTile
            source={ARCHETYPE_ARTWORK.forestHideaway}
            label={t('companion.tools.responsible')}
            onPress={() => navigation.navigate('ResponsibleTravel')}
            style={styles.artworkTile}
          />
        </TileGrid>
      </FadeIn>
    </Screen>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.stack },
  artworkTile: { flexGrow: 1 },
});
