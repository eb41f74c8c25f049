// A browser applies classes itself. On phones NativeWind compiles them, which is what this runs.
import { act, screen } from '@testing-library/react-native';
import { cssToReactNativeRuntimeOptions } from 'nativewind/dist/metro/common';
import postcss from 'postcss';
import { View } from 'react-native';
import { render, setupAllComponents } from 'react-native-css-interop/test';
import tailwind from 'tailwindcss';
import { chooseTheme, ThemeProvider } from '.';

let css;

beforeAll(async () => {
  process.env.NATIVEWIND_OS = 'native';
  const config = require('../../../tailwind.config');
  ({ css } = await postcss([tailwind(config)]).process('@tailwind base; @tailwind utilities;', { from: undefined }));
});

test('on phones, classes give the sizes and colours of the tokens, and follow the theme', () => {
  setupAllComponents();
  render(
    <ThemeProvider>
      <View testID="box" className="rounded-lg border-field-border/50 bg-surface p-4" />
    </ThemeProvider>,
    { css, cssOptions: { ...cssToReactNativeRuntimeOptions, inlineRem: 16 } },
  );
  const style = () => screen.getByTestId('box').props.style;
  expect(style()).toEqual({
    borderRadius: 16,
    padding: 16,
    borderColor: 'rgba(138, 138, 138, 0.5)',
    backgroundColor: 'rgba(255, 255, 255, 1)',
  });
  act(() => chooseTheme('dark'));
  expect(style()).toMatchObject({ backgroundColor: 'rgba(30, 30, 30, 1)' });
});
