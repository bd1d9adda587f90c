import { useTranslation } from 'react-i18next';
import type { Scenario } from '../../types/catalog';
import type { Plan } from '../../types/plan';
import { AppText } from '../common/AppText';
import { Column } from '../common/Stack';
import { SaveToBoardButton } from './SaveToBoardButton';

interface SavePlanFooterProps {
  scenario: Scenario;
  plan: Plan;
  /** Set when `plan` is that of the trip on the previous screen. */
  onReturnToTrip?: () => void;
}

export function SavePlanFooter({ scenario, plan, onReturnToTrip }: SavePlanFooterProps) {
  const { t } = useTranslation();
  const dayCountText = t('catalog.dayCount', { count: plan.dayTitleIds.length });
  const stepCountText = t('catalog.stepCount', { count: plan.steps.length });
  const isNamedByLength = ['oneDay', 'threeDay', 'sevenDay'].includes(plan.variantKind);
  return (
    <>
      <Column style={{ flex: 2 }}>
        <AppText preset="strong">{t(`catalog.variants.${plan.variantKind}`)}</AppText>
        <AppText preset="caption" color="muted">
          {isNamedByLength ? stepCountText : `${dayCountText} · ${stepCountText}`}
        </AppText>
      </Column>
      <SaveToBoardButton scenario={scenario} variantKind={plan.variantKind} onReturnToTrip={onReturnToTrip} />
    </>
  );
}
