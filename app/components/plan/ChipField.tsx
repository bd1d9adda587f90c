import { SPACING } from '../../constants/layout';
import { AppText } from '../common/AppText';
import { ChipGroup, type ChipGroupProps } from '../common/ChipGroup';
import { Column } from '../common/Stack';

export function ChipField<Value extends string | number>(groupProps: ChipGroupProps<Value>) {
  return (
    <Column gap={SPACING.xs}>
      <AppText preset="label" color="muted" style={{ paddingHorizontal: SPACING.xxs }}>
        {groupProps.label}
      </AppText>
      <ChipGroup {...groupProps} isWrapping />
    </Column>
  );
}
