import { SEASONS, type Coordinate, type Scenario, type Season } from '../../types/catalog';

export type Hemisphere = 'north' | 'south';

/** The current month, a season, or one calendar month from 1 to 12. */
export type TravelPeriod = 'now' | Season | number;

export interface LocalCalendar {
  /** The current calendar month, 1 to 12. */
  month: number;
  hemisphere: Hemisphere;
}

const SEASON_MONTHS: Record<Hemisphere, Record<Season, number[]>> = {
  north: { spring: [3, 4, 5], summer: [6, 7, 8], autumn: [9, 10, 11], winter: [12, 1, 2] },
  south: { spring: [9, 10, 11], summer: [12, 1, 2], autumn: [3, 4, 5], winter: [6, 7, 8] },
};

/** ISO 3166-1 regions where most of the population lives south of the equator. */
// prettier-ignore
const SOUTHERN_REGION_CODES = [
  'AO', 'AR', 'AS', 'AU', 'BI', 'BO', 'BR', 'BW', 'CD', 'CG', 'CK', 'CL', 'EC', 'FJ', 'FK', 'ID',
  'KE', 'KM', 'LS', 'MG', 'MU', 'MW', 'MZ', 'NA', 'NC', 'NZ', 'PE', 'PF', 'PG', 'PY', 'RE', 'RW',
  'SB', 'SC', 'SZ', 'TL', 'TO', 'TZ', 'UY', 'VU', 'WS', 'YT', 'ZA', 'ZM', 'ZW',
];

/** `home` takes precedence over the device's `regionCode`. Defaults to north. */
export function getHemisphere(home: Coordinate | null, regionCode: string | null): Hemisphere {
  const isSouthern = home
    ? home.latitude < 0
    : regionCode !== null && SOUTHERN_REGION_CODES.includes(regionCode);
  return isSouthern ? 'south' : 'north';
}

export function getCurrentSeason({ month, hemisphere }: LocalCalendar): Season {
  const season = SEASONS.find((candidate) => SEASON_MONTHS[hemisphere][candidate].includes(month));
  if (!season) throw new RangeError(`month must be an integer from 1 to 12, got ${month}`);
  return season;
}

/** A season means the user's calendar months, whichever hemisphere the destination is in. */
export function getPeriodMonths(period: TravelPeriod, { month, hemisphere }: LocalCalendar): number[] {
  if (period === 'now') return [month];
  return typeof period === 'number' ? [period] : SEASON_MONTHS[hemisphere][period];
}

export function isInSeason({ bestMonths }: Scenario, months: readonly number[]): boolean {
  for (const month of months) {
    if (bestMonths.includes(month)) return true;
  }
  return false;
}
