import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { VARIANT_ICONS } from '../../constants/icons';
import { useShowToast } from '../../contexts/ToastContext';
import { VARIANT_DAY_COUNTS } from '../../domain/plans/variants';
import { replacePlan } from '../../domain/trips/replacePlan';
import { useItemLabel } from '../../hooks/preparation/useChecklist';
import { useSave, useSilentSave } from '../../hooks/useSave';
import type { Scenario } from '../../types/catalog';
import { VARIANT_KINDS, type VariantKind } from '../../types/plan';
import { Card } from '../common/Card';
import { Dialog } from '../common/Dialog';
import { ListRow } from '../common/ListRow';
import { Sheet } from '../common/Sheet';

interface VariantFieldProps {
  tripId: string;
  scenario: Scenario;
  variantKind: VariantKind;
  /** True when a step is edited or ticked, which a new plan may not keep. */
  hasStepChanges: boolean;
}

export function VariantField({ tripId, scenario, variantKind, hasStepChanges }: VariantFieldProps) {
  const { t } = useTranslation();
  const save = useSave();
  const saveSilently = useSilentSave();
  const showToast = useShowToast();
  const getLabel = useItemLabel();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [unconfirmedKind, setUnconfirmedKind] = useState<VariantKind | null>(null);

  async function saveVariant(kind: VariantKind, saveChange: typeof save) {
    const isSaved = await saveChange((data, context) =>
      replacePlan(data, tripId, scenario, kind, getLabel, context),
    );
    if (isSaved) showToast({ message: t('planning.variant.changed') });
    return isSaved;
  }

  function selectVariant(kind: VariantKind) {
    setIsSheetOpen(false);
    if (kind === variantKind) return;
    if (hasStepChanges) setUnconfirmedKind(kind);
    else void saveVariant(kind, save);
  }

  return (
    <>
      <ListRow
        icon={VARIANT_ICONS[variantKind]}
        tone="success"
        title={t('planning.variant.label')}
        subtitle={t(`catalog.variants.${variantKind}`)}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title={t('planning.variant.label')} onClose={() => setIsSheetOpen(false)}>
          <Card role="radiogroup">
            {VARIANT_KINDS.map((kind) => (
              <ListRow
                key={kind}
                icon={VARIANT_ICONS[kind]}
                tone="success"
                title={t(`catalog.variants.${kind}`)}
                subtitle={t('catalog.dayCount', { count: VARIANT_DAY_COUNTS[kind] })}
                isSelected={kind === variantKind}
                onPress={() => selectVariant(kind)}
              />
            ))}
          </Card>
        </Sheet>
      )}
      {unconfirmedKind && (
        <Dialog
          icon="map"
          title={t('planning.variant.replaceTitle')}
          message={t('planning.variant.replaceMessage')}
          confirmLabel={t('planning.variant.replace')}
          onConfirm={() => saveVariant(unconfirmedKind, saveSilently)}
          onClose={() => setUnconfirmedKind(null)}
        />
      )}
    </>
  );
}
