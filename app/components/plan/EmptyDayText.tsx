import { useTranslation } from 'react-i18next';
import { SPACING } from '../../constants/layout';
import { AppText } from '../common/AppText';

export function EmptyDayText() {
  const { t } = useTranslation();
  return (
    <AppText preset="quote" color="muted" style={{ paddingVertical: SPACING.xs }}>
      {t('planning.plan.emptyDay')}
    </AppText>
  );
}
