import { useTranslation } from 'react-i18next';
import { SPACING } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';
import { useUserData } from '../../contexts/UserDataContext';
import { getTripRecords } from '../../domain/trips/tripRecords';
import { AppText } from '../common/AppText';
import { ProgressBar } from '../common/ProgressBar';
import { Column } from '../common/Stack';

export function DocumentsSummary({ tripId }: { tripId: string }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const items = useUserData((data) => getTripRecords(data.checklist, tripId));
  const documents = items.filter((item) => item.list === 'documents');
  const total = documents.length;
  const checked = documents.filter((item) => item.checked).length;
  const isComplete = checked === total;

  if (total === 0) {
    return (
      <AppText preset="badge" color="warning">
        {t('companion.trips.noDocuments')}
      </AppText>
    );
  }
  return (
    <Column gap={SPACING.xxs}>
      <AppText preset="badge" color={isComplete ? 'success' : 'link'}>
        {t('companion.trips.documentCount', { checked, total })}
      </AppText>
      <ProgressBar fraction={checked / total} color={isComplete ? colors.successFill : colors.linkFill} />
    </Column>
  );
}

export function BudgetSummary({ tripId }: { tripId: string }) {
  const { t } = useTranslation();
  const count = useUserData((data) => getTripRecords(data.budget, tripId).length);
  return (
    <AppText preset="badge" color={count === 0 ? 'warning' : 'success'}>
      {count === 0 ? t('companion.trips.noBudget') : t('companion.trips.categoryCount', { count })}
    </AppText>
  );
}
