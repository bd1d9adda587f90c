const KM_PER_MILE = 1.609344;

const DATE_STYLES = {
  /** Sunday, 30 May */
  weekdayLong: { weekday: 'long', day: 'numeric', month: 'long' },
  /** Fri 11 Jun */
  weekdayShort: { weekday: 'short', day: 'numeric', month: 'short' },
  /** 11 June */
  dayMonth: { day: 'numeric', month: 'long' },
  /** 11 June 2027 */
  full: { day: 'numeric', month: 'long', year: 'numeric' },
  /** June 2027 */
  monthYear: { month: 'long', year: 'numeric' },
  monthLong: { month: 'long' },
  monthShort: { month: 'short' },
  monthNarrow: { month: 'narrow' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

const NUMBER_STYLES = {
  integer: { maximumFractionDigits: 0 },
  twoDecimals: { minimumFractionDigits: 2, maximumFractionDigits: 2 },
  percent: { style: 'percent', maximumFractionDigits: 0 },
} satisfies Record<string, Intl.NumberFormatOptions>;

type DateStyle = keyof typeof DATE_STYLES;
type NumberStyle = keyof typeof NUMBER_STYLES;

export interface Formatters {
  formatDate(date: Date, style: DateStyle): string;
  /** `month` is 1 to 12. */
  formatMonth(month: number, style: 'monthLong' | 'monthShort' | 'monthNarrow'): string;
  formatNumber(value: number, style?: NumberStyle): string;
  /** `percent` is 0 to 100. */
  formatPercent(percent: number): string;
}

export function convertKmToMiles(distanceKm: number): number {
  return distanceKm / KM_PER_MILE;
}

/** Constructing an Intl formatter is slow on Hermes, so each one is built once, on first use. */
export function createFormatters(localeTag: string): Formatters {
  const dateFormats: Partial<Record<DateStyle, Intl.DateTimeFormat>> = {};
  const numberFormats: Partial<Record<NumberStyle, Intl.NumberFormat>> = {};

  function formatDate(date: Date, style: DateStyle): string {
    // A formatter keeps the time zone that it was built in. Formatting the local day as a UTC day keeps
    // the result right after the traveller changes zone.
    dateFormats[style] ??= new Intl.DateTimeFormat(localeTag, { ...DATE_STYLES[style], timeZone: 'UTC' });
    return dateFormats[style].format(Date.UTC(date.getFullYear(), date.getMonth(), date.getDate(), 12));
  }

  function formatNumber(value: number, style: NumberStyle = 'integer'): string {
    numberFormats[style] ??= new Intl.NumberFormat(localeTag, NUMBER_STYLES[style]);
    return numberFormats[style].format(value);
  }

  return {
    formatDate,
    formatNumber,
    formatMonth: (month, style) => formatDate(new Date(2000, month - 1, 15), style),
    formatPercent: (percent) => formatNumber(percent / 100, 'percent'),
  };
}
