import { METRES_PER_DEGREE } from '@hereabouts/contract';
import { outdatesList } from './movement';

const north = (metres, accuracy = 0) => ({ lat: metres / METRES_PER_DEGREE, lng: 0, accuracy });
const room = { center: north(0), radiusM: 200 };

test('the wander of a still phone leaves the list alone', () => {
  expect(outdatesList(north(100), north(106), [room])).toBe(false);
});

test('a real step outdates the list, as it may have entered a room', () => {
  expect(outdatesList(north(100), north(111), [])).toBe(true);
});

test('the smallest step out of a listed room outdates the list', () => {
  expect(outdatesList(north(199), north(201), [room])).toBe(true);
});

test('a change of accuracy alone can cross a boundary, in or out', () => {
  expect(outdatesList(north(230, 40), north(230, 5), [room])).toBe(true);
  expect(outdatesList(north(230, 5), north(230, 40), [])).toBe(true);
  expect(outdatesList(north(230, 60), north(230, 900), [room])).toBe(false);
});
