import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../../constants/layout';
import { useTheme } from '../../../contexts/ThemeContext';
import { useEntryFormValue, type EntryForm } from '../../../hooks/journal/entryForm';
import { JOURNAL_TAGS } from '../../../types/userData';
import { AppText } from '../../common/AppText';
import { useCardStyle } from '../../common/Card';
import { Icon } from '../../common/Icon';
import { PressableScale } from '../../common/PressableScale';
import { Row } from '../../common/Stack';
import { TAG_APPEARANCES } from '../appearance';

/** At most one tag is selected, and pressing it again clears it. */
export function TagField({ form }: { form: EntryForm }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const cardStyle = useCardStyle(true);
  const selectedTag = useEntryFormValue(form, (values) => values.tag);
  return (
    <Row isWrapping>
      {JOURNAL_TAGS.map((tag) => {
        const { icon, tone } = TAG_APPEARANCES[tag];
        const isSelected = tag === selectedTag;
        return (
          <PressableScale
            key={tag}
            role="checkbox"
            aria-checked={isSelected}
            hasHaptic
            onPress={() => form.setValues({ tag: isSelected ? null : tag })}
            style={[
              cardStyle,
              styles.tile,
              isSelected && { backgroundColor: colors[`${tone}Soft`], borderColor: colors[tone] },
            ]}
          >
            <Icon name={icon} size={22} color={tone} />
            <AppText preset="label" color={isSelected ? tone : 'text'}>
              {t(`journal.tags.${tag}`)}
            </AppText>
          </PressableScale>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, minWidth: 96, alignItems: 'center', gap: 2, padding: SPACING.sm, borderWidth: 2 },
});
