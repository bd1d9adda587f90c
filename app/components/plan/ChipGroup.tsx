import { SPACING } from '../../constants/layout';
import { AppText } from '../common/AppText';
import { Chip } from '../common/Chip';
import { Column, Row } from '../common/Stack';

interface ChipGroupProps<Value> {
  label: string;
  options: { value: Value; label: string }[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

export function ChipGroup<Value extends string | number>({
  label,
  options,
  selectedValue,
  onSelect,
}: ChipGroupProps<Value>) {
  return (
    <Column gap={SPACING.xs}>
      <AppText preset="label" color="muted" style={{ paddingHorizontal: SPACING.xxs }}>
        {label}
      </AppText>
      <Row role="radiogroup" aria-label={label} isWrapping gap={SPACING.xs}>
        {options.map((option) => (
          <Chip
            key={option.value}
            label={option.label}
            isSelected={option.value === selectedValue}
            onPress={() => onSelect(option.value)}
            style={{ flexGrow: 1 }}
          />
        ))}
      </Row>
    </Column>
  );
}
