import { DarkTheme, DefaultTheme, type Theme as NavigationTheme } from '@react-navigation/native';
import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';
import { fontFamily } from './fonts';
import type { FontWeight } from './typography';
import type { Theme } from './use-theme';

const font = (weight: FontWeight) => ({ fontFamily: fontFamily(weight), fontWeight: 'normal' as const });

export function paperTheme({ dark, colors }: Theme): MD3Theme {
  const base = dark ? MD3DarkTheme : MD3LightTheme;
  return {
    ...base,
    fonts: configureFonts({ config: font('regular') }),
    colors: {
      ...base.colors,
      primary: colors.actionText,
      onPrimary: colors.page,
      primaryContainer: colors.tint,
      background: colors.page,
      surface: colors.surface,
      surfaceVariant: colors.sunken,
      onSurface: colors.text,
      onSurfaceVariant: colors.quiet,
      inverseSurface: colors.text,
      inverseOnSurface: colors.page,
      outline: colors.fieldBorder,
      error: colors.errorText,
    },
  };
}

export const navigationTheme = ({ dark, colors }: Theme): NavigationTheme => ({
  ...(dark ? DarkTheme : DefaultTheme),
  colors: {
    primary: colors.actionText,
    background: colors.page,
    card: colors.surface,
    text: colors.text,
    border: colors.border,
    notification: colors.action,
  },
  fonts: { regular: font('regular'), medium: font('semibold'), bold: font('bold'), heavy: font('bold') },
});
