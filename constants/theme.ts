const light = {
  scheme: 'light' as 'light' | 'dark',
  canvas: '#f4f6fb',
  washBlue: '#3498db38',
  washGreen: '#2ecc712e',
  surface: '#ffffff',
  card: '#ffffffe6',
  row: '#ffffffb3',
  edge: '#ffffff',
  divider: '#2c3e501a',
  track: '#2c3e501f',
  pressed: '#3498db1f',
  backdrop: '#0a121b80',
  field: '#f8f9fa',
  fieldBorder: '#909090',
  text: '#2c3e50',
  muted: '#525e5f',
  mutedTint: '#eceff2',
  brand: '#3498db',
  mint: '#2ecc71',
  onBrand: '#ffffff',
  button: '#037cbe',
  onButton: '#ffffff',
  link: '#026195',
  linkTint: '#ebf5fb',
  positive: '#027f41',
  positiveTint: '#e8f5e9',
  danger: '#c0392b',
  dangerTint: '#fcebe6',
  warning: '#bd4b01',
  warningTint: '#fdf5ed',
  violet: '#7640a8',
  violetTint: '#f3ecfa',
  pink: '#b42a70',
  pinkTint: '#fcebf3',
  teal: '#02756f',
  tealTint: '#e3f6f4',
  gold: '#a98804',
};

export type Palette = typeof light;

const dark: Palette = {
  ...light,
  scheme: 'dark',
  canvas: '#0a121b',
  washBlue: '#3498db29',
  washGreen: '#2ecc711a',
  surface: '#1d2a37',
  card: '#1d2a37e6',
  row: '#1d2a37b3',
  edge: '#ffffff14',
  divider: '#eaeff41a',
  track: '#eaeff424',
  backdrop: '#000000a6',
  field: '#131e29',
  fieldBorder: '#647382',
  text: '#eaeff4',
  muted: '#a3b0b1',
  mutedTint: '#2a3846',
  button: '#3498db',
  onButton: '#0a121b',
  link: '#49aaee',
  linkTint: '#213c51',
  positive: '#2ecc71',
  positiveTint: '#204440',
  danger: '#ff6b59',
  dangerTint: '#3d2f38',
  warning: '#ee862d',
  warningTint: '#3d3734',
  violet: '#c7a0f0',
  violetTint: '#373655',
  pink: '#f78fc0',
  pinkTint: '#43324a',
  teal: '#48d1c6',
  tealTint: '#1d434b',
  gold: '#f1c40f',
};

export const PALETTES = { light, dark };

export type ColorName = Exclude<keyof Palette, 'scheme'>;

/** Colours that come with a tint on which they stay legible, such as `link` on `linkTint`. */
export const TONES = [
  'muted',
  'link',
  'positive',
  'warning',
  'danger',
  'violet',
  'pink',
  'teal',
] as const;
export type Tone = (typeof TONES)[number];

export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const RADIUS = {
  small: 8,
  field: 14,
  button: 18,
  row: 20,
  card: 24,
  sheet: 28,
  round: 999,
} as const;

export const SIZE = {
  touch: 44,
  icon: 22,
  disc: 40,
  field: 52,
  button: 56,
  tabBar: 60,
  addButton: 60,
  logo: 80,
  column: 640,
  /** Windows below this width get tighter margins. */
  narrow: 360,
} as const;

export const FONTS = {
  regular: 'Figtree_400Regular',
  semibold: 'Figtree_600SemiBold',
  bold: 'Figtree_700Bold',
  black: 'Figtree_800ExtraBold',
  mono: 'JetBrainsMono_400Regular',
} as const;

export const TYPE = {
  eyebrow: {
    fontSize: 12,
    lineHeight: 16,
    fontFamily: FONTS.semibold,
    letterSpacing: 1.2,
    textTransform: 'uppercase',
  },
  caption: { fontSize: 12, lineHeight: 16, fontFamily: FONTS.regular },
  small: { fontSize: 14, lineHeight: 20, fontFamily: FONTS.regular },
  label: { fontSize: 14, lineHeight: 20, fontFamily: FONTS.semibold },
  body: { fontSize: 16, lineHeight: 22, fontFamily: FONTS.regular },
  strong: { fontSize: 16, lineHeight: 22, fontFamily: FONTS.semibold },
  title: { fontSize: 18, lineHeight: 24, fontFamily: FONTS.bold },
  heading: { fontSize: 24, lineHeight: 30, fontFamily: FONTS.bold },
  display: { fontSize: 32, lineHeight: 38, fontFamily: FONTS.bold },
  wordmark: { fontSize: 42, lineHeight: 50, fontFamily: FONTS.black, letterSpacing: -1 },
  hero: { fontSize: 48, lineHeight: 58, fontFamily: FONTS.bold },
} as const;

export const SHADOW = {
  card: '0 10px 20px #0000001a',
  bar: '0 4px 10px #0000000f',
  floating: '0 10px 20px #00000026',
  button: '0 8px 12px #3498db4d',
} as const;

export const DURATION = { leave: 140, enter: 250, reveal: 600 } as const;
