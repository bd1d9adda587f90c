import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADII, SPACING, TOUCH_TARGET_SIZE } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';
import { AppText } from '../common/AppText';
import { ProgressBar } from '../common/ProgressBar';

interface QuizProgressProps {
  questionNumber: number;
  questionCount: number;
}

export function QuizProgress({ questionNumber, questionCount }: QuizProgressProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={[styles.container, { backgroundColor: colors.glass, borderColor: colors.border }]}>
      <AppText preset="badge" maxFontSizeMultiplier={1.3}>
        {t('quiz.progress', { number: questionNumber, total: questionCount })}
      </AppText>
      <ProgressBar fraction={questionNumber / questionCount} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    justifyContent: 'center',
    gap: SPACING.xxs,
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: SPACING.gutter,
    borderWidth: 1,
    borderRadius: RADII.round,
  },
});
