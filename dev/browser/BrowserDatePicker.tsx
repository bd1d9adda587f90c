import { parseCalendarDate, toCalendarDate } from '../../app/domain/calendarDate';
import type { DatePickerProps } from '../../app/types/services';

export function BrowserDatePicker({ value, isDark, onPreview }: DatePickerProps) {
  return (
    <input
      type="date"
      aria-label="Date"
      defaultValue={toCalendarDate(value)}
      // Typing a year reports 0002, 0020 and 0202 on the way to 2027.
      onChange={({ target }) => target.value >= '1900' && onPreview(parseCalendarDate(target.value))}
      style={{
        padding: 12,
        border: '1px solid gray',
        borderRadius: 16,
        font: '16px sans-serif',
        colorScheme: isDark ? 'dark' : 'light',
      }}
    />
  );
}
