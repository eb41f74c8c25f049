import { NOTICE_KINDS } from '@hereabouts/contract';
import { entryText, subjectOf } from './entries';

const entry = (kind, rest = {}) => ({
  kind,
  room: { id: 'r', name: 'Gate 12' },
  actor: null,
  achievement: null,
  until: null,
  ...rest,
});

test.each(Object.keys(NOTICE_KINDS))(
  'a %s entry reads as a sentence even when its room and person are gone',
  (kind) => {
    expect(entryText(entry(kind, { room: null }))).toMatch(/a room|an achievement/);
  },
);

test('a mute gives its end only while it lasts', () => {
  const muted = entry('muted', { until: new Date(2026, 2, 7, 14, 5).toISOString() });
  expect(entryText(muted, +new Date(2026, 2, 7, 14))).toBe('You are muted in Gate 12 until 14:05');
  expect(entryText(muted, +new Date(2026, 2, 7, 15))).toBe('You were muted in Gate 12');
});

test.each([
  ['messages', 'Chat'],
  ['muted', 'Chat'],
  ['room_opened', 'RoomPreview'],
  ['removed', 'RoomPreview'],
  ['achievement', 'Achievements'],
  ['banned', undefined],
])('a %s entry opens %s', (kind, screen) => {
  expect(subjectOf(entry(kind))?.screen).toBe(screen);
});
