import type { Palette } from './palette';

export const NIGHT_PALETTES = {
  nightBlue: {
    sky: ['#080d2a', '#131f52', '#28407e', '#5670a8'],
    land: ['#44609a', '#2e4780', '#1e3263', '#132248', '#0b1633', '#060c20'],
    rock: { lit: '#7088c0', shaded: '#1f2e62' },
    cloud: { lit: '#9db0e4', shaded: '#2c3f78' },
    snow: { lit: '#d2ddfa', shaded: '#4a62a4' },
    water: { far: '#1c3672', near: '#050b22' },
    sun: '#f6f6ff',
    glow: '#8fa8e8',
    mist: '#6c86bc',
    shadow: '#070c26',
    leaf: '#6f94d0',
    isNight: true,
  },
  nightPlum: {
    sky: ['#0e0a2a', '#25174e', '#50286e', '#a04c80'],
    land: ['#70427e', '#50306c', '#382458', '#261a44', '#181030', '#0d081e'],
    rock: { lit: '#9c64a0', shaded: '#33225c' },
    cloud: { lit: '#d08cbc', shaded: '#46286c' },
    snow: { lit: '#f0d4ec', shaded: '#5c4894' },
    water: { far: '#3c2468', near: '#0b071e' },
    sun: '#fff4f0',
    glow: '#d88cc0',
    mist: '#96588e',
    shadow: '#0e0826',
    leaf: '#a070b8',
    isNight: true,
  },
} satisfies Record<string, Palette>;
