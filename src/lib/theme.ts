export type ColorScheme = 'light' | 'dark';

const SCHEME_INDEPENDENT_COLORS = {
  sos: '#DC2626',
  alarm: '#B91C1C',
  'alarm-control': '#7F1D1D',
  drill: '#075A83',
  arrived: '#2A7948',
  'on-fill': '#FFFFFF',
  'own-position': '#3B82F6',
  'closed-pin': '#64748B',
};

const LIGHT_PALETTE = {
  ...SCHEME_INDEPENDENT_COLORS,
  page: '#F9FAFB',
  card: '#FFFFFF',
  muted: '#F1F5F9',
  outline: '#E2E8F0',
  'control-outline': '#CBD5E1',
  foreground: '#0F172A',
  secondary: '#475569',
  primary: '#1E293B',
  'on-primary': '#FFFFFF',
  error: '#B91C1C',
  'error-surface': '#FEF1F1',
  success: '#206F3E',
  'success-surface': '#EDFCF2',
  warning: '#824417',
  'warning-surface': '#FFF4EB',
  info: '#075A83',
  'info-surface': '#EBF8FE',
};

export type ColorToken = keyof typeof LIGHT_PALETTE;
export type Palette = Record<ColorToken, string>;

const DARK_PALETTE: Palette = {
  ...SCHEME_INDEPENDENT_COLORS,
  page: '#111827',
  card: '#1F2937',
  muted: '#2D3748',
  outline: '#334155',
  'control-outline': '#475569',
  foreground: '#F8FAFC',
  secondary: '#B6C2D2',
  primary: '#F1F5F9',
  'on-primary': '#0F172A',
  error: '#FCA5A5',
  'error-surface': '#422B2B',
  success: '#84D3A2',
  'success-surface': '#1B3224',
  warning: '#FECDAA',
  'warning-surface': '#412F23',
  info: '#7CCFF8',
  'info-surface': '#15303F',
};

export const PALETTES: Record<ColorScheme, Palette> = { light: LIGHT_PALETTE, dark: DARK_PALETTE };

/** The colour pairs of badges, banners and icon circles. */
export const TONES = {
  neutral: { text: 'foreground', surface: 'muted' },
  inactive: { text: 'secondary', surface: 'muted' },
  error: { text: 'error', surface: 'error-surface' },
  success: { text: 'success', surface: 'success-surface' },
  warning: { text: 'warning', surface: 'warning-surface' },
  info: { text: 'info', surface: 'info-surface' },
  onSos: { text: 'alarm', surface: 'on-fill' },
} as const satisfies Record<string, { text: ColorToken; surface: ColorToken }>;

export type Tone = keyof typeof TONES;

/** A font loaded at run time has one weight, so each weight is a family of its own. */
export const FONT_FAMILIES = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

/**
 * `maxScale` limits the system font scale. Body text doubles and headings grow less, as in
 * Android's non-linear scaling. `hint`, `label` and `button` are for controls that do not scroll.
 */
export const TEXT_SIZES = {
  xs: { fontSize: 13, lineHeight: 18, letterSpacing: 0, maxScale: 2 },
  sm: { fontSize: 14, lineHeight: 20, letterSpacing: 0, maxScale: 2 },
  base: { fontSize: 16, lineHeight: 22, letterSpacing: 0, maxScale: 2 },
  xl: { fontSize: 20, lineHeight: 26, letterSpacing: -0.3, maxScale: 1.7 },
  '2xl': { fontSize: 24, lineHeight: 30, letterSpacing: -0.5, maxScale: 1.5 },
  '3xl': { fontSize: 28, lineHeight: 34, letterSpacing: -0.6, maxScale: 1.3 },
  '4xl': { fontSize: 40, lineHeight: 48, letterSpacing: -1, maxScale: 1.15 },
  hint: { fontSize: 13, lineHeight: 18, letterSpacing: 0, maxScale: 1.35 },
  label: { fontSize: 15, lineHeight: 20, letterSpacing: 0, maxScale: 1.35 },
  button: { fontSize: 17, lineHeight: 22, letterSpacing: 0, maxScale: 1.35 },
  'button-lg': { fontSize: 21, lineHeight: 28, letterSpacing: 0, maxScale: 1.35 },
} as const;

export type TextSize = keyof typeof TEXT_SIZES;
