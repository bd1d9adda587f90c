import { useTranslation } from 'react-i18next';
import { useSaveScenario } from '../../hooks/trips/useSaveScenario';
import type { Scenario } from '../../types/catalog';
import type { VariantKind } from '../../types/plan';
import { Button } from '../common/Button';

interface SaveToBoardButtonProps {
  scenario: Scenario;
  variantKind?: VariantKind;
  /** Set when the previous screen is a trip with this scenario and variant. */
  onReturnToTrip?: () => void;
}

/** The main action of a footer. It takes three fifths of the row beside a sibling with `flex: 2`. */
export function SaveToBoardButton({ scenario, variantKind, onReturnToTrip }: SaveToBoardButtonProps) {
  const { t } = useTranslation();
  const { isSaved, saveOrOpenTrip } = useSaveScenario(scenario, variantKind);
  const hasTrip = isSaved || onReturnToTrip !== undefined;
  return (
    <Button
      variant={hasTrip ? 'success' : 'primary'}
      icon={hasTrip ? 'checkmark-circle' : 'bookmark'}
      label={hasTrip ? t('scenario.openTrip') : t('scenario.saveToBoard')}
      onPress={onReturnToTrip ?? saveOrOpenTrip}
      style={{ flex: 3 }}
    />
  );
}
