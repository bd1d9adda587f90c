import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SEASON_ARTWORK } from '../../constants/artwork';
import { SPACING } from '../../constants/layout';
import { SEASONS, type Season } from '../../types/catalog';
import { ArtworkTile } from '../common/ArtworkTile';
import { TileGrid } from '../common/TileGrid';

interface SeasonTilesProps {
  selectedSeason: Season | undefined;
  onSelect: (season: Season) => void;
}

export function SeasonTiles({ selectedSeason, onSelect }: SeasonTilesProps) {
  const { t } = useTranslation();
  return (
    <View role="radiogroup">
      <TileGrid gap={SPACING.sm}>
        {SEASONS.map((season) => (
          <ArtworkTile
            key={season}
            source={SEASON_ARTWORK[season]}
            label={t(`discovery.seasons.names.${season}`)}
            isSelected={season === selectedSeason}
            onPress={() => onSelect(season)}
            style={{ minHeight: 88, flexGrow: 1 }}
          />
        ))}
      </TileGrid>
    </View>
  );
}
