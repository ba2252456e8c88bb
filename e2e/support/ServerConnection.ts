import type {Page, WebSocketRoute} from '@playwright/test';

import {SERVER_URL} from './environment';

function isServerUrl(url: URL) {
  return url.host === new URL(SERVER_URL).host;
}

/** Blocks a page's HTTP and WebSocket traffic to the server. The preview can still reload. */
export class ServerConnection {
  private isBlocked = false;
  private readonly sockets: WebSocketRoute[] = [];

  /** Call before the page's first navigation. */
  async interceptPage(page: Page) {
    await page.route(isServerUrl, route => (this.isBlocked ? route.abort() : route.fallback()));
    await page.routeWebSocket(isServerUrl, async socket => {
      if (this.isBlocked) {
        await socket.close();
      } else {
        this.sockets.push(socket);
        socket.connectToServer();
      }
    });
  }

  async blockTraffic() {
    this.isBlocked = true;
    await Promise.all(this.sockets.splice(0).map(socket => socket.close()));
  }

  allowTraffic() {
    this.isBlocked = false;
  }
}
