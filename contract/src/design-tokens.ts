// The one source of the look, for NativeWind, Paper, React Navigation and the operator console.

const light = {
  /** Decoration only: white on it is 3.2:1. */
  brand: '#FF5722',
  action: '#D03800',
  onAction: '#FFFFFF',
  actionText: '#D03800',
  /** Orange text on a badge or a banner, where `actionText` falls short of 4.5:1. */
  brandText: '#B53000',
  tint: '#FFF2EC',
  secondary: '#455A64',
  accent: '#FFC84D',
  page: '#FFFFFF',
  surface: '#FFFFFF',
  /** A neutral fill, such as other people's bubbles. */
  sunken: '#F5F5F5',
  text: '#171717',
  quiet: '#616161',
  border: '#EEEEEE',
  fieldBorder: '#8A8A8A',
  success: '#4CAF50',
  error: '#D32F2F',
  warning: '#FFB300',
  info: '#2196F3',
  successText: '#256B29',
  errorText: '#B71C1C',
  warningText: '#7A5200',
  infoText: '#0D5CAB',
};

export type Palette = typeof light;

const dark: Palette = {
  ...light,
  actionText: '#FF7043',
  brandText: '#FF8A65',
  /** The brand colour at 22% over the page. */
  tint: '#462116',
  secondary: '#B0BEC5',
  page: '#121212',
  surface: '#1E1E1E',
  sunken: '#2A2A2A',
  text: '#EEEEEE',
  quiet: '#9E9E9E',
  border: '#2C2C2C',
  fieldBorder: '#757575',
  successText: '#81C784',
  errorText: '#FF8A80',
  warningText: '#FFCA28',
  infoText: '#7CC0F8',
};

export const PALETTES = { light, dark };
export const RADII = { xs: 6, sm: 8, md: 12, lg: 16, xl: 20 } as const;

/** What badges, banners and icon tiles are made of: a tint of the hue, with text in the ink. */
export const TONES = {
  neutral: { hue: 'secondary', ink: 'secondary' },
  brand: { hue: 'brand', ink: 'brandText' },
  success: { hue: 'success', ink: 'successText' },
  warning: { hue: 'warning', ink: 'warningText' },
  error: { hue: 'error', ink: 'errorText' },
  info: { hue: 'info', ink: 'infoText' },
} as const satisfies Record<string, Record<'hue' | 'ink', keyof Palette>>;
export type Tone = keyof typeof TONES;

export const TINT_OPACITY = { light: 0.14, dark: 0.22 };

/** Durations in milliseconds. */
export const MOTION = { quick: 150, calm: 220 };
