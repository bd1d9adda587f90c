import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { SPACING } from '../../constants/layout';
import { ActionCard } from '../common/ActionCard';
import { AppText } from '../common/AppText';
import { GlassCard } from '../common/GlassCard';
import { Column } from '../common/Stack';

export function QuizInvitation() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <GlassCard>
      <Column gap={2} style={{ paddingHorizontal: SPACING.xs, paddingTop: SPACING.xxs }}>
        <AppText preset="heading" role="heading">
          {t('home.invitationTitle')}
        </AppText>
        <AppText color="muted">{t('home.invitationMessage')}</AppText>
      </Column>
      <ActionCard
        icon="sparkles"
        title={t('home.takeQuiz')}
        subtitle={t('home.quizLength')}
        onPress={() => navigation.navigate('Quiz')}
      />
    </GlassCard>
  );
}
