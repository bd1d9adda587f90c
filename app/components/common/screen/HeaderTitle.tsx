import { useWindowDimensions } from 'react-native';
import { AppText } from '../AppText';

interface HeaderTitleProps {
  title: string;
  availableWidth: number;
}

const MAX_FONT_SCALE = 1.2;
const FONT_SIZES = [28, 24, 21];
const TWO_LINE_FONT_SIZE = 18;
/** Average character widths of the title font, as fractions of its size. */
const LATIN_WIDTH_RATIO = 0.57;
const FULL_WIDTH_PATTERN = /[\u3000-\u9fff\uff00-\uffef]/g;

/** Takes the largest size at which the title fits one line, and otherwise two lines. */
export function HeaderTitle({ title, availableWidth }: HeaderTitleProps) {
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const fullWidthCount = title.match(FULL_WIDTH_PATTERN)?.length ?? 0;
  const widthPerPoint = (fullWidthCount + (title.length - fullWidthCount) * LATIN_WIDTH_RATIO) * fontScale;
  const fontSize = FONT_SIZES.find((size) => size * widthPerPoint <= availableWidth) ?? TWO_LINE_FONT_SIZE;
  return (
    <AppText
      preset="title"
      role="heading"
      numberOfLines={2}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={{ fontSize, lineHeight: Math.round(fontSize * 1.24) }}
    >
      {title}
    </AppText>
  );
}
