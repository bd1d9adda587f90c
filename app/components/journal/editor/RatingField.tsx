import Slider from '@react-native-community/slider';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { SPACING, TOUCH_TARGET_SIZE } from '../../../constants/layout';
import { useServices } from '../../../contexts/ServicesContext';
import { useTheme } from '../../../contexts/ThemeContext';
import { useEntryFormValue, type EntryForm } from '../../../hooks/journal/entryForm';
import { AppText } from '../../common/AppText';
import { Card } from '../../common/Card';
import { Icon } from '../../common/Icon';
import { RoundButton } from '../../common/RoundButton';
import { Column, Row } from '../../common/Stack';
import { RATINGS } from '../RatingHearts';

/** A slider always has a value, so the position before rating 1 stands for "not rated". */
const UNRATED_POSITION = 0;
const MAX_POSITION = RATINGS.length;

export function RatingField({ form }: { form: EntryForm }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { playHaptic } = useServices();
  const rating = useEntryFormValue(form, (values) => values.rating);
  const position = rating ?? UNRATED_POSITION;
  const ratingName = t(`journal.editor.ratings.${position}`);

  function setPosition(nextPosition: number) {
    const nextRating = RATINGS.find((value) => value === Math.round(nextPosition)) ?? null;
    if (nextRating === rating) return;
    playHaptic();
    form.setValues({ rating: nextRating });
  }

  function adjustPosition({ nativeEvent }: AccessibilityActionEvent) {
    setPosition(Math.min(MAX_POSITION, position + (nativeEvent.actionName === 'increment' ? 1 : -1)));
  }

  return (
    <Card style={styles.card}>
      <Row style={styles.header}>
        <Column isFlexible>
          <AppText preset="caption" color="muted">
            {t('journal.editor.rating')}
          </AppText>
          <AppText preset="heading" color={rating ? 'text' : 'muted'}>
            {ratingName}
          </AppText>
        </Column>
        {rating !== null && (
          <RoundButton
            icon="close-circle"
            variant="plain"
            accessibilityLabel={t('journal.editor.clearRating')}
            onPress={() => setPosition(UNRATED_POSITION)}
          />
        )}
      </Row>
      {/* This view speaks for the slider, whose accessibilityIncrements must be integers on Android. */}
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={t('journal.editor.rating')}
        aria-valuemin={UNRATED_POSITION}
        aria-valuemax={MAX_POSITION}
        aria-valuenow={position}
        aria-valuetext={ratingName}
        accessibilityActions={[
          { name: 'increment', label: t('journal.editor.raiseRating') },
          { name: 'decrement', label: t('journal.editor.lowerRating') },
        ]}
        onAccessibilityAction={adjustPosition}
      >
        <Row style={styles.marks}>
          <Icon name="remove" size={22} color="outline" />
          {RATINGS.map((value) => (
            <Icon
              key={value}
              name={value <= position ? 'heart' : 'heart-outline'}
              size={22}
              color={value <= position ? 'progressFill' : 'outline'}
            />
          ))}
        </Row>
        <View aria-hidden>
          <Slider
            value={position}
            minimumValue={UNRATED_POSITION}
            maximumValue={MAX_POSITION}
            step={1}
            tapToSeek
            onValueChange={setPosition}
            minimumTrackTintColor={colors.progressFill}
            maximumTrackTintColor={colors.outline}
            thumbTintColor={colors.progressFill}
            style={styles.slider}
          />
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: SPACING.stack, paddingBottom: SPACING.xxs, gap: SPACING.sm },
  header: { minHeight: TOUCH_TARGET_SIZE },
  marks: { justifyContent: 'space-between', paddingHorizontal: 2, marginBottom: -SPACING.xs },
  slider: { height: TOUCH_TARGET_SIZE },
});
