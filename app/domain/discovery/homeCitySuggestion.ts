interface ZonedCity {
  countryCode: string;
  timeZone: string;
}

/** Legacy IANA names that devices still report, for the zones of the bundled cities. */
const CANONICAL_TIME_ZONES: Record<string, string> = {
  'America/Buenos_Aires': 'America/Argentina/Buenos_Aires',
  'America/Cordoba': 'America/Argentina/Cordoba',
  'America/Indianapolis': 'America/Indiana/Indianapolis',
  'America/Mendoza': 'America/Argentina/Mendoza',
  'America/Montreal': 'America/Toronto',
  'Asia/Calcutta': 'Asia/Kolkata',
  'Asia/Chongqing': 'Asia/Shanghai',
  'Asia/Dacca': 'Asia/Dhaka',
  'Asia/Harbin': 'Asia/Shanghai',
  'Asia/Istanbul': 'Europe/Istanbul',
  'Asia/Katmandu': 'Asia/Kathmandu',
  'Asia/Saigon': 'Asia/Ho_Chi_Minh',
  'Asia/Tel_Aviv': 'Asia/Jerusalem',
  'Australia/Canberra': 'Australia/Sydney',
  'Europe/Belfast': 'Europe/London',
  'Europe/Kiev': 'Europe/Kyiv',
  'US/Alaska': 'America/Anchorage',
  'US/Arizona': 'America/Phoenix',
  'US/Central': 'America/Chicago',
  'US/Eastern': 'America/New_York',
  'US/Hawaii': 'Pacific/Honolulu',
  'US/Mountain': 'America/Denver',
  'US/Pacific': 'America/Los_Angeles',
};

/** Returns the first of `cities` in `timeZone`, or undefined when the zone has none. */
export function suggestHomeCity<City extends ZonedCity>(
  cities: readonly City[],
  timeZone: string | null,
): City | undefined {
  if (timeZone === null) return undefined;
  const canonicalTimeZone = CANONICAL_TIME_ZONES[timeZone] ?? timeZone;
  return cities.find((city) => city.timeZone === canonicalTimeZone);
}

/** Moves the cities of `countryCode` to the front and keeps the order otherwise. */
export function prioritizeCountry<City extends ZonedCity>(
  cities: readonly City[],
  countryCode: string | null,
): City[] {
  return [
    ...cities.filter((city) => city.countryCode === countryCode),
    ...cities.filter((city) => city.countryCode !== countryCode),
  ];
}
