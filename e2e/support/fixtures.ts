import { test as base, type BrowserContext } from '@playwright/test';

import { startApiProcess } from './api-process';
import type { Scenario } from './scenario';
import { Tablet } from './tablet';
import { TestServer } from './test-server';

const SERVER_TIMEOUT_MS = 180_000;

type TestFixtures = {
  /** The data that the test starts with. Choose it with `test.use({ scenario: 'demo' })`. */
  scenario: Scenario;
  server: TestServer;
  /** The tablet that shows the `page` fixture. */
  tablet: Tablet;
  /** Creates another tablet with its own storage, optionally connected to another API worker. */
  createTablet: (apiUrl?: string) => Promise<Tablet>;
};

export const test = base.extend<TestFixtures, { workerServer: TestServer }>({
  scenario: ['basic', { option: true }],

  workerServer: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from the pattern.
    async ({}, provide) => {
      const apiProcess = await startApiProcess();
      await provide(new TestServer(apiProcess));
      await apiProcess.stop();
    },
    { scope: 'worker', timeout: SERVER_TIMEOUT_MS },
  ],

  server: [
    async ({ workerServer, scenario }, provide, testInfo) => {
      await workerServer.reset(scenario);
      await provide(workerServer);
      const log = workerServer.takeLog();
      if (log && testInfo.status !== testInfo.expectedStatus) console.error(log);
      await workerServer.stopExtraWorkers();
    },
    { timeout: SERVER_TIMEOUT_MS },
  ],

  tablet: async ({ page, server }, provide, testInfo) => {
    const tablet = await Tablet.create(page, server.url, await server.getTime());
    await provide(tablet);
    if (testInfo.status !== testInfo.expectedStatus) console.error(tablet.warnings.join('\n'));
  },

  createTablet: async ({ browser, server }, provide) => {
    const contexts: BrowserContext[] = [];
    await provide(async (apiUrl = server.url) => {
      const context = await browser.newContext();
      contexts.push(context);
      return Tablet.create(await context.newPage(), apiUrl, await server.getTime());
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});

export { expect } from '@playwright/test';
