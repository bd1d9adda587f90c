import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/layout';
import { useLanguage } from '../../contexts/LanguageContext';
import { useTheme } from '../../contexts/ThemeContext';
import { getChecklistProgress } from '../../domain/preparation/audit';
import type { ChecklistId } from '../../domain/preparation/checklist';
import { getProgressStage } from '../../domain/preparation/checklistRows';
import { useTripItems } from '../../hooks/preparation/useChecklist';
import { AppText } from '../common/AppText';
import { ProgressBar } from '../common/ProgressBar';
import { Column, Row } from '../common/Stack';

export function ChecklistProgressHeader({ tripId, list }: ChecklistId) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatPercent } = useLanguage();
  const progress = getChecklistProgress(useTripItems(tripId), list);
  if (progress.itemCount === 0) return null;
  const stage = getProgressStage(progress);
  const isComplete = stage === 'complete';
  return (
    <Column accessible gap={SPACING.sm} style={styles.header}>
      <Row isWrapping gap={SPACING.xs}>
        <AppText preset="heading" style={styles.stage}>
          {isComplete
            ? t(`preparation.checklist.${list}.complete`)
            : t(`preparation.checklist.stages.${stage}`)}
        </AppText>
        <AppText preset="label" color="muted">
          {t('preparation.valueOfTotal', { value: progress.checkedCount, total: progress.itemCount })}
        </AppText>
        <AppText preset="strong" color={isComplete ? 'success' : 'accent'}>
          {formatPercent(progress.percent)}
        </AppText>
      </Row>
      <ProgressBar fraction={progress.percent / 100} color={isComplete ? colors.successFill : undefined} />
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.xxs, paddingTop: SPACING.xxs },
  stage: { flexGrow: 1, flexShrink: 1 },
});
