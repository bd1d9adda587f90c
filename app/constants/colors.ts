import type { ArchetypeId } from '../types/catalog';

export const LIGHT_COLORS = {
  text: '#17162B',
  muted: '#484A61',
  accent: '#A81F54',
  link: '#1653B0',
  success: '#0F6543',
  warning: '#8A4200',
  onImage: '#FFFFFF',
  accentSoft: '#FCE6EE',
  linkSoft: '#E3EEFF',
  successSoft: '#DDF4E8',
  warningSoft: '#FFEED6',
  progressFill: '#D03F74',
  successFill: '#1C9A68',
  warningFill: '#DD831C',
  linkFill: '#3185FC',
  track: 'rgba(36, 44, 96, 0.1)',
  divider: 'rgba(36, 44, 96, 0.07)',
  /** The outline of a control that has no fill, such as an empty checkbox. */
  outline: '#7C80A0',
  glass: 'rgba(255, 255, 255, 0.88)',
  card: 'rgba(255, 255, 255, 0.86)',
  border: 'rgba(255, 255, 255, 0.85)',
  solid: '#FFFFFF',
  /** The background of a screen while its artwork loads. */
  ground: '#F3F2F9',
  dialog: '#FFFFFF',
  sheet: '#F3F2F9',
  segment: '#FFFFFF',
};

export type ColorName = keyof typeof LIGHT_COLORS;
export type ThemeColors = Record<ColorName, string>;

export const DARK_COLORS: ThemeColors = {
  text: '#F6F5FB',
  muted: '#C6CAE0',
  accent: '#FF9DC0',
  link: '#9CC4FF',
  success: '#7FE0B2',
  warning: '#FFC680',
  onImage: '#FFFFFF',
  accentSoft: '#43203F',
  linkSoft: '#1A2F5C',
  successSoft: '#143C3C',
  warningSoft: '#45301F',
  progressFill: '#F0679A',
  successFill: '#2FB57E',
  warningFill: '#F0A040',
  linkFill: '#5A9DFF',
  track: 'rgba(255, 255, 255, 0.14)',
  divider: 'rgba(255, 255, 255, 0.1)',
  outline: '#9CA1C4',
  glass: 'rgba(22, 27, 56, 0.8)',
  card: 'rgba(255, 255, 255, 0.07)',
  border: 'rgba(255, 255, 255, 0.12)',
  solid: '#12162E',
  ground: '#0E132E',
  dialog: '#1E2346',
  sheet: '#191E3E',
  segment: '#454B74',
};

/** Each tone names a text color and has a matching `<tone>Soft` fill. */
export type Tone = 'accent' | 'link' | 'success' | 'warning';

export type Gradient = readonly [string, string];

/** White text keeps 4.5:1 on `primary`, `secondary` and `teal`. The others carry icons only. */
export const GRADIENTS = {
  primary: ['#D03F74', '#AC2A6C'],
  secondary: ['#236FE0', '#2B4FC4'],
  teal: ['#12806F', '#0D5F6B'],
  rose: ['#EC6591', '#C23068'],
  blue: ['#4A9BFF', '#2563E0'],
  orange: ['#FB9E45', '#E8602C'],
  green: ['#2BBBA0', '#12857C'],
  violet: ['#A774EC', '#7440CC'],
  slate: ['#8B93B3', '#5C6485'],
} as const satisfies Record<string, Gradient>;

export type GradientName = keyof typeof GRADIENTS;

export const ARCHETYPE_COLORS: Record<ArchetypeId, { light: string; dark: string }> = {
  forestHideaway: { light: '#23795A', dark: '#5FD0A0' },
  mountainReset: { light: '#4F63C4', dark: '#A8B8FF' },
  cityWander: { light: '#7A48B8', dark: '#CFADFF' },
  lakeSilence: { light: '#167A90', dark: '#5FD0E4' },
  coastalBreak: { light: '#0F72C4', dark: '#6CBCFF' },
  oldTownWeekend: { light: '#A8582C', dark: '#F4A878' },
  villageSlowTrip: { light: '#6F7518', dark: '#D0D468' },
  creativeEscape: { light: '#A83EA0', dark: '#F09CE8' },
  adventureDay: { light: '#C63E2C', dark: '#FFA290' },
  softFamilyTrip: { light: '#BC4468', dark: '#FFA4C0' },
};

/** Colors over artwork and gradients. They are the same in both themes. */
export const OVERLAY_COLORS = {
  scrim: '#0C0E20',
  pill: 'rgba(12, 12, 28, 0.68)',
  backdrop: 'rgba(6, 8, 22, 0.62)',
  highlight: 'rgba(255, 255, 255, 0.18)',
  heart: '#FF7FAA',
  nightSky: '#0A1030',
  toast: '#2E3056',
  toastAction: '#FFB3CF',
};

export const SHADOWS = {
  card: '0px 4px 16px rgba(30, 40, 90, 0.07)',
  raised: '0px 6px 18px rgba(12, 14, 32, 0.22)',
  primaryButton: '0px 8px 18px rgba(208, 63, 116, 0.3)',
};

/** `hexColor` is `#RRGGBB`; `opacity` is 0 to 1. */
export function applyOpacity(hexColor: string, opacity: number): string {
  return (
    hexColor +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, '0')
  );
}

export function getScrimColor(opacity: number): string {
  return applyOpacity(OVERLAY_COLORS.scrim, opacity);
}
