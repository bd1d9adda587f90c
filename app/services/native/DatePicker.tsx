import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';
import type { DatePickerProps } from '../../types/services';

function AndroidDateDialog({ value, onPick, onDismiss }: DatePickerProps) {
  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({ value, mode: 'date', onValueChange: (_, date) => onPick(date), onDismiss });
  });
  useEffect(() => openDialog(), []);
  return null;
}

function IosCalendar({ value, localeTag, isDark, accentColor, onPreview }: DatePickerProps) {
  return (
    <DateTimePicker
      value={value}
      mode="date"
      display="inline"
      locale={localeTag}
      themeVariant={isDark ? 'dark' : 'light'}
      accentColor={accentColor}
      onValueChange={(_, date) => onPreview(date)}
      // The calendar has a fixed width, which on a small phone reaches into the card's padding.
      style={{ alignSelf: 'center' }}
    />
  );
}

export const DatePicker = Platform.OS === 'android' ? AndroidDateDialog : IosCalendar;
