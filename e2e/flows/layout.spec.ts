import {expect, type Page} from '@playwright/test';

import {buildRunningLane} from '../../test/builders';
import {START_MS, test} from '../fixtures';
import {longTextLanes, sampleData} from '../scenarios';

/** For each scoreboard tile: the height of its digits' ink, and whether the ink is inside the tile. */
async function measureDigits(page: Page, clockText: string) {
  const clocks = page.getByRole('timer').getByText(clockText, {exact: true});
  await expect(clocks.last()).not.toHaveCSS('font-size', '1px');
  return clocks.evaluateAll(async elements => {
    await document.fonts.ready;
    return elements.map(element => {
      const context = document.createElement('canvas').getContext('2d')!;
      context.font = getComputedStyle(element).font;
      const ink = context.measureText(element.textContent);
      const range = document.createRange();
      range.selectNodeContents(element);
      const line = range.getBoundingClientRect();
      const tile = element.closest('[role=timer]')!.getBoundingClientRect();
      const baseline = line.top + ink.fontBoundingBoxAscent;
      return {
        height: ink.actualBoundingBoxAscent + ink.actualBoundingBoxDescent,
        isWhole:
          range.getClientRects().length === 1 &&
          line.left >= tile.left &&
          line.right <= tile.right &&
          baseline - ink.actualBoundingBoxAscent >= tile.top &&
          baseline + ink.actualBoundingBoxDescent <= tile.bottom,
      };
    });
  });
}

for (const [laneCount, minPercent] of [
  [5, 19],
  [2, 29],
  [1, 55],
]) {
  test(`${laneCount}-lane scoreboard digits are at least ${minPercent}% of 1080 px`, async ({
    app,
    page,
  }) => {
    await page.setViewportSize({width: 1920, height: 1080});
    await app.launch({
      lanes: Array.from({length: laneCount}, () =>
        buildRunningLane(47, {sets: [{note: 'descend'}]}, START_MS),
      ),
    });

    await app.pressButton('Scoreboard');

    const heights = (await measureDigits(page, '0:47')).map(
      digits => digits.height,
    );
    expect(Math.min(...heights) / 10.8).toBeGreaterThanOrEqual(minPercent);
  });
}

for (const [width, height] of [
  [1920, 1080],
  [1024, 768],
  [1080, 1920],
  [3840, 1080],
]) {
  test(`five long names at 59:59 clip no digit on ${width} × ${height}`, async ({
    app,
    page,
  }) => {
    await page.setViewportSize({width, height});
    await app.launch({lanes: longTextLanes});

    await app.pressButton('Scoreboard');

    expect(await measureDigits(page, '59:59')).toMatchObject(
      Array(5).fill({isWhole: true}),
    );
  });
}

test('five lane cards fit a 390 × 844 phone inside its safe area', async ({
  app,
}) => {
  await app.setSafeAreaInsets({top: 47, bottom: 34});

  await app.launch(sampleData);

  await expect(app.getButton(/^Juniors,/)).toBeInViewport({ratio: 0.99});
});
