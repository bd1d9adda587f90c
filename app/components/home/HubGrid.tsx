import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SCENARIO_COUNT } from '../../catalog/scenarios';
import type { GradientName } from '../../constants/colors';
import type { IconName } from '../../constants/icons';
import { SPACING } from '../../constants/layout';
import { useUserData } from '../../contexts/UserDataContext';
import { AppText } from '../common/AppText';
import { GlassCard } from '../common/GlassCard';
import { IconTile } from '../common/IconTile';
import { PressableScale } from '../common/PressableScale';
import { TileGrid } from '../common/TileGrid';

interface HubTileProps {
  icon: IconName;
  gradient: GradientName;
  title: string;
  subtitle: string;
  routeName: 'Results' | 'Quiz' | 'Board' | 'Explore' | 'Companion' | 'Journal' | 'Settings';
}

function HubTile({ icon, gradient, title, subtitle, routeName }: HubTileProps) {
  const navigation = useNavigation();
  return (
    <PressableScale onPress={() => navigation.navigate(routeName)} style={styles.tile}>
      <IconTile icon={icon} gradient={gradient} size={42} />
      <AppText preset="strong" isCentered style={styles.title}>
        {title}
      </AppText>
      <AppText preset="caption" color="muted" isCentered>
        {subtitle}
      </AppText>
    </PressableScale>
  );
}

export function HubGrid() {
  const { t } = useTranslation();
  const hasQuizResult = useUserData((data) => data.quizResults.length > 0);
  const tripCount = useUserData((data) => data.trips.length);
  const entryCount = useUserData((data) => data.journal.length);
  return (
    <GlassCard style={styles.card}>
      <TileGrid columnCount={3} gap={SPACING.xs}>
        <HubTile
          icon="sparkles"
          gradient="rose"
          title={t('home.hubs.discover')}
          subtitle={hasQuizResult ? t('home.yourMatches') : t('home.findMood')}
          routeName={hasQuizResult ? 'Results' : 'Quiz'}
        />
        <HubTile
          icon="map"
          gradient="blue"
          title={t('home.hubs.plan')}
          subtitle={tripCount > 0 ? t('home.tripCount', { count: tripCount }) : t('home.noTrips')}
          routeName="Board"
        />
        <HubTile
          icon="compass"
          gradient="orange"
          title={t('home.hubs.explore')}
          subtitle={t('home.ideaCount', { count: SCENARIO_COUNT })}
          routeName="Explore"
        />
        <HubTile
          icon="briefcase"
          gradient="green"
          title={t('home.hubs.companion')}
          subtitle={t('home.travelTools')}
          routeName="Companion"
        />
        <HubTile
          icon="book"
          gradient="violet"
          title={t('home.hubs.journal')}
          subtitle={entryCount > 0 ? t('home.entryCount', { count: entryCount }) : t('home.startWriting')}
          routeName="Journal"
        />
        <HubTile
          icon="settings"
          gradient="slate"
          title={t('home.hubs.settings')}
          subtitle={t('home.makeItYours')}
          routeName="Settings"
        />
      </TileGrid>
    </GlassCard>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: SPACING.xs, paddingVertical: SPACING.md },
  tile: { alignItems: 'center', paddingVertical: 2 },
  title: { marginTop: SPACING.xs, fontSize: 14 },
});
