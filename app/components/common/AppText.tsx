import { Text, type TextProps } from 'react-native';
import type { ColorName } from '../../constants/colors';
import { getTextStyle, type TextPreset } from '../../constants/typography';
import { useLanguage } from '../../contexts/LanguageContext';
import { useTheme } from '../../contexts/ThemeContext';

interface AppTextProps extends TextProps {
  preset?: TextPreset;
  color?: ColorName;
  isCentered?: boolean;
}

// Large type and compact controls grow less than body text, as they do in the systems' own apps.
const MAX_FONT_SCALES: Partial<Record<TextPreset, number>> = {
  display: 1.3,
  title: 1.3,
  heading: 1.5,
  quote: 1.6,
  section: 1.6,
  button: 1.5,
  badge: 1.6,
  overline: 1.6,
};
const DEFAULT_MAX_FONT_SCALE = 2;

export function AppText({
  preset = 'body',
  color = 'text',
  isCentered,
  style,
  children,
  ...textProps
}: AppTextProps) {
  const { colors } = useTheme();
  const { language } = useLanguage();
  // textTransform follows the device's locale, which would break the dotted and dotless i in Turkish.
  const isUppercase = preset === 'overline' && typeof children === 'string';
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[preset] ?? DEFAULT_MAX_FONT_SCALE}
      style={[
        getTextStyle(preset, language),
        { color: colors[color], minWidth: 0 },
        isCentered && { textAlign: 'center' },
        style,
      ]}
      {...textProps}
    >
      {isUppercase ? children.toLocaleUpperCase(language) : children}
    </Text>
  );
}
