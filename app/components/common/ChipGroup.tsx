import type { IconName } from '../../constants/icons';
import { SPACING } from '../../constants/layout';
import { Chip } from './Chip';
import { HorizontalScroll } from './HorizontalScroll';
import { Row } from './Stack';

export interface ChipGroupProps<Value> {
  label: string;
  options: { value: Value; label: string; icon?: IconName }[];
  selectedValue: Value;
  /** Wraps the chips into full rows that keep every one in view, instead of scrolling sideways. */
  isWrapping?: boolean;
  onSelect: (value: Value) => void;
}

/** A single choice among chips. */
export function ChipGroup<Value extends string | number | null>({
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
      style={isWrapping && { flexGrow: 1, minWidth: '22%', paddingHorizontal: SPACING.sm }}
    />
  ));
  return isWrapping ? (
    <Row isWrapping role="radiogroup" aria-label={label} gap={SPACING.xs}>
      {chips}
    </Row>
  ) : (
    <HorizontalScroll role="radiogroup" aria-label={label}>
      {chips}
    </HorizontalScroll>
  );
}
