import { joinCaseOf } from './join-case';

const ROOM = { state: 'open', myRole: null, hasPassword: false, guestsAllowed: false, guestsSkipPassword: false };
const caseOf = (room, facts = {}) =>
  joinCaseOf({ room: { ...ROOM, ...room }, inside: true, online: true, locked: false, refusal: null, ...facts });

test('there is no way in as a guest unless guests are allowed', () => {
  expect(caseOf({ hasPassword: true, guestsSkipPassword: true })).toEqual({
    kind: 'join',
    member: { asGuest: false, needsPassword: true },
    guest: null,
  });
});

test('guests need the password too, unless they may skip it', () => {
  const terms = { hasPassword: true, guestsAllowed: true };
  expect(caseOf(terms).guest).toEqual({ asGuest: true, needsPassword: true });
  expect(caseOf({ ...terms, guestsSkipPassword: true })).toMatchObject({
    member: { needsPassword: true },
    guest: { needsPassword: false },
  });
});

test.each([
  ['banned', { refusal: 'banned', inside: false, locked: true }],
  ['closed', { refusal: 'closed', inside: false }],
  ['outside', { refusal: 'not_found', inside: false }],
  ['outside', { refusal: 'outside' }],
  ['gone', { refusal: 'not_found', locked: true }],
  ['locked', { locked: true, online: false }],
  ['offline', { online: false, inside: null }],
  ['noPosition', { inside: null }],
  ['noPosition', { inside: null, refusal: 'not_found' }],
])('the reason given is the most lasting one: %s for %j', (obstacle, facts) => {
  expect(caseOf({ guestsAllowed: true }, facts)).toEqual({ kind: 'barred', obstacle });
});

test.each(['member', 'creator'])('a %s can open the room from outside, offline and once it has closed', (myRole) => {
  expect(caseOf({ myRole, state: 'closed' }, { inside: false, online: false })).toEqual({ kind: 'open' });
});

test('a guest can become a member only while inside an open room', () => {
  expect(caseOf({ myRole: 'guest' })).toMatchObject({ kind: 'guest', obstacle: null });
  expect(caseOf({ myRole: 'guest' }, { inside: false })).toMatchObject({ kind: 'guest', obstacle: 'outside' });
  expect(caseOf({ myRole: 'guest', state: 'closed' })).toEqual({ kind: 'open' });
});

test('a member whose room is now hidden from them is not offered it', () => {
  expect(caseOf({ myRole: 'member' }, { refusal: 'not_found' })).toEqual({ kind: 'barred', obstacle: 'gone' });
});
