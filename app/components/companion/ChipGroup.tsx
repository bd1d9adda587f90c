import type { IconName } from '../../constants/icons';
import { Chip } from '../common/Chip';
import { HorizontalScroll } from '../common/HorizontalScroll';

interface ChipGroupProps<Value> {
  label: string;
  options: { value: Value; label: string; icon?: IconName }[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

/** A single choice, as a row of chips that scrolls sideways. */
export function ChipGroup<Value extends string | null>({
  label,
  options,
  selectedValue,
  onSelect,
}: ChipGroupProps<Value>) {
  return (
    <HorizontalScroll role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          label={option.label}
          icon={option.icon}
          isSelected={option.value === selectedValue}
          onPress={() => onSelect(option.value)}
        />
      ))}
    </HorizontalScroll>
  );
}
