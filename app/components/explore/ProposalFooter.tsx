import { useTranslation } from 'react-i18next';
import { useSaveScenario } from '../../hooks/trips/useSaveScenario';
import type { Scenario } from '../../types/catalog';
import type { VariantKind } from '../../types/plan';
import { Button } from '../common/Button';

interface ProposalFooterProps {
  scenario: Scenario;
  variantKind?: VariantKind;
  hasAnother: boolean;
  onAnother: () => void;
}

/** Replaces or saves the one scenario that a screen proposes. */
export function ProposalFooter({ scenario, variantKind, hasAnother, onAnother }: ProposalFooterProps) {
  const { t } = useTranslation();
  const { isSaved, saveOrOpenTrip } = useSaveScenario(scenario, variantKind);
  return (
    <>
      <Button
        variant="soft"
        icon="shuffle"
        label={t('discovery.another')}
        isDisabled={!hasAnother}
        onPress={onAnother}
        style={{ flex: 4 }}
      />
      <Button
        variant={isSaved ? 'success' : 'primary'}
        icon={isSaved ? 'checkmark-circle' : 'bookmark'}
        label={isSaved ? t('scenario.openTrip') : t('scenario.saveToBoard')}
        onPress={saveOrOpenTrip}
        style={{ flex: 6 }}
      />
    </>
  );
}
