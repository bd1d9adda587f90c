import { View, type ViewProps } from 'react-native';
import { SPACING } from '../../constants/layout';

interface StackProps extends ViewProps {
  gap?: number;
  /** Takes the free space of the parent. */
  isFlexible?: boolean;
}

export function Column({ gap = 0, isFlexible, style, ...viewProps }: StackProps) {
  return <View style={[{ gap }, isFlexible && { flex: 1 }, style]} {...viewProps} />;
}

export function Row({
  gap = SPACING.sm,
  isFlexible,
  isWrapping,
  style,
  ...viewProps
}: StackProps & { isWrapping?: boolean }) {
  return (
    <View
      // The renderer would otherwise flatten a view that only lays out, and drop its role and label.
      collapsable={viewProps.role === undefined}
      style={[
        { flexDirection: 'row', alignItems: 'center', rowGap: gap, columnGap: gap },
        isFlexible && { flex: 1 },
        isWrapping && { flexWrap: 'wrap' },
        style,
      ]}
      {...viewProps}
    />
  );
}
