import { useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { applyOpacity } from '../../constants/colors';
import { RADII, SPACING } from '../../constants/layout';
import { getTextStyle } from '../../constants/typography';
import { useLanguage } from '../../contexts/LanguageContext';
import { useTheme } from '../../contexts/ThemeContext';
import { AppText } from './AppText';
import { ErrorText } from './ErrorText';
import { Column, Row } from './Stack';

interface TextFieldProps extends Omit<TextInputProps, 'maxLength'> {
  label: string;
  value: string;
  /** Keeps `label` for screen readers only. */
  isLabelHidden?: boolean;
  error?: string;
  /**
   * Longer text shows an error and stays in the field, since maxLength would cut pasted text silently.
   * The form must refuse to save it.
   */
  lengthLimit?: number;
  hasCounter?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden,
  error,
  lengthLimit,
  hasCounter,
  leading,
  trailing,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const { language, formatNumber } = useLanguage();
  const [isFocused, setIsFocused] = useState(false);
  const { value, multiline } = inputProps;
  const isTooLong = lengthLimit !== undefined && value.trim().length > lengthLimit;
  const errorMessage = isTooLong ? t('common.tooLong', { limit: formatNumber(lengthLimit) }) : error;
  // A line height misplaces the text of a single-line input on iOS.
  const { lineHeight, ...textStyle } = getTextStyle('input', language);

  return (
    <Column gap={SPACING.xs}>
      {!isLabelHidden && (
        <Row style={styles.labelRow}>
          <AppText preset="label" color="muted" style={styles.label}>
            {label}
          </AppText>
          {hasCounter && lengthLimit !== undefined && (
            <AppText preset="caption" color={isTooLong ? 'accent' : 'muted'}>
              {t('common.characterCount', {
                length: formatNumber(value.length),
                limit: formatNumber(lengthLimit),
              })}
            </AppText>
          )}
        </Row>
      )}
      <Row
        style={[
          styles.box,
          {
            backgroundColor: colors.card,
            borderColor: errorMessage || isFocused ? colors.progressFill : applyOpacity(colors.outline, 0.4),
          },
        ]}
      >
        {leading}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.muted}
          // Android paints the selection in exactly this color, so it must be translucent there.
          selectionColor={
            Platform.OS === 'android' ? applyOpacity(colors.progressFill, 0.3) : colors.progressFill
          }
          cursorColor={colors.progressFill}
          selectionHandleColor={colors.progressFill}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={2}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            textStyle,
            { color: colors.text },
            multiline && [styles.multiline, { lineHeight }],
            style,
          ]}
          {...inputProps}
        />
        {trailing}
      </Row>
      {errorMessage ? <ErrorText message={errorMessage} /> : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  labelRow: { paddingHorizontal: SPACING.xxs },
  label: { flex: 1 },
  box: { paddingHorizontal: 14, borderWidth: 1.5, borderRadius: RADII.button },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 47,
    paddingVertical: SPACING.stack,
    paddingHorizontal: 0,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 104, textAlignVertical: 'top' },
});
