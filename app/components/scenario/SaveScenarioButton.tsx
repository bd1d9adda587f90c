import { useTranslation } from 'react-i18next';
import { useSaveScenario } from '../../hooks/trips/useSaveScenario';
import type { Scenario } from '../../types/catalog';
import type { VariantKind } from '../../types/plan';
import { Button } from '../common/Button';

interface SaveScenarioButtonProps {
  scenario: Scenario;
  title: string;
  variantKind?: VariantKind;
}

export function SaveScenarioButton({ scenario, title, variantKind }: SaveScenarioButtonProps) {
  const { t } = useTranslation();
  const { isSaved, saveOrOpenTrip } = useSaveScenario(scenario, variantKind);
  return (
    <Button
      isCompact
      variant={isSaved ? 'success' : 'primary'}
      icon={isSaved ? 'checkmark' : 'bookmark-outline'}
      label={isSaved ? t('scenario.saved') : t('common.save')}
      accessibilityLabel={isSaved ? t('scenario.savedLabel', { title }) : t('scenario.saveLabel', { title })}
      onPress={saveOrOpenTrip}
      style={{ maxWidth: '45%' }}
    />
  );
}
