import { SECOND } from '@hereabouts/contract';
import type { FastifyInstance } from 'fastify';

/** Longer than the SMS webhook may take, and short enough to leave time for closing the database. */
const GRACE = 6 * SECOND;

/**
 * `close` ends only the connections that are idle at that moment. It would wait on one kept alive after its answer, and
 * on one that never finishes a request, such as a browser opens ahead of need.
 */
export function releaseConnectionsOnClose(http: FastifyInstance): void {
  let cutOff: NodeJS.Timeout | undefined;
  http.addHook('preClose', (done) => {
    cutOff = setTimeout(() => http.server.closeAllConnections(), GRACE).unref();
    done();
  });
  http.addHook('onSend', (_request, reply, _payload, done) => {
    if (cutOff) reply.header('connection', 'close');
    done();
  });
}
