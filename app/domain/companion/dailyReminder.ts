const DAY_DURATION_MS = 86_400_000;

/** Advances by one reminder on each calendar date (`YYYY-MM-DD`), and starts again after the last. */
export function getDailyReminder<Reminder>(
  reminders: Reminder[],
  calendarDate: string,
): Reminder | undefined {
  // A date-only string parses as UTC midnight, so the day number is an integer in every time zone.
  const dayNumber = Date.parse(calendarDate) / DAY_DURATION_MS;
  return reminders[dayNumber % reminders.length];
}
