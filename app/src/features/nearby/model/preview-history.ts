import { CommonActions, type NavigationAction, type Router, type TabNavigationState } from '@react-navigation/native';
import type { TabParams } from '@/shared/routes';

type Tabs = TabNavigationState<TabParams>;

const OPEN_PREVIEW = 'OPEN_PREVIEW';

/** Selects a room as a step that Back undoes. */
export const openPreview = (room: string) => ({ type: OPEN_PREVIEW, payload: { room } });

const nearbyIn = ({ routes }: Tabs) => routes.find(({ name }) => name === 'Nearby');
const hasSelection = (state: Tabs) => Boolean((nearbyIn(state)?.params as TabParams['Nearby'])?.room);

function withEntries(state: Tabs, count: 1 | 2): Tabs {
  const last = state.history.findLast(({ key }) => key === nearbyIn(state)?.key);
  const history = state.history.flatMap((entry) =>
    entry.key !== last?.key ? [entry] : entry === last ? Array.from({ length: count }, () => ({ ...entry })) : [],
  );
  return { ...state, history };
}

/**
 * For the tabs' router. A browser gets an entry for each one in the tabs' history, and a change of parameters makes
 * none. So Nearby stands there twice while its preview is open, as an open drawer does in a drawer's history.
 */
export function withPreviewHistory<Action extends NavigationAction>(tabs: Router<Tabs, Action>) {
  const select = (params: object) => CommonActions.setParams(params) as Action;

  const getStateForAction: typeof tabs.getStateForAction = (state, action, options) => {
    const nearby = nearbyIn(state);
    const opening = action.type === OPEN_PREVIEW;
    const open = state.history.filter(({ key }) => key === nearby?.key).length > 1;
    if (!(open || opening) || action.type === 'RESET') return tabs.getStateForAction(state, action, options);

    const closing = action.type === 'GO_BACK' && state.routes[state.index] === nearby;
    const meant = opening ? select({ ...action.payload }) : closing ? select({ room: undefined }) : action;
    // Only a reset can answer with a partial state.
    const next = tabs.getStateForAction(withEntries(state, 1), meant, options) as Tabs | null;
    return next && hasSelection(next) ? withEntries(next, 2) : next;
  };
  return { getStateForAction };
}
