import { Children, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout';
import { useIsTextLarge } from '../../hooks/useIsTextLarge';

interface TileGridProps extends PropsWithChildren {
  columnCount?: number;
  gap?: number;
}

/** Equal columns, one fewer with large text. A child with `flexGrow: 1` stretches to the height of its row. */
export function TileGrid({ columnCount = 2, gap = SPACING.stack, children }: TileGridProps) {
  const shownColumnCount = useIsTextLarge() ? columnCount - 1 : columnCount;
  return (
    <View style={[styles.grid, { margin: -gap / 2 }]}>
      {Children.map(
        children,
        (child) =>
          child && (
            <View style={{ width: `${Math.floor(10000 / shownColumnCount) / 100}%`, padding: gap / 2 }}>
              {child}
            </View>
          ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
});
