import { Children, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout';

interface TileGridProps extends PropsWithChildren {
  columnCount?: number;
  gap?: number;
}

/** Equal columns. A child with `flexGrow: 1` stretches to the height of its row. */
export function TileGrid({ columnCount = 2, gap = SPACING.stack, children }: TileGridProps) {
  return (
    <View style={[styles.grid, { margin: -gap / 2 }]}>
      {Children.map(
        children,
        (child) =>
          child && (
            <View style={{ width: `${Math.floor(10000 / columnCount) / 100}%`, padding: gap / 2 }}>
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
