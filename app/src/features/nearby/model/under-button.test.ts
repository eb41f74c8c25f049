import { rowUnderButton } from './under-button';

const rows = (count, columns) => (index) =>
  index < count ? { y: 88 * Math.floor(index / columns), height: 88 } : undefined;

test('the row whose first line meets the button is found in the last column', () => {
  expect(rowUnderButton(rows(20, 1), 1, 330)).toBe(3);
  expect(rowUnderButton(rows(20, 2), 2, 330)).toBe(7);
});

test('no row is named when the button falls between first lines, or past the last row', () => {
  expect(rowUnderButton(rows(20, 1), 1, 376)).toBeNull();
  expect(rowUnderButton(rows(3, 1), 1, 330)).toBeNull();
  expect(rowUnderButton(rows(7, 2), 2, 330)).toBeNull();
});
