// Nothing that this file imports knows React Native, so the server's tests run it as it is.
import type { PingReply, ServerEvent, ServerPayloads } from '@hereabouts/contract';
import { createHistory, type HistoryDependencies } from './history';
import { createOutbox, type OutboxDependencies } from './outbox';

type Unsubscribe = () => void;

export type DeliveryDependencies = HistoryDependencies &
  Omit<OutboxDependencies, 'onSent'> & {
    onServerEvent: <E extends ServerEvent>(event: E, handler: (payload: ServerPayloads[E]) => void) => Unsubscribe;
    onConnected: (handler: () => void) => Unsubscribe;
    onPingReply: (handler: (reply: PingReply) => void) => Unsubscribe;
    onStoredByOtherTab: (handler: (key: string) => void) => Unsubscribe;
  };

/** Joins one account's history and outbox to the socket, so that each message arrives once and in order. */
export function startDelivery(dependencies: DeliveryDependencies) {
  const { onServerEvent, onConnected, onPingReply, onStoredByOtherTab } = dependencies;

  const history = createHistory({
    ...dependencies,
    async fetchPage(roomId, query) {
      const page = await dependencies.fetchPage(roomId, query);
      outbox.confirm(page.messages);
      return page;
    },
  });
  const outbox = createOutbox({ ...dependencies, onSent: history.receiveOwn });

  function receive({ roomId, ...range }: ServerPayloads['message:new']) {
    history.receive(roomId, range);
    outbox.confirm(range.messages);
  }

  const subscriptions = [
    onServerEvent('message:new', receive),
    onServerEvent('system:line', receive),
    onServerEvent('message:hidden', ({ roomId, messageId }) => history.hide(roomId, messageId)),
    onServerEvent('history:changed', ({ roomId }) => history.replace(roomId)),
    onServerEvent('room:activity', ({ roomId, lastSeq }) => history.noteUnreadable(roomId, lastSeq)),
    // A closed room can be read from anywhere.
    onServerEvent('room:closed', ({ roomId }) => history.catchUpTo(roomId, 0)),
    onPingReply(({ rooms }) => rooms.forEach(({ roomId, lastSeq }) => history.catchUpTo(roomId, lastSeq))),
    onStoredByOtherTab(outbox.follow),
    onConnected(() => {
      history.rereadAll();
      outbox.reconnected();
    }),
  ];
  const opened = outbox.open();

  function stop() {
    subscriptions.forEach((unsubscribe) => unsubscribe());
    outbox.close();
  }

  return { history, outbox, opened, stop };
}

export type Delivery = ReturnType<typeof startDelivery>;
