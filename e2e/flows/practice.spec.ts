import {expect} from '@playwright/test';

import {buildBlock, buildLane} from '../../test/builders';
import {type AppPage, test} from '../fixtures';

const DRAG_SETTLE_MS = 500;

async function addSet(
  app: AppPage,
  blockName: string,
  fields: Record<string, string>,
) {
  await app.page
    .getByRole('group', {name: blockName})
    .getByRole('button', {name: 'Add Set'})
    .click();
  await saveSet(app, fields);
}

async function saveSet(app: AppPage, fields: Record<string, string>) {
  for (const [name, text] of Object.entries(fields)) {
    await app.typeInField(name, text);
  }
  await app.pressButton('Save');
}

/** Drags the handle of `itemName` to just above the handle of `targetName`. */
async function dragAbove(
  {page}: AppPage,
  itemName: string,
  targetName: string,
) {
  await page.getByLabel(`Reorder ${itemName}`).hover();
  const target = (await page
    .getByLabel(`Reorder ${targetName}`)
    .boundingBox())!;
  await page.mouse.down();
  await page.waitForTimeout(DRAG_SETTLE_MS);
  await page.mouse.move(target.x + target.width / 2, target.y + 10, {
    steps: 20,
  });
  await page.waitForTimeout(DRAG_SETTLE_MS);
  await page.mouse.up();
  await page.waitForTimeout(DRAG_SETTLE_MS);
}

test('a typed and reordered practice runs through a reload to SET COMPLETE', async ({
  app,
  page,
}) => {
  await app.launch();
  await app.pressButton('Add Lane');
  await app.typeInField('Lane name', 'Sprint');
  await app.typeInField('Block 1 rounds', '4');
  await app.pressButton('4 reps on 1:30');
  await saveSet(app, {Reps: '2', Distance: '25', Interval: '30'});
  await addSet(app, 'Block 1', {Reps: '2', Distance: '100', Interval: '130'});
  await dragAbove(app, '2 × 100', '2 × 25');

  await app.pressButton('Add Block');
  await dragAbove(app, 'Block 2', 'Block 1');
  await expect(page.getByRole('textbox', {name: 'Block 2 rounds'})).toHaveValue(
    '4',
  );
  await app.pressButton('Options for Block 1');
  await app.pressButton('Delete Block');
  await app.pressButton('Save');

  await app.pressButton('Play');
  await app.setElapsedSec(287);
  await expect(app.getText('0:47')).toBeVisible();
  await page.reload();
  await expect(app.getButton(/^Sprint,/)).toContainText(
    /0:47.*Block 1 · Rd 2\/4 · Rep 1\/2 on 1:30/,
  );

  await app.setElapsedSec(960);
  await expect(app.getText('SET COMPLETE')).toBeVisible();
});

test('rotation keeps the draft', async ({app, page}) => {
  await app.launch();
  await app.pressButton('Add Lane');
  await app.typeInField('Lane name', 'Masters');
  await app.typeInField('Block 1 rounds', '120');

  await page.setViewportSize({width: 844, height: 390});
  await app.pressButton('Save');

  await expect(page.getByRole('textbox', {name: 'Lane name'})).toHaveValue(
    'Masters',
  );
  await expect(page.getByRole('textbox', {name: 'Block 1 rounds'})).toHaveValue(
    '120',
  );
});

test('scrolling reaches the end of a 50-block practice', async ({
  app,
  page,
}) => {
  await app.launch({
    lanes: [
      buildLane({
        name: 'Sprint',
        blocks: Array.from({length: 50}, () => buildBlock()),
      }),
    ],
  });
  await app.pressButton(/^Sprint,/);
  await app.pressButton('Edit Practice');
  await app.getText('Block 1').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(app.getButton('Add Block')).toBeInViewport({timeout: 200});
    await expect(app.getText('Block 50')).toBeInViewport({timeout: 200});
  }).toPass();
});
