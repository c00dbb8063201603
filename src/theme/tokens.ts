// NativeWind, Paper and the navigator all read their colours from here.
const light = {
  background: '#F7F9F8',
  surface: '#FFFFFF',
  sunken: '#EEF1F0',
  raised: '#FFFFFF',
  line: '#E2E7E5',
  outline: '#8B958F',
  ink: '#111827',
  muted: '#59636E',
  accent: '#047857',
  'on-accent': '#FFFFFF',
  'accent-soft': '#E2F4EB',
  warning: '#7A5200',
  'warning-soft': '#FDF3D7',
  danger: '#C02626',
  'danger-soft': '#FDECEC',
  tile: '#0F1F1A',
  'on-tile': '#FFFFFF',
  'on-tile-muted': '#C5D3CD',
  gold: '#F5C451',
  star: '#E5A50F',
  heart: '#E2506A',
  'chart-1': '#047857',
  'chart-2': '#E5A50F',
  'chart-3': '#E8705F',
  'chart-4': '#2F8FB5',
  'chart-5': '#8A6BC1',
  'chart-6': '#8B958F',
  scrim: '#070B0A99',
};

export type ColourName = keyof typeof light;
export type Palette = Record<ColourName, string>;

const dark: Palette = {
  ...light,
  background: '#070B0A',
  surface: '#111816',
  sunken: '#1B2421',
  raised: '#33403B',
  line: '#26312D',
  ink: '#F3F5F4',
  muted: '#9FABA6',
  accent: '#34D399',
  'on-accent': '#04241A',
  'accent-soft': '#0E2E24',
  warning: '#F5C451',
  'warning-soft': '#30260C',
  danger: '#FF8F87',
  'danger-soft': '#3A1616',
  tile: '#0B2A20',
  star: '#F5C451',
  'chart-1': '#34D399',
  'chart-2': '#F5C451',
  'chart-4': '#56B4D9',
  'chart-5': '#B197E0',
  scrim: '#000000B3',
};

export const palettes = { light, dark };
export type Scheme = keyof typeof palettes;

export const fonts = { mono: 'IBMPlexMono_500Medium' };
