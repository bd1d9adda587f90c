import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout';
import { useLanguage } from '../../contexts/LanguageContext';
import { useTheme } from '../../contexts/ThemeContext';
import { getGreetingPeriod } from '../../domain/greeting';
import { useNow } from '../../hooks/useNow';
import { AppText } from '../common/AppText';

export function GreetingHeader({ isFirstRun }: { isFirstRun: boolean }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDate } = useLanguage();
  const now = useNow();
  return (
    <View style={[styles.header, { borderColor: colors.progressFill }]}>
      <AppText preset="label" maxFontSizeMultiplier={1.3}>
        {isFirstRun ? t('home.tagline') : formatDate(now, 'weekdayLong')}
      </AppText>
      <AppText preset="title" role="heading">
        {isFirstRun ? t('common.appName') : t(`home.greetings.${getGreetingPeriod(now.getHours())}`)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { marginLeft: SPACING.xxs, paddingLeft: SPACING.stack, borderLeftWidth: 3 },
});
