/** A meaning that has a text color (`colors`), a background (`tints`) and a bar (`fills`). */
export type Tone = 'good' | 'fair' | 'poor' | 'medication' | 'info' | 'neutral';

const LIGHT_COLORS = {
  background: '#ffffff',
  surface: '#ffffff',
  surfaceMuted: '#f2f4f2',
  surfaceRaised: '#ffffff',
  divider: '#e4e4e4',
  inputBorder: '#8a8f8b',
  scrim: 'rgba(0, 0, 0, 0.42)',
  text: '#1d1d1d',
  textSecondary: '#535353',
  textDisabled: '#727672',
  primary: '#077d27',
  onPrimary: '#ffffff',
  accent: '#077d27',
  notification: '#b93a22',
  star: '#b87d00',
  good: '#066b21',
  fair: '#805300',
  poor: '#a8341f',
  medication: '#6a4a86',
  info: '#2c686c',
  neutral: '#535353',
};

export type ColorToken = keyof typeof LIGHT_COLORS;

export type Theme = {
  scheme: 'light' | 'dark';
  colors: Record<ColorToken, string>;
  tints: Record<Tone, string>;
  fills: Record<Tone, string>;
  shadows: { card: string; floating: string };
  illustration: Record<'sky' | 'halo' | 'sun' | 'ground' | 'leaves' | 'patch', string>;
};

export const LIGHT_THEME: Theme = {
  scheme: 'light',
  colors: LIGHT_COLORS,
  tints: {
    good: '#d1ecdb',
    fair: '#fcefc7',
    poor: '#fbe8db',
    medication: '#ede4f6',
    info: '#dff5f8',
    neutral: '#f2f4f2',
  },
  fills: {
    good: '#077d27',
    fair: '#b87d00',
    poor: '#a8341f',
    medication: '#6a4a86',
    info: '#2c686c',
    neutral: '#8a8f8b',
  },
  shadows: {
    card: '0 10px 24px rgba(0, 0, 0, 0.08), 0 0 2px rgba(0, 0, 0, 0.08)',
    floating: '0 10px 20px rgba(0, 0, 0, 0.18), 0 0 2px rgba(0, 0, 0, 0.1)',
  },
  illustration: {
    sky: '#eef8f1',
    halo: '#fdf4d8',
    sun: '#f8d675',
    ground: '#c2e1cc',
    leaves: '#87b396',
    patch: '#fbeab0',
  },
};

export const DARK_THEME: Theme = {
  scheme: 'dark',
  colors: {
    background: '#1d1d1d',
    surface: '#262626',
    surfaceMuted: '#393939',
    surfaceRaised: '#393939',
    divider: '#454545',
    inputBorder: '#8a8f8b',
    scrim: 'rgba(0, 0, 0, 0.6)',
    text: '#ffffff',
    textSecondary: '#c4c4c4',
    textDisabled: '#969696',
    primary: '#077d27',
    onPrimary: '#ffffff',
    accent: '#7fd39a',
    notification: '#b93a22',
    star: '#f0c866',
    good: '#7fd39a',
    fair: '#f0c866',
    poor: '#f2a897',
    medication: '#cdb6e2',
    info: '#8fd0d5',
    neutral: '#c4c4c4',
  },
  tints: {
    good: '#1f3d29',
    fair: '#42361a',
    poor: '#4a2a23',
    medication: '#382d44',
    info: '#1f3b3e',
    neutral: '#393939',
  },
  fills: {
    good: '#7fd39a',
    fair: '#f0c866',
    poor: '#f2a897',
    medication: '#cdb6e2',
    info: '#8fd0d5',
    neutral: '#8a8f8b',
  },
  shadows: {
    card: '0 10px 24px rgba(0, 0, 0, 0.3)',
    floating: '0 10px 20px rgba(0, 0, 0, 0.5)',
  },
  illustration: {
    sky: '#22302a',
    halo: '#464529',
    sun: '#e0b955',
    ground: '#2c4a37',
    leaves: '#5b8a6b',
    patch: '#77703d',
  },
};
