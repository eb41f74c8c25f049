/** Each weight is a family of its own, as Android picks no weights within a loaded family. */
export const FONT_FAMILIES = {
  regular: 'Pretendard-Regular',
  semibold: 'Pretendard-SemiBold',
  bold: 'Pretendard-Bold',
} as const;

export type FontWeight = keyof typeof FONT_FAMILIES;

const style = (fontSize: number, lineHeight: number, weight: FontWeight) => ({ fontSize, lineHeight, weight });

export const TYPE_SCALE = {
  headlineLarge: style(32, 40, 'bold'),
  headline: style(28, 36, 'bold'),
  headlineSmall: style(24, 32, 'bold'),
  titleLarge: style(22, 28, 'bold'),
  title: style(16, 22, 'semibold'),
  titleSmall: style(14, 20, 'semibold'),
  bodyLarge: style(16, 22, 'regular'),
  body: style(14, 20, 'regular'),
  bodySmall: style(12, 16, 'regular'),
  labelLarge: style(14, 20, 'semibold'),
  label: style(12, 16, 'semibold'),
  labelSmall: style(11, 14, 'semibold'),
};

export type TextVariant = keyof typeof TYPE_SCALE;
