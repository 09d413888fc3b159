/** Turns a screen's description into one screenshot test per state. */
import type { Locator, Page } from '@playwright/test';

import { captureVariants } from './capture';
import { expect, test } from './fixtures';
import { DEFAULT_LOUNGE, type Role, type Scenario } from './scenario';
import type { Tablet } from './tablet';
import type { TestServer } from './test-server';

const LOADING_DELAY_MS = 120_000;

type StateContext = { page: Page; tablet: Tablet; server: TestServer };

type ScreenState = {
  /** Default: `demo`. */
  scenario?: Scenario;
  /** Default: `admin`. With `null` nobody signs in. */
  role?: Role | null;
  /** Default: the default lounge, or none in the `empty` scenario. */
  lounge?: string | null;
  url?: string | ((server: TestServer) => Promise<string>);
  /** Runs before the app starts. */
  arrange?: (context: StateContext) => Promise<unknown>;
  /** Runs after sign-in, before the app moves to `url`. */
  beforeOpen?: (context: StateContext) => Promise<unknown>;
  /** Runs on the opened screen, for example to open a dialog. */
  act?: (context: StateContext) => Promise<unknown>;
  /** An element that is visible once the state has been reached. */
  getContent?: (page: Page) => Locator;
};

type ScreenDescription = ScreenState & {
  getContent: (page: Page) => Locator;
  /** The API path prefix that the screen loads. It adds the loading, error and offline states. */
  requestPath?: string;
  /** Further states. Each inherits `scenario`, `role`, `lounge`, `url` and `arrange`. */
  states?: Record<string, ScreenState>;
};

export function describeScreen(screenName: string, description: ScreenDescription): void {
  const { requestPath, states, ...loaded } = description;
  const { scenario, role, lounge, url, arrange } = loaded;
  const allStates = {
    loaded,
    ...(requestPath && buildRequestStates(requestPath, loaded)),
    ...states,
  };

  for (const [stateName, overrides] of Object.entries(allStates)) {
    const state = { scenario, role, lounge, url, arrange, ...overrides };
    test.describe(() => {
      test.use({ scenario: state.scenario ?? 'demo' });
      test(`${screenName} @${stateName}`, async ({ page, tablet, server }) => {
        await reachState(state, { page, tablet, server });
        await captureVariants(tablet, `${screenName}-${stateName}`);
      });
    });
  }
}

function buildRequestStates(pathPrefix: string, loaded: ScreenDescription) {
  return {
    loading: {
      beforeOpen: ({ server }) => server.setFaults({ pathPrefix, delayMs: LOADING_DELAY_MS }),
    },
    error: {
      beforeOpen: ({ server }) => server.setFaults({ pathPrefix, refusalStatus: 500 }),
      getContent: (page) => page.getByRole('button', { name: 'Retry' }),
    },
    offline: {
      beforeOpen: loaded.beforeOpen,
      act: async (context) => {
        await loaded.act?.(context);
        await waitUntilVisible(loaded.getContent(context.page));
        await context.tablet.goOffline();
      },
    },
  } satisfies Record<string, ScreenState>;
}

async function reachState(state: ScreenState, context: StateContext): Promise<void> {
  const { page, tablet, server } = context;
  const { role = 'admin', lounge = state.scenario === 'empty' ? null : DEFAULT_LOUNGE } = state;

  await state.arrange?.(context);
  const url = typeof state.url === 'function' ? await state.url(server) : state.url;
  if (role === null) {
    await state.beforeOpen?.(context);
    await tablet.openApp(url);
  } else {
    await tablet.signIn(role, lounge);
    await state.beforeOpen?.(context);
    if (url) await tablet.navigateTo(url);
  }
  await state.act?.(context);
  if (state.getContent) await waitUntilVisible(state.getContent(page));
}

// Inactive tabs stay mounted, so a locator can also match hidden elements.
async function waitUntilVisible(locator: Locator): Promise<void> {
  await expect(locator.filter({ visible: true }).first()).toBeVisible();
}
