import { useTranslation } from 'react-i18next';
import { SPACING } from '../../constants/layout';
import { VARIANT_KINDS, type VariantKind } from '../../types/plan';
import { Chip } from '../common/Chip';
import { Row } from '../common/Stack';

interface VariantTabsProps {
  selectedKind: VariantKind;
  onSelect: (variantKind: VariantKind) => void;
}

export function VariantTabs({ selectedKind, onSelect }: VariantTabsProps) {
  const { t } = useTranslation();
  return (
    <Row role="radiogroup" isWrapping gap={SPACING.xs}>
      {VARIANT_KINDS.map((variantKind) => (
        <Chip
          key={variantKind}
          label={t(`catalog.variants.${variantKind}`)}
          isSelected={variantKind === selectedKind}
          onPress={() => onSelect(variantKind)}
          style={{ flexGrow: 1, paddingHorizontal: SPACING.sm }}
        />
      ))}
    </Row>
  );
}
