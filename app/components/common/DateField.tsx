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
  const getInitialDate = () => (value ? parseCalendarDate(value) : getNow());
  // Null while the picker is closed.
  const [pendingDate, setPendingDate] = useState(isInitiallyOpen ? getInitialDate : null);

  function togglePicker() {
    Keyboard.dismiss();
    setPendingDate(pendingDate ? null : getInitialDate());
  }

  function pickDate(date: Date) {
    setPendingDate(null);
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
      {pendingDate && (
        <>
          <DatePicker
            value={pendingDate}
            localeTag={localeTag}
            isDark={isDark}
            accentColor={colors.progressFill}
            onPreview={setPendingDate}
            onPick={pickDate}
            onDismiss={() => setPendingDate(null)}
          />
          <Button
            icon="checkmark"
            label={t('common.useDate', { date: formatDate(pendingDate, 'full') })}
            isCompact
            onPress={() => pickDate(pendingDate)}
          />
        </>
      )}
    </Column>
  );
}
