import type { Socket } from 'socket.io';

type Connection = Socket['conn'] & { backlog: number };

/** Characters that may wait behind a write that the network has not taken yet. */
const MOST_BACKLOG = 2 * 1024 * 1024;

// Shared by all connections, where closures would cost memory for each.
function addToBacklog(this: Connection, packet: { data?: string }): void {
  const wasBehind = this.backlog > MOST_BACKLOG;
  this.backlog += packet.data?.length ?? 0;
  if (wasBehind) this.close(true);
}

function clearBacklog(this: Connection): void {
  this.backlog = 0;
}

/** Disconnects a reader who cannot keep up, before memory grows. They catch up from history. */
export function dropIfSlow(socket: Socket): void {
  const connection = Object.assign(socket.conn, { backlog: 0 });
  connection.on('packetCreate', addToBacklog).on('flush', clearBacklog);
}
