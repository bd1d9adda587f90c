import { useTranslation } from 'react-i18next';
import type { Scenario } from '../../types/catalog';
import type { VariantKind } from '../../types/plan';
import { Button } from '../common/Button';
import { SaveToBoardButton } from '../scenario/SaveToBoardButton';

interface ProposalFooterProps {
  scenario: Scenario;
  variantKind?: VariantKind;
  hasAnother: boolean;
  onAnother: () => void;
}

/** Replaces or saves the one scenario that a screen proposes. */
export function ProposalFooter({ scenario, variantKind, hasAnother, onAnother }: ProposalFooterProps) {
  const { t } = useTranslation();
  return (
    <>
      <Button
        variant="soft"
        icon="shuffle"
        label={t('discovery.another')}
        isDisabled={!hasAnother}
        onPress={onAnother}
        style={{ flex: 2 }}
      />
      <SaveToBoardButton scenario={scenario} variantKind={variantKind} />
    </>
  );
}
