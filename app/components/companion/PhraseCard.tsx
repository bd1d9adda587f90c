import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { TranslatedPhrase } from '../../hooks/companion/usePhrases';
import { AppText } from '../common/AppText';
import { useCardStyle } from '../common/Card';
import { IconTile } from '../common/IconTile';
import { PressableScale } from '../common/PressableScale';
import { Column } from '../common/Stack';
import { PhraseText } from './PhraseText';
import { PHRASE_CATEGORY_STYLES } from './topicStyles';

interface PhraseCardProps {
  phrase: TranslatedPhrase;
  onShow: (phrase: TranslatedPhrase) => void;
}

export function PhraseCard({ phrase, onShow }: PhraseCardProps) {
  const { t } = useTranslation();
  return (
    <PressableScale
      accessibilityHint={t('companion.phrasebook.showHint')}
      onPress={() => onShow(phrase)}
      style={[useCardStyle(), styles.card]}
    >
      <Column isFlexible gap={2}>
        <PhraseText phrase={phrase} fontSize={20} />
        <AppText color="muted">{phrase.meaning}</AppText>
      </Column>
      <IconTile icon="expand" size={34} tone={PHRASE_CATEGORY_STYLES[phrase.category].tone} />
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: 14 },
});
