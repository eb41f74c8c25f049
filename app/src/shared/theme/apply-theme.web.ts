import { colorVariables } from './colors';
import type { ThemeChoice } from './theme-choice';
import type { Theme } from './use-theme';

/** Themes the document itself, as dialogs and sheets are mounted outside the app's root. */
export function applyTheme(_choice: ThemeChoice, { colors, dark }: Theme) {
  const { style } = document.documentElement;
  for (const [name, value] of Object.entries(colorVariables(colors))) style.setProperty(name, value);
  style.colorScheme = dark ? 'dark' : 'light';
  style.backgroundColor = colors.page;
}
