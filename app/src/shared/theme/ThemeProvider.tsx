import { StatusBar } from 'expo-status-bar';
import { vars } from 'nativewind';
import { useLayoutEffect, type PropsWithChildren } from 'react';
import { useColorScheme, View } from 'react-native';
import { ThemeProvider as PaperThemeProvider } from 'react-native-paper';
import { applyTheme } from './apply-theme';
import { colorVariables } from './colors';
import { paperTheme } from './library-themes';
import { useThemeChoice } from './theme-choice';
import { ThemeContext, THEMES } from './use-theme';

export function ThemeProvider({ children }: PropsWithChildren) {
  const choice = useThemeChoice();
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = THEMES[choice === 'system' ? system : choice];

  useLayoutEffect(() => applyTheme(choice, theme), [choice, theme]);

  return (
    <ThemeContext value={theme}>
      <PaperThemeProvider theme={paperTheme(theme)}>
        <StatusBar style={theme.dark ? 'light' : 'dark'} />
        <View className="flex-1" style={vars(colorVariables(theme.colors))}>
          <View className="flex-1 bg-page">{children}</View>
        </View>
      </PaperThemeProvider>
    </ThemeContext>
  );
}
