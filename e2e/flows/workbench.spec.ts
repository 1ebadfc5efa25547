import {expect} from '@playwright/test';

import {test} from '../fixtures';

test('a phone-sized window shows only the app', async ({app, page}) => {
  await page.goto('/');

  await expect(app.getText('No lanes yet')).toBeVisible();
  await expect(app.getButton('Load sample lanes')).toHaveCount(0);
});

test.describe('in a wide window', () => {
  test.use({viewport: {width: 1440, height: 900}});

  test.beforeEach(async ({app, page}) => {
    await page.goto('/');
    await app.pressButton('Load sample lanes');
  });

  test('the scoreboard appears on the connected display', async ({
    app,
    page,
  }) => {
    await app.pressButton('Connect');

    await page
      .frameLocator('iframe')
      .getByRole('button', {name: 'Scoreboard'})
      .click();

    await expect(
      page.getByLabel('External display').getByRole('timer'),
    ).toHaveCount(4);
  });

  test('a crown edit on the watch stand-in reaches the phone', async ({
    app,
    page,
  }) => {
    await app.pressButton(/^Distance/);
    await app.pressButton('Edit Interval');

    await app.getText('5:00').hover();
    await page.mouse.wheel(0, 100);
    await expect(app.getText('4:55')).toBeVisible();
    await app.pressButton('Done');

    await expect(
      page.frameLocator('iframe').getByRole('button', {name: /^Distance,/}),
    ).toContainText('on 4:55');
  });
});
