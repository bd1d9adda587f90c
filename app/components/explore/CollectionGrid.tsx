import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { getAllScenarios } from '../../catalog/scenarios';
import { COLLECTION_ARTWORK } from '../../constants/artwork';
import { useLanguage } from '../../contexts/LanguageContext';
import { getListScenarios } from '../../domain/discovery/lists';
import { filterByScope } from '../../domain/discovery/scope';
import { useDistanceText } from '../../hooks/discovery/useDistanceText';
import { useScope } from '../../hooks/discovery/useScope';
import { COLLECTION_IDS } from '../../types/catalog';
import { ArtworkTile } from '../common/ArtworkTile';
import { SectionTitle } from '../common/SectionTitle';
import { TileGrid } from '../common/TileGrid';

/** Each count is within the scope, so it equals the length of the list that the tile opens. */
export function CollectionGrid() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatNumber } = useLanguage();
  const { formatDistance } = useDistanceText();
  const scope = useScope();
  const scenarios = filterByScope(getAllScenarios(), scope);
  return (
    <>
      <SectionTitle
        icon="albums"
        title={t('discovery.explore.collections')}
        detail={
          scope.radiusKm === null
            ? formatNumber(COLLECTION_IDS.length)
            : t('discovery.scope.within', { distance: formatDistance(scope.radiusKm) })
        }
      />
      <TileGrid>
        {COLLECTION_IDS.map((listId) => (
          <ArtworkTile
            key={listId}
            source={COLLECTION_ARTWORK[listId]}
            label={t(`discovery.lists.${listId}`)}
            detail={formatNumber(getListScenarios(scenarios, listId).length)}
            onPress={() => navigation.navigate('ScenarioList', { listId })}
            style={{ flexGrow: 1 }}
          />
        ))}
      </TileGrid>
    </>
  );
}
