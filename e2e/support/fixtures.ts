import {
  test as baseTest,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
} from '@playwright/test';

import type { TestAccount } from './accounts';
import { API_URL, APP_URL } from './addresses';
import { Device } from './Device';

/** Opens the app on a new device, signed in to `account` when one is given. */
type OpenDevice = (
  account?: TestAccount,
  options?: BrowserContextOptions & { fontScale?: number },
) => Promise<Device>;

export const SMALL_PHONE = { viewport: { width: 320, height: 568 } };
export const LARGE_TEXT_PHONE = { ...SMALL_PHONE, fontScale: 2 };

export const test = baseTest.extend<{ openDevice: OpenDevice }>({
  // Every test also fails on an uncaught error or a request to a host other than the server.
  async openDevice({ browser, launchOptions }, provideFixture, { project }) {
    const contexts: BrowserContext[] = [];
    const violations: string[] = [];

    await provideFixture(async (account, { fontScale = 1, ...options } = {}) => {
      const contextOptions = {
        viewport: { width: 390, height: 844 },
        deviceScaleFactor: project.name === 'screenshots' ? 2 : 1,
        locale: 'en-GB',
        timezoneId: 'UTC',
        ...options,
      };
      // An incognito context sends each SQLite read and write to the browser process. A temporary
      // profile uses real files, as a phone does, but needs a browser of its own.
      const context =
        project.name === 'bench'
          ? await browser
              .browserType()
              .launchPersistentContext('', { ...launchOptions, ...contextOptions })
          : await browser.newContext(contextOptions);
      contexts.push(context);
      await context.route(
        ({ origin }) => origin !== API_URL && origin !== APP_URL,
        (route) => {
          violations.push(`third-party request to ${route.request().url()}`);
          return route.abort();
        },
      );
      // The app's files are installed on a phone, so they stay available offline.
      await context.route(`${APP_URL}/**`, async (route) =>
        route.fulfill({ response: await route.fetch() }),
      );
      // Chromium treats a fulfilled document as remote, and the server is on loopback.
      await context.grantPermissions(['local-network-access'], { origin: APP_URL });
      const page = await context.newPage();
      page.on('pageerror', (error) => violations.push(`uncaught ${error.stack ?? error.message}`));
      await page.goto(`${APP_URL}/?fontScale=${fontScale}`);
      const device = new Device(page);
      if (account) await device.signIn(account);
      return device;
    });

    for (const context of contexts) {
      await context.unrouteAll({ behavior: 'ignoreErrors' });
      await context.close();
    }
    expect(violations).toEqual([]);
  },
});

export { expect };
