import { CommonActions, TabActions, TabRouter } from '@react-navigation/native';
import { openPreview, withPreviewHistory } from './preview-history';

const { goBack, setParams } = CommonActions;
const options = { routeNames: ['Nearby', 'Leaderboard'], routeParamList: {}, routeGetIdList: {} };
const tabs = TabRouter({ backBehavior: 'history' });
const { getStateForAction } = withPreviewHistory(tabs);

function after(...actions) {
  const state = actions.reduce((now, action) => getStateForAction(now, action, options), tabs.getInitialState(options));
  return state && { tab: state.routes[state.index].name, steps: state.history.length, ...state.routes[0].params };
}

test('previews add one step however many are opened, and a plain selection adds none', () => {
  expect(after(openPreview('a'), openPreview('b'))).toEqual({ tab: 'Nearby', steps: 2, room: 'b' });
  expect(after(setParams({ room: 'a' }))).toEqual({ tab: 'Nearby', steps: 1, room: 'a' });
});

test('Back closes the preview and keeps the filter, and only the next Back leaves', () => {
  const opened = [openPreview('a'), setParams({ name: 'gate' })];
  expect(after(...opened, goBack())).toEqual({ tab: 'Nearby', steps: 1, name: 'gate' });
  expect(after(...opened, goBack(), goBack())).toBeNull();
});

test('a preview that is closed in another way takes its step with it', () => {
  expect(after(openPreview('a'), setParams({ room: undefined }))).toEqual({ tab: 'Nearby', steps: 1 });
});

test('a preview stays open through a visit to another tab, and Back still closes it', () => {
  const away = [openPreview('a'), TabActions.jumpTo('Leaderboard')];
  expect(after(...away, goBack())).toEqual({ tab: 'Nearby', steps: 2, room: 'a' });
  expect(after(...away, TabActions.jumpTo('Nearby', { room: 'a' }), goBack())).toEqual({ tab: 'Nearby', steps: 2 });
});
