export { translucent } from './colors';
export { fontFamily, loadFonts } from './fonts';
export { navigationTheme } from './library-themes';
export { chooseTheme, restoreThemeChoice, THEME_CHOICES, useThemeChoice } from './theme-choice';
export { ThemeProvider } from './ThemeProvider';
export { TYPE_SCALE, type FontWeight, type TextVariant } from './typography';
export { useTheme, type Theme } from './use-theme';
