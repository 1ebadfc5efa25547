import {
  expect,
  type Locator,
  type Page,
  test as baseTest,
} from '@playwright/test';

import {
  createStoredEntries,
  type StoredData,
} from '../test/fakes/storedEntries';

/** 6:12:27 in the browser's time zone. */
export const START_MS = Date.UTC(2027, 0, 11, 6, 12, 27);

/** Drives the app through its visible controls. */
export class AppPage {
  constructor(readonly page: Page) {}

  /** Opens the app on a device that has stored `data`, with the time fixed at `START_MS`. */
  async launch(data: StoredData = {}): Promise<void> {
    await this.setElapsedSec(0);
    await this.page.goto('/app.html');
    await this.page.evaluate(entries => {
      localStorage.clear();
      entries.forEach(([key, value]) => localStorage.setItem(key, value));
    }, createStoredEntries(data));
    await this.page.reload();
    await expect(this.getButton('Settings')).toBeVisible();
  }

  setElapsedSec(seconds: number): Promise<void> {
    return this.page.clock.setFixedTime(START_MS + seconds * 1000);
  }

  async setSafeAreaInsets(insets: object): Promise<void> {
    const session = await this.page.context().newCDPSession(this.page);
    await session.send('Emulation.setSafeAreaInsetsOverride', {insets});
  }

  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', {name, exact: true});
  }

  getText(text: string | RegExp): Locator {
    return this.page.getByText(text, {exact: true}).filter({visible: true});
  }

  pressButton(name: string | RegExp): Promise<void> {
    return this.getButton(name).click();
  }

  selectOption(name: string): Promise<void> {
    return this.page.getByRole('radio', {name, exact: true}).click();
  }

  /** Replaces the text of the field `name`, one key at a time. */
  async typeInField(name: string, text: string): Promise<void> {
    const field = this.page.getByRole('textbox', {name, exact: true});
    await field.click({delay: 50});
    await field.press('ControlOrMeta+a', {delay: 50});
    await field.pressSequentially(text);
  }

  fillField(name: string, text: string): Promise<void> {
    return this.page.getByRole('textbox', {name, exact: true}).fill(text);
  }
}

/** Provides `app`, and fails a test in which the page logs or throws an error. */
export const test = baseTest.extend<{app: AppPage}>({
  app: async ({page}, provideFixture) => {
    const errors: string[] = [];
    page.on('pageerror', error => errors.push(error.message));
    page.on(
      'console',
      message => message.type() === 'error' && errors.push(message.text()),
    );
    await provideFixture(new AppPage(page));
    expect(errors).toEqual([]);
  },
});
