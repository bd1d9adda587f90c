import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { SPACING } from '../../constants/layout';
import type { ArchetypeId } from '../../types/catalog';
import { AppText } from '../common/AppText';
import { Chip } from '../common/Chip';
import { PressableScale } from '../common/PressableScale';
import { Row } from '../common/Stack';

const MAX_DISPLAY_NAME_LENGTH = 13;

export function CurrentMood({ archetypeId }: { archetypeId: ArchetypeId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const moodName = t(`catalog.archetypes.${archetypeId}`);
  return (
    <Row style={{ alignItems: 'flex-end', paddingLeft: SPACING.xxs }}>
      <PressableScale onPress={() => navigation.navigate('Results')} style={{ flex: 1 }}>
        <AppText preset="overline" color="onImage">
          {t('home.currentMood')}
        </AppText>
        <AppText preset={moodName.length > MAX_DISPLAY_NAME_LENGTH ? 'title' : 'display'} color="onImage">
          {moodName}
        </AppText>
      </PressableScale>
      <Chip
        role="button"
        isGlass
        icon="refresh"
        label={t('home.retake')}
        onPress={() => navigation.navigate('Quiz')}
      />
    </Row>
  );
}
