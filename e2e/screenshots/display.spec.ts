import {playLane} from 'domain/commands';

import {type AppPage, START_MS, test} from '../fixtures';
import {coachingLanes, sampleData} from '../scenarios';

test.use({viewport: {width: 1920, height: 1080}});

async function openOnDisplay(app: AppPage) {
  await app.page.evaluate(() => window.peripherals.display.connect());
  await app.pressButton('Scoreboard');
}

/** Covers the page with the external display's content, and captures it. */
async function captureDisplay({page}: AppPage, name: string) {
  await page.evaluate(() => {
    const container = document.body.appendChild(document.createElement('div'));
    container.style.cssText = 'display: flex; inset: 0; position: fixed';
    window.peripherals.mountDisplay(container);
  });
  await page.waitForTimeout(1000);
  await page.screenshot({path: `build/screenshots/display/${name}.png`});
}

test('five lanes', async ({app}) => {
  const lanes = sampleData.lanes.map(lane =>
    lane.run.status === 'idle' ? playLane(lane, START_MS - 78_000) : lane,
  );
  await app.launch({lanes});
  await openOnDisplay(app);
  await captureDisplay(app, 'five-lanes');
});

test('rests, untimed sets and scheduled starts', async ({app}) => {
  await app.launch({lanes: coachingLanes});
  await openOnDisplay(app);
  await captureDisplay(app, 'coaching');
});

test('no lanes', async ({app}) => {
  await app.launch({lanes: sampleData.lanes.slice(0, 1)});
  await openOnDisplay(app);
  await app.pressButton(/^Sprint,/);
  await app.pressButton('Delete');
  await app.pressButton('Delete');
  await captureDisplay(app, 'empty');
});
