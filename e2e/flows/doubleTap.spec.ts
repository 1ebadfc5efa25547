import {expect} from '@playwright/test';

import {type AppPage, test} from '../fixtures';
import {sampleData} from '../scenarios';

/** Taps twice near the left edge of the button `name`. */
async function doubleTapButton(app: AppPage, name: string) {
  await app.getButton(name).dblclick({position: {x: 30, y: 25}, delay: 40});
}

test('a double tap on Pause All does not press Play All under the sheet', async ({
  app,
}) => {
  await app.launch(sampleData);
  await app.pressButton('Send off');

  await doubleTapButton(app, 'Pause All');

  await expect(app.getText('PAUSED')).toHaveCount(3);
});

test('a double tap on Cancel does not press Reset on the screen behind', async ({
  app,
}) => {
  await app.launch(sampleData);
  await app.pressButton(/^Sprint,/);
  await app.pressButton('Edit Practice');

  await doubleTapButton(app, 'Cancel');

  await expect(app.getButton('Pause')).toBeVisible();
});
