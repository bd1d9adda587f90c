import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ARCHETYPE_ARTWORK } from '../../constants/artwork';
import { ARCHETYPE_IDS } from '../../types/catalog';
import { SectionTitle } from '../common/SectionTitle';
import { TileCarousel } from './TileCarousel';

export function MoodCarousel() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <SectionTitle icon="sparkles" title={t('discovery.explore.moods')} />
      <TileCarousel
        size="small"
        tiles={ARCHETYPE_IDS.map((archetypeId) => ({
          id: archetypeId,
          source: ARCHETYPE_ARTWORK[archetypeId],
          label: t(`catalog.archetypes.${archetypeId}`),
          onPress: () => navigation.navigate('ScenarioList', { listId: archetypeId }),
        }))}
      />
    </>
  );
}
