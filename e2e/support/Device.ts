import { expect, type Locator, type Page } from '@playwright/test';
import type { LocalDate } from '@tidelle/core';

import { createToken, readEmailCode, type TestAccount } from './accounts';

type Role = Parameters<Page['getByRole']>[0];
type DevBridge = Record<string, Record<string, (...args: unknown[]) => unknown> | undefined>;

const ANIMATION_SETTLE_MS = 600;

/** Runs in the page. Opening a locked file rejects; aborting leaves its content unchanged. */
async function assertStorageUnlocked(): Promise<void> {
  const root = await navigator.storage.getDirectory();
  const directory = await root.getDirectoryHandle('expo-sqlite', { create: true });
  for await (const entry of directory.values()) {
    if (entry.kind === 'file') await (await entry.createWritable()).abort();
  }
}

/** One simulated phone: a browser context with its own storage. */
export class Device {
  constructor(readonly page: Page) {}

  /** Matches visible text on the top screen. */
  getText(text: string | RegExp): Locator {
    return this.page
      .getByText(text, { exact: true })
      .and(this.page.locator(':visible:not([aria-hidden=true] *)'));
  }

  getControl(name: string | RegExp, role: Role = 'button'): Locator {
    return this.page.getByRole(role, { name, exact: true });
  }

  /** Taps the last match, which belongs to the topmost sheet or dialog. */
  async tapControl(name: string | RegExp, role: Role = 'button'): Promise<void> {
    await this.getControl(name, role).last().click();
  }

  async fillField(label: string, text: string): Promise<void> {
    await this.getControl(label, 'textbox').fill(text);
  }

  async expectText(text: string | RegExp): Promise<void> {
    await expect(this.getText(text).first()).toBeVisible();
  }

  /** Taps `date` in the topmost month grid, changing the month as needed. */
  async selectDate(date: LocalDate): Promise<void> {
    const lastDay = this.page.getByRole('button').and(this.page.getByTestId(/^day-/)).last();
    for (;;) {
      const month = String(await lastDay.getAttribute('data-testid')).slice('day-'.length, -3);
      if (date.startsWith(month)) break;
      await this.tapControl(date < month ? 'Previous month' : 'Next month');
      await expect(lastDay).not.toHaveAttribute('data-testid', new RegExp(month));
    }
    await this.page.getByTestId(`day-${date}`).last().click();
  }

  /** Calls a method of a `Runtime` member, such as `billing`, `notifier` or `sync`. */
  async callService<Result = void>(
    serviceName: string,
    methodName: string,
    ...args: unknown[]
  ): Promise<Result> {
    await this.page.waitForFunction(() => 'tidelleDev' in globalThis);
    return this.page.evaluate(
      (call) => {
        const service = (globalThis as unknown as { tidelleDev: DevBridge }).tidelleDev[
          call.serviceName
        ];
        const method = service?.[call.methodName];
        if (!method)
          throw new Error(`tidelleDev.${call.serviceName}.${call.methodName} is undefined`);
        return method.apply(service, call.args) as Result;
      },
      { serviceName, methodName, args },
    );
  }

  openScreen(name: string, params?: object): Promise<void> {
    return this.callService('navigation', 'navigate', name, params);
  }

  /** Shifts the device's date until the next restart. The server's date does not change. */
  advanceDays(dayCount: number): Promise<void> {
    return this.callService('controls', 'advanceDays', dayCount);
  }

  runSync(): Promise<void> {
    return this.callService('sync', 'runSync');
  }

  setOffline(isOffline: boolean): Promise<void> {
    return this.page.context().setOffline(isOffline);
  }

  async restart(): Promise<void> {
    const appUrl = this.page.url();
    // A busy SQLite worker outlives its page and keeps the files locked, unlike a killed process.
    await this.page.goto(new URL('/metadata.json', appUrl).href);
    await expect(() => this.page.evaluate(assertStorageUnlocked)).toPass({ timeout: 20_000 });
    await this.page.goto(appUrl);
  }

  /** Starts a new session for an onboarded account and waits for the tabs. */
  async signIn({ email }: TestAccount): Promise<void> {
    await this.callService('controls', 'signIn', await createToken({ email }));
    // The first pull scales with the account, so only the test's own timeout applies.
    await this.getControl('Today', 'tab').waitFor({ timeout: 0 });
  }

  async signInWithEmail(email: string): Promise<void> {
    await this.fillField('Email', email);
    await this.tapControl('Email me a code');
    await this.enterEmailCode(email);
  }

  async enterEmailCode(email: string): Promise<void> {
    await this.expectText('Check your email');
    await this.fillField('Code', await readEmailCode(email));
  }

  /** Writes `screenshots/<name>-light.png` and `screenshots/<name>-dark.png`. */
  async captureScreen(name: string): Promise<void> {
    for (const colorScheme of ['dark', 'light'] as const) {
      await this.page.emulateMedia({ colorScheme });
      await this.page.waitForTimeout(ANIMATION_SETTLE_MS);
      // A tap on a screen that is still sliding in scrolls the document, which a phone does not have.
      await this.page.evaluate(() => document.body.scrollIntoView());
      await this.page.screenshot({
        path: `screenshots/${name}-${colorScheme}.png`,
        style: '[data-testid=dev-menu-handle] { display: none }',
      });
    }
  }
}
