import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';
import { SPACING } from '../../constants/layout';

/** A row of chips or cards that scrolls sideways, through the screen's gutters. */
export function HorizontalScroll({ contentContainerStyle, ...scrollProps }: ScrollViewProps) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroll}
      contentContainerStyle={[styles.content, contentContainerStyle]}
      {...scrollProps}
    />
  );
}

const styles = StyleSheet.create({
  scroll: { marginHorizontal: -SPACING.gutter, flexGrow: 0 },
  content: { flexGrow: 1, paddingHorizontal: SPACING.gutter, gap: SPACING.sm },
});
