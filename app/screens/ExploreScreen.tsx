import { useTranslation } from 'react-i18next';
import { SCENARIO_COUNT } from '../catalog/scenarios';
import { RoundButton } from '../components/common/RoundButton';
import { Screen } from '../components/common/screen/Screen';
import { CollectionGrid } from '../components/explore/CollectionGrid';
import { HomeCityLink } from '../components/explore/HomeCityLink';
import { InSeasonCarousel } from '../components/explore/InSeasonCarousel';
import { MoodCarousel } from '../components/explore/MoodCarousel';
import { SearchLink } from '../components/explore/SearchLink';
import { StudioTiles } from '../components/explore/StudioTiles';
import type { ScreenProps } from '../navigation/routes';

export function ExploreScreen({ navigation }: ScreenProps<'Explore'>) {
  const { t } = useTranslation();
  return (
    <Screen
      sceneId="adventure"
      title={t('home.hubs.explore')}
      subtitle={t('discovery.explore.subtitle', { count: SCENARIO_COUNT })}
      headerAction={
        <RoundButton
          icon="dice-outline"
          accessibilityLabel={t('home.shortcuts.surprise')}
          onPress={() => navigation.navigate('Surprise')}
        />
      }
    >
      <SearchLink />
      <StudioTiles />
      <CollectionGrid />
      <InSeasonCarousel />
      <MoodCarousel />
      <HomeCityLink />
    </Screen>
  );
}
