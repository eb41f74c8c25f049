import { byId } from '@hereabouts/contract';
import type { FastifyInstance } from 'fastify';
import type { Context } from '../../platform/context';
import { overloaded, parseInput } from '../../platform/errors';
import { closeRequest, closeRoom, decideReport, restore, suspend, type Action, type Verdict } from './actions';
import { CONSOLE } from './visit';

const VERDICT_OUTCOMES: [Verdict, Action][] = [
  ['dismiss', 'dismiss_report'],
  ['action', 'action_report'],
  ['suspend', 'suspend'],
  ['close_room', 'close_room'],
];

export function serveActions(http: FastifyInstance, context: Context): void {
  /** Does `act`, then shows the page at `thenShow` with a line on what was `done`. */
  function action(
    path: string,
    thenShow: string,
    done: Action,
    act: (context: Context, operator: string, id: string) => Promise<void>,
  ) {
    http.post(path, async (request, reply) => {
      // As for the API: with no link to the other nodes, their sockets would not hear of it.
      if (!context.realtime.linked()) throw overloaded();
      const { id } = parseInput(byId, request.params, 'address');
      await act(context, request.getDecorator<string>('operator'), id);
      return reply.redirect(`${CONSOLE}${thenShow.replace(':id', id)}?done=${done}`, 303);
    });
  }

  for (const [verdict, done] of VERDICT_OUTCOMES) {
    action(`/reports/:id/${verdict}`, '', done, (...call) => decideReport(...call, verdict));
  }
  action('/users/:id/suspend', '/users/:id', 'suspend', suspend);
  action('/users/:id/restore', '/users/:id', 'restore', restore);
  action('/rooms/:id/close', '/rooms', 'close_room', closeRoom);
  action('/support/:id/done', '/support', 'close_request', closeRequest);
}
