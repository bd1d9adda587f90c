import type { IconName } from '../../constants/icons';
import { Chip } from '../common/Chip';
import { HorizontalScroll } from '../common/HorizontalScroll';
import { Row } from '../common/Stack';

interface ChipGroupProps<Value> {
  label: string;
  options: { value: Value; label: string; icon?: IconName }[];
  selectedValue: Value;
  /** Keeps every chip in view, for a group whose selection may start at any index. */
  isWrapping?: boolean;
  onSelect: (value: Value) => void;
}

/** A single choice, as a row of chips that scrolls sideways. */
export function ChipGroup<Value extends string | null>({
  label,
  options,
  selectedValue,
  isWrapping,
  onSelect,
}: ChipGroupProps<Value>) {
  const chips = options.map((option) => (
    <Chip
      key={String(option.value)}
      label={option.label}
      icon={option.icon}
      isSelected={option.value === selectedValue}
      onPress={() => onSelect(option.value)}
    />
  ));
  return isWrapping ? (
    <Row isWrapping role="radiogroup" aria-label={label}>
      {chips}
    </Row>
  ) : (
    <HorizontalScroll role="radiogroup" aria-label={label}>
      {chips}
    </HorizontalScroll>
  );
}
