const LIGHT_COLORS = {
  background: '#F6F5FC',
  surface: '#FFFFFF',
  surfaceMuted: '#EEEDF7',
  border: '#E4E2F0',
  text: '#1B1A33',
  textMuted: '#5F5E7A',
  primary: '#5A4FE6',
  onPrimary: '#FFFFFF',
  primaryTint: '#EBE9FF',
  menstruation: '#C92F5A',
  menstruationTint: '#FFEAF0',
  follicular: '#2F66C4',
  follicularTint: '#E6EFFE',
  fertile: '#0A7769',
  fertileTint: '#DBF5F0',
  ovulation: '#075E54',
  luteal: '#5A4FE6',
  lutealTint: '#EBE9FF',
  pms: '#9638B0',
  pmsTint: '#F7E8FB',
  warning: '#9A5200',
  warningTint: '#FFF0DA',
  danger: '#C62B2B',
  ovulationTint: '#DBF5F0',
  dangerTint: '#FFECEC',
  scrim: '#100F1E8C',
  onBrand: '#FFFFFF',
};

const DARK_COLORS: typeof LIGHT_COLORS = {
  background: '#100F1E',
  surface: '#1C1B31',
  surfaceMuted: '#282743',
  border: '#2F2E4C',
  text: '#F4F3FF',
  textMuted: '#A9A7C6',
  primary: '#9C95FF',
  onPrimary: '#14122E',
  primaryTint: '#2A2756',
  menstruation: '#FF86A5',
  menstruationTint: '#421C2E',
  follicular: '#86B4FF',
  follicularTint: '#1B2B4D',
  fertile: '#52D6C1',
  fertileTint: '#12383A',
  ovulation: '#9CF0E2',
  luteal: '#9C95FF',
  lutealTint: '#2A2756',
  pms: '#DD9BF0',
  pmsTint: '#38204A',
  warning: '#FFBE6B',
  warningTint: '#3D2B16',
  danger: '#FF8A8A',
  ovulationTint: '#12383A',
  dangerTint: '#421C22',
  scrim: '#000000A6',
  onBrand: '#FFFFFF',
};

export type ColorName = keyof typeof LIGHT_COLORS;

/** A color that has a matching `<name>Tint` background. */
export type Tone =
  | 'primary'
  | 'menstruation'
  | 'follicular'
  | 'fertile'
  | 'ovulation'
  | 'luteal'
  | 'pms'
  | 'warning'
  | 'danger';

export interface Theme {
  scheme: 'light' | 'dark';
  colors: typeof LIGHT_COLORS;
}

export const THEMES: Record<Theme['scheme'], Theme> = {
  light: { scheme: 'light', colors: LIGHT_COLORS },
  dark: { scheme: 'dark', colors: DARK_COLORS },
};

/** Fills for rings and charts. They do not have enough contrast for text. */
export const PHASE_COLORS = {
  menstruation: '#F2567F',
  follicular: '#7FB0F7',
  fertile: '#35C4AE',
  luteal: '#8B84FF',
  pms: '#CE82E6',
  late: '#F5A63C',
  ovulation: '#35C4AE',
};
export const BRAND_GRADIENT = ['#3B32B8', '#6C63FF', '#E9709B'] as const;
export const LOGO_ACCENT_COLOR = '#FFC2D4';
export const HABIT_COLORS = [
  '#6C63FF',
  '#F2567F',
  '#1FAE99',
  '#EE8A22',
  '#3E8BEF',
  '#B45FD6',
  '#4FA653',
  '#8A7B6B',
] as const;

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const RADIUS = { control: 14, card: 20, sheet: 28, pill: 999 } as const;
export const MIN_TOUCH_SIZE = 44;
export const MAX_FONT_SCALE = 2;
export const ANIMATION_DURATION_MS = 300;

export const TYPOGRAPHY = {
  display: { fontSize: 44, lineHeight: 54, letterSpacing: -1.2, weight: 800 },
  headline: { fontSize: 32, lineHeight: 40, letterSpacing: -0.9, weight: 800 },
  title: { fontSize: 26, lineHeight: 33, letterSpacing: -0.6, weight: 800 },
  subtitle: { fontSize: 20, lineHeight: 26, letterSpacing: -0.3, weight: 800 },
  heading: { fontSize: 17, lineHeight: 23, letterSpacing: -0.2, weight: 700 },
  body: { fontSize: 15, lineHeight: 22, letterSpacing: 0, weight: 500 },
  label: { fontSize: 13, lineHeight: 19, letterSpacing: 0, weight: 600 },
  caption: { fontSize: 12, lineHeight: 17, letterSpacing: 0, weight: 500 },
  micro: { fontSize: 11, lineHeight: 16, letterSpacing: 0, weight: 600 },
} as const;
