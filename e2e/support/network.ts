import type { Page, WebSocketRoute } from '@playwright/test';

const METRO_SOCKET_PATHS = ['/hot', '/message'];

/**
 * The connection between one tablet and the API. Cutting it leaves the app's own files reachable,
 * as they are on a device, so a test can restart the app while offline.
 */
export class Network {
  isConnected = true;
  private sockets: WebSocketRoute[] = [];

  constructor(
    private readonly page: Page,
    private readonly apiUrl: string,
  ) {}

  async install(): Promise<void> {
    // Metro reloads the page through these sockets whenever a source file changes.
    await this.page.routeWebSocket(
      (url) => METRO_SOCKET_PATHS.includes(url.pathname),
      () => undefined,
    );
    await this.page.routeWebSocket(`${this.apiUrl.replace('http', 'ws')}/**`, async (socket) => {
      if (this.isConnected) this.sockets.push(socket, socket.connectToServer());
      else await socket.close();
    });
  }

  async disconnect(): Promise<void> {
    this.isConnected = false;
    await this.page.route(`${this.apiUrl}/**`, (route) => route.abort('internetdisconnected'));
    await Promise.all(this.sockets.splice(0).map((socket) => socket.close()));
  }

  async connect(): Promise<void> {
    this.isConnected = true;
    await this.page.unroute(`${this.apiUrl}/**`);
  }
}
