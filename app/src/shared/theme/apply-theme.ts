import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';
import type { ThemeChoice } from './theme-choice';
import type { Theme } from './use-theme';

/** Themes what the system draws: keyboards, alerts, pickers and the window behind the app. */
export function applyTheme(choice: ThemeChoice, { colors }: Theme) {
  Appearance.setColorScheme(choice === 'system' ? 'unspecified' : choice);
  void setBackgroundColorAsync(colors.page);
}
