// What only a phone has: the keyboard, haptics, spoken errors and system settings. The browser tests have the rest.
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { AccessibilityInfo, KeyboardAvoidingView, Linking } from 'react-native';
import { prefetchHistory } from '@/features/chat/api';
import { ApiError, call, queryClient, queryKeys } from '@/shared/api';
import { pingNow, usePosition } from '@/shared/position';
import { haptics } from '@/shared/ui';
import { renderInApp } from '../../../test/render';
import { RoomPreviewScreen } from './RoomPreviewScreen';

const mockStack = { popTo: jest.fn() };
jest.mock('@/shared/routes', () => ({ useStack: () => mockStack }));
jest.mock('@/shared/api/client', () => ({ ...jest.requireActual('@/shared/api/client'), call: jest.fn() }));
jest.mock('@/shared/position/pings', () => ({ ...jest.requireActual('@/shared/position/pings'), pingNow: jest.fn() }));
jest.mock('@/features/chat/api', () => ({ prefetchHistory: jest.fn() }));

const CENTER = { lat: 51.5, lng: 0 };
const ROOM = {
  id: 'room',
  name: 'Main stage',
  description: '',
  creator: { id: 'ana', username: 'ana', avatarUrl: null },
  center: CENTER,
  radiusM: 200,
  distanceM: 0,
  memberCount: 3,
  hasPassword: true,
  state: 'open',
  myRole: null,
};

const join = jest.fn();
const never = () => new Promise(() => {});

beforeEach(() => {
  jest.clearAllMocks();
  pingNow.mockResolvedValue({ rooms: [] });
  prefetchHistory.mockResolvedValue(undefined);
  join.mockResolvedValue({ ...ROOM, myRole: 'member' });
  // The room is never answered for, so all that shows comes from the Nearby list.
  call.mockImplementation((route, input) => (route === 'join' ? join(input.body) : never()));
  usePosition.setState({ access: 'precise', status: 'ready', fix: { ...CENTER, accuracy: 5, takenAt: Date.now() } });
  queryClient.setQueryData(queryKeys.nearby, { rooms: [ROOM] });
  renderInApp(<RoomPreviewScreen route={{ params: { roomId: ROOM.id } }} />);
});

function typePassword(password) {
  fireEvent.press(screen.getByText('Join with password'));
  const field = screen.getByLabelText('Room password');
  fireEvent.changeText(field, password);
  return field;
}

test('the password field and its button are lifted with the keyboard, which never capitalises or corrects', () => {
  const field = typePassword('');
  const lifted = screen.UNSAFE_getByType(KeyboardAvoidingView);
  expect(lifted.props.behavior).toBe('padding');
  expect(within(lifted).getByTestId('join-bar')).toBeTruthy();
  expect(screen.getByTestId('join-bar')).toContainElement(field);
  expect(screen.getByTestId('join-bar')).toContainElement(screen.getByText('Join'));
  expect(field.props).toMatchObject({ autoCapitalize: 'none', autoCorrect: false, secureTextEntry: true });
});

test('a join pings first, gives a haptic, and opens Chat only once its history has come', async () => {
  const success = jest.spyOn(haptics, 'success');
  let historyArrives;
  prefetchHistory.mockReturnValue(new Promise((resolve) => (historyArrives = resolve)));
  fireEvent(typePassword('opensesame'), 'submitEditing');

  await waitFor(() => expect(prefetchHistory).toHaveBeenCalledWith(ROOM.id));
  expect(pingNow.mock.invocationCallOrder[0]).toBeLessThan(join.mock.invocationCallOrder[0]);
  expect(mockStack.popTo).not.toHaveBeenCalled();
  await act(async () => historyArrives());
  await waitFor(() => expect(mockStack.popTo).toHaveBeenCalledWith('Chat', { roomId: ROOM.id }));
  expect(success).toHaveBeenCalledTimes(1);
});

test('history that never comes does not keep a member out of Chat', async () => {
  prefetchHistory.mockImplementation(never);
  fireEvent(typePassword('opensesame'), 'submitEditing');
  await waitFor(() => expect(mockStack.popTo).toHaveBeenCalled(), { timeout: 30_000 });
});

test('two quick presses cost one try, and a wrong password is felt and spoken', async () => {
  const [error, say] = [jest.spyOn(haptics, 'error'), jest.spyOn(AccessibilityInfo, 'announceForAccessibility')];
  join.mockRejectedValue(new ApiError('wrong_password', { triesLeft: 4 }));
  const field = typePassword('guess');
  fireEvent(field, 'submitEditing');
  fireEvent(field, 'submitEditing');

  await waitFor(() => expect(say).toHaveBeenCalledWith('Wrong password. 4 tries left.'));
  expect(join).toHaveBeenCalledTimes(1);
  expect(error).toHaveBeenCalledTimes(1);
});

test('with location denied, the bar says so and opens the system settings', () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue(undefined);
  act(() => usePosition.setState({ access: 'denied', status: 'denied', fix: null }));
  expect(screen.getByRole('button', { name: 'Your location is needed' })).toBeDisabled();
  fireEvent.press(screen.getByText('Settings'));
  expect(openSettings).toHaveBeenCalled();
});
