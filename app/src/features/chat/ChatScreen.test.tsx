import { MINUTE } from '@hereabouts/contract';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { focusManager } from '@tanstack/react-query';
import { act, configure, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { useOpenProfile } from '@/features/people/model/open-profile';
import { ApiError, call } from '@/shared/api';
import { untilText } from '@/shared/i18n';
import { usePosition } from '@/shared/position';
import { ask } from '@/shared/realtime';
import { endSession } from '@/shared/session';
import { ME, renderInApp } from '../../../test/render';
import { ChatScreen } from './ChatScreen';
import { DeliveryHost } from './DeliveryHost';
import { message, pageOf, ROOM } from './test/samples';

jest.mock('@/shared/api/client', () => ({ ...jest.requireActual('@/shared/api/client'), call: jest.fn() }));
jest.mock('expo-crypto', () => ({ randomUUID: () => 'client-1' }));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => {}),
  notificationAsync: jest.fn(async () => {}),
}));
jest.mock('@/shared/realtime/create-connection', () => {
  const events = require('@/shared/listeners').createListeners();
  const connection = {
    ask: jest.fn(),
    isConnected: () => true,
    onChange: () => () => {},
    onEvent: (event, handler) => events.add((name, payload) => name === event && handler(payload)),
  };
  return { createConnection: () => connection, serverSays: events.notify };
});
const { serverSays } = jest.requireMock('@/shared/realtime/create-connection');

configure({ asyncUtilTimeout: 30_000 });
const Stack = createNativeStackNavigator();
const composer = () => screen.getByLabelText('Message');
const asked = (event) => jest.mocked(ask).mock.calls.flatMap(([name, payload]) => (name === event ? [payload] : []));

async function openChat(changes = {}, send = ({ body, clientId }) => message(3, { body, clientId, author: ME })) {
  const room = { ...ROOM, ...changes };
  jest.clearAllMocks();
  jest.mocked(call).mockImplementation(async (route, { query }) => (route === 'room' ? room : pageOf(2, query)));
  jest.mocked(ask).mockImplementation(async (event, sent) => (event === 'message:send' ? { message: send(sent) } : {}));
  usePosition.setState({ status: 'ready' });
  renderInApp(
    <>
      <DeliveryHost />
      <Stack.Navigator>
        <Stack.Screen name="Chat" component={ChatScreen} initialParams={{ roomId: ROOM.id }} />
      </Stack.Navigator>
    </>,
  );
  await screen.findByText('message 2');
  return room;
}

afterEach(() => endSession());

test('a send is felt, goes out cleaned and once, and empties the composer', async () => {
  await openChat();
  fireEvent.changeText(composer(), '  see you there \n');
  const send = screen.getByRole('button', { name: 'Send' });
  act(() => {
    fireEvent.press(send);
    fireEvent.press(send);
  });
  await waitFor(() => expect(screen.queryByLabelText('Sending')).toBeNull());
  expect(asked('message:send')).toEqual([{ roomId: ROOM.id, body: 'see you there', clientId: 'client-1' }]);
  expect(screen.getAllByText('see you there')).toHaveLength(1);
  expect(composer().props.value).toBe('');
  expect(Haptics.impactAsync).toHaveBeenCalledTimes(1);
});

test('a refused send is felt, says why, and its text can go back to the composer', async () => {
  await openChat({}, () => {
    throw new ApiError('outside');
  });
  fireEvent.changeText(composer(), 'wait for me');
  fireEvent.press(screen.getByRole('button', { name: 'Send' }));
  await screen.findByText('You are outside this room’s boundary.');
  expect(Haptics.notificationAsync).toHaveBeenCalledWith('error');
  fireEvent.press(screen.getByRole('button', { name: 'Edit unsent message' }));
  expect(composer().props.value).toBe('wait for me');
  expect(screen.queryByText('Not sent — retry')).toBeNull();
});

test.each([
  ['\u200b', false],
  ['🎪'.repeat(1000), true],
  ['🎪'.repeat(1001), false],
])('only visible text of up to 1,000 code points can be sent (case %#)', async (text, sendable) => {
  await openChat();
  fireEvent.changeText(composer(), text);
  expect(screen.queryByRole('button', { name: 'Send', disabled: false }) !== null).toBe(sendable);
  expect(composer().props.value).toBe(text);
});

const until = new Date(Date.now() + 15 * MINUTE).toISOString();

test.each([
  ['outside', { inside: false }, 'You are outside this room’s boundary'],
  ['muted, even outside', { inside: false, mutedUntil: until }, `You are muted until ${untilText(until)}`],
  ['closed, even muted', { state: 'closed', closeReason: 'inactive', mutedUntil: until }, /^Nobody wrote for 2 hours/],
  ['the creator outside', { myRole: 'creator', inside: false, closesAt: until }, /^Your room closes in \d+:\d\d/],
])('%s: a banner says so and the composer is disabled', async (_case, standing, banner) => {
  await openChat(standing);
  expect(screen.getByText(banner)).toBeOnTheScreen();
  expect(composer()).toBeDisabled();
});

test('a mute that has run out disables nothing', async () => {
  await openChat({ mutedUntil: new Date(Date.now() - 1).toISOString() });
  expect(composer()).toBeEnabled();
});

test.each([
  ['removed', 'The creator removed you from this room'],
  ['banned', 'You are banned from this room'],
])('being %s is said at once, and what was typed stays', async (reason, banner) => {
  const room = await openChat();
  fireEvent.changeText(composer(), 'half a thought');
  room.myRole = null;
  act(() => serverSays('member:removed', { roomId: ROOM.id, reason }));
  await screen.findByText(banner);
  expect(composer()).toBeDisabled();
  expect(composer().props.value).toBe('half a thought');
});

test('the room counts as viewed only in the foreground', async () => {
  await openChat();
  act(() => focusManager.setFocused(false));
  await act(async () => focusManager.setFocused(true));
  expect(asked('room:view')).toEqual([{ roomId: ROOM.id }, { roomId: null }, { roomId: ROOM.id }]);
});

test('a message in the middle of a run opens its author with that message attached', async () => {
  await openChat();
  fireEvent.press(screen.getByText('message 2'));
  expect(useOpenProfile.getState().target).toMatchObject({ userId: 'id-ana', roomId: ROOM.id, messageId: 'm2' });
});
