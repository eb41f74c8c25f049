import { suggestVenues } from './venues';

const at = (...venues) => venues.map((venue) => ({ venue }));

test('the most used venue comes first, spelt as the nearest room spells it', () => {
  expect(suggestVenues(at('Pier 9', null, 'Café Rouge', 'cafe rouge'), '')).toEqual(['Café Rouge', 'Pier 9']);
});

test('typing narrows the suggestions whatever its case, accents or spaces', () => {
  expect(suggestVenues(at('Pier 9', 'Café Rouge'), '  CAFE  r')).toEqual(['Café Rouge']);
});

test('venues that differ by a mark that is part of the spelling are kept apart', () => {
  expect(suggestVenues(at('パス', 'バス', 'काल', 'कुल'), '')).toHaveLength(4);
});

test('a venue that is already typed is not suggested, and at most four are', () => {
  expect(suggestVenues(at('Pier 9'), 'Pier 9')).toEqual([]);
  expect(suggestVenues(at(...'abcdef'), '')).toEqual([...'abcd']);
});
