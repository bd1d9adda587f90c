import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { SPACING } from '../../constants/layout';
import { useLanguage } from '../../contexts/LanguageContext';
import { useServices } from '../../contexts/ServicesContext';
import { useTheme } from '../../contexts/ThemeContext';
import { parseCalendarDate, toCalendarDate } from '../../domain/calendarDate';
import { Button } from './Button';
import { ListRow } from './ListRow';
import { RoundButton } from './RoundButton';
import { Column, Row } from './Stack';

interface DateFieldProps {
  label: string;
  /** A calendar date, `YYYY-MM-DD`. */
  value: string | null;
  placeholder?: string;
  onChange: (calendarDate: string) => void;
  /** Shows a clear button while there is a value. */
  onClear?: () => void;
  /** Opens the picker at mount. */
  isInitiallyOpen?: boolean;
}

export function DateField({
  label,
  value,
  placeholder,
  onChange,
  onClear,
  isInitiallyOpen = false,
}: DateFieldProps) {
  const { t } = useTranslation();
  const { DatePicker, getNow } = useServices();
  const { colors, isDark } = useTheme();
  const { formatDate, localeTag } = useLanguage();
  const [isPicking, setIsPicking] = useState(isInitiallyOpen);

  function togglePicker() {
    Keyboard.dismiss();
    setIsPicking(!isPicking);
  }

  function pickDate(date: Date) {
    setIsPicking(false);
    onChange(toCalendarDate(date));
  }

  return (
    <Column gap={SPACING.sm}>
      <Row gap={0}>
        <Column isFlexible>
          <ListRow
            icon="calendar"
            tone="link"
            title={label}
            subtitle={value ? formatDate(parseCalendarDate(value), 'full') : placeholder}
            isChevronHidden={Boolean(value && onClear)}
            onPress={togglePicker}
          />
        </Column>
        {value && onClear && (
          <RoundButton
            icon="close-circle"
            variant="plain"
            accessibilityLabel={t('common.clearDate')}
            onPress={onClear}
          />
        )}
      </Row>
      {isPicking && (
        <>
          <DatePicker
            value={value ? parseCalendarDate(value) : getNow()}
            localeTag={localeTag}
            isDark={isDark}
            accentColor={colors.progressFill}
            onPick={pickDate}
            onDismiss={() => setIsPicking(false)}
          />
          {/* The iOS calendar reports no change for the day that it opens on. */}
          <Button label={t('common.today')} variant="soft" isCompact onPress={() => pickDate(getNow())} />
        </>
      )}
    </Column>
  );
}
