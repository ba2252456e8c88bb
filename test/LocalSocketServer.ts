import {once} from 'node:events';
import {createServer} from 'node:http';
import type {AddressInfo} from 'node:net';

import {Server} from 'socket.io';

/** A real Socket.IO server on loopback that accepts only `validToken`. */
export class LocalSocketServer {
  validToken = 'token-1';
  private readonly httpServer = createServer();
  readonly io = new Server(this.httpServer).use((socket, next) =>
    next(socket.handshake.auth.token === this.validToken ? undefined : new Error('invalid_token')),
  );

  async start() {
    await once(this.httpServer.listen(0, '127.0.0.1'), 'listening');
    return `http://127.0.0.1:${(this.httpServer.address() as AddressInfo).port}`;
  }

  stop() {
    return this.io.close();
  }
}
