import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/layout';
import { ArtworkTile } from '../common/ArtworkTile';
import { HorizontalScroll } from '../common/HorizontalScroll';

interface CarouselTile {
  id: string;
  source: number;
  label: string;
  /** Makes the tiles a radio group. */
  isSelected?: boolean;
  onPress: () => void;
}

interface TileCarouselProps {
  tiles: CarouselTile[];
  size: keyof typeof styles;
}

export function TileCarousel({ tiles, size }: TileCarouselProps) {
  const isRadioGroup = tiles.some(({ isSelected }) => isSelected !== undefined);
  return (
    <HorizontalScroll
      role={isRadioGroup ? 'radiogroup' : undefined}
      snapToInterval={styles[size].width + SPACING.sm}
      decelerationRate="fast"
    >
      {tiles.map(({ id, ...tileProps }) => (
        <ArtworkTile key={id} {...tileProps} style={styles[size]} />
      ))}
    </HorizontalScroll>
  );
}

const styles = StyleSheet.create({
  small: { width: 156, minHeight: 104 },
  large: { width: 236, minHeight: 172 },
});
