import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';
import { useUserData } from '../../contexts/UserDataContext';
import { findEntry, getExcerpt } from '../../domain/journal/entries';
import type { EntryDraft } from '../../types/journal';
import { AppText } from '../common/AppText';
import { useCardStyle } from '../common/Card';
import { Icon } from '../common/Icon';
import { IconTile } from '../common/IconTile';
import { PressableScale } from '../common/PressableScale';
import { Column } from '../common/Stack';

export function DraftCard({ draft }: { draft: EntryDraft }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { colors } = useTheme();
  const savedEntry = useUserData((data) => findEntry(data, draft.id));
  const heading = getExcerpt(draft.title) || getExcerpt(draft.body) || savedEntry?.title;
  return (
    <PressableScale
      onPress={() => navigation.navigate('EntryEditor', { entryId: draft.id })}
      style={[useCardStyle(true), styles.card, { borderColor: colors.warningFill }]}
    >
      <IconTile icon="pencil" tone="warning" size={44} />
      <Column isFlexible gap={1}>
        <AppText preset="overline" color="warning">
          {savedEntry ? t('journal.unsavedChanges') : t('journal.draft')}
        </AppText>
        <AppText preset="strong" numberOfLines={2}>
          {heading}
        </AppText>
        <AppText preset="caption" color="muted">
          {t('journal.continueWriting')}
        </AppText>
      </Column>
      <Icon name="chevron-forward" color="muted" />
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.stack, borderStyle: 'dashed' },
});
