import { describe, expect, test } from 'vitest';
import { PALETTES, TINT_OPACITY, TONES } from './design-tokens';

const channels = (hex) => [1, 3, 5].map((start) => parseInt(hex.slice(start, start + 2), 16) / 255);
const over = (top, opacity, bottom) => top.map((value, index) => value * opacity + bottom[index] * (1 - opacity));

function luminance(color) {
  const [red, green, blue] = color.map((value) =>
    value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(first, second) {
  const [darker, lighter] = [luminance(first), luminance(second)].sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

const INKS = ['text', 'quiet', 'actionText', 'secondary', 'successText', 'errorText', 'warningText', 'infoText'];
const TEXT_PAIRS = [
  ...INKS.flatMap((ink) => ['page', 'surface', 'sunken', 'tint'].map((ground) => [ink, ground])),
  ['onAction', 'action'],
  ['onAction', 'error'],
  ['page', 'text'],
];

test("contrast is measured as WCAG's examples give it", () => {
  expect(contrast(channels('#000000'), channels('#FFFFFF'))).toBeCloseTo(21);
  expect(contrast(channels('#767676'), channels('#FFFFFF'))).toBeCloseTo(4.54);
});

describe.each(['light', 'dark'])('the %s palette', (scheme) => {
  const color = (name) => channels(PALETTES[scheme][name]);

  test.each(TEXT_PAIRS)('%s on %s reaches 4.5:1', (ink, ground) => {
    expect(contrast(color(ink), color(ground))).toBeGreaterThanOrEqual(4.5);
  });

  test.each(Object.entries(TONES))('the %s tone reaches 4.5:1 on its own tint', (_name, { hue, ink }) => {
    for (const ground of ['page', 'surface']) {
      expect(contrast(color(ink), over(color(hue), TINT_OPACITY[scheme], color(ground)))).toBeGreaterThanOrEqual(4.5);
    }
  });

  test.each(['page', 'surface'])("a field's border reaches 3:1 on the %s", (ground) => {
    expect(contrast(color('fieldBorder'), color(ground))).toBeGreaterThanOrEqual(3);
  });
});
