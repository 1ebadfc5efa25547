import {AppPage, test} from '../fixtures';
import {
  coachingLanes,
  longTextLanes,
  sampleData,
  WORKOUT_TEXT,
} from '../scenarios';

const DEVICES = [
  {width: 320, height: 568, insets: {top: 20}},
  {width: 390, height: 844, insets: {top: 47, bottom: 34}},
  {width: 844, height: 390, insets: {left: 47, right: 47, bottom: 21}},
  {width: 820, height: 1180, insets: {top: 24, bottom: 20}},
  {width: 1180, height: 820, insets: {top: 24, bottom: 20}},
];
const ANIMATION_MS = 400;

/** A notice's fade is driven by the system time, which is otherwise fixed. */
async function fadeInNotice(app: AppPage): Promise<void> {
  await app.page.waitForTimeout(ANIMATION_MS);
  await app.setElapsedSec(ANIMATION_MS / 1000);
}

for (const {width, height, insets} of DEVICES) {
  const sizeName = `${width}x${height}`;

  async function captureScreen({page}: AppPage, name: string): Promise<void> {
    await page.mouse.move(0, 0);
    await page.waitForTimeout(ANIMATION_MS);
    await page.screenshot({path: `build/screenshots/${sizeName}/${name}.png`});
  }

  async function captureLaneControls(
    app: AppPage,
    statesByLane: Record<string, string>,
  ): Promise<void> {
    for (const [laneName, state] of Object.entries(statesByLane)) {
      await app.pressButton(new RegExp(`^${laneName},`));
      await captureScreen(app, `lane-${state}`);
      await app.pressButton('Go back');
    }
  }

  test.describe(sizeName, () => {
    test.use({viewport: {width, height}, deviceScaleFactor: 2});

    test.beforeEach(({page}) => new AppPage(page).setSafeAreaInsets(insets));

    test('empty states', async ({app}) => {
      await app.launch();
      await captureScreen(app, 'home-empty');
      await app.pressButton('Saved Practices');
      await captureScreen(app, 'practices-empty');
      await app.pressButton('Type a Workout');
      await captureScreen(app, 'workout-empty');
    });

    for (const laneCount of [1, 2, 3, 4, 5]) {
      test(`${laneCount} lanes`, async ({app}) => {
        await app.launch({lanes: sampleData.lanes.slice(0, laneCount)});
        await captureScreen(app, `home-${laneCount}`);
        await app.pressButton('Play All');
        await app.setElapsedSec(12);
        await app.pressButton('Scoreboard');
        await captureScreen(app, `scoreboard-${laneCount}`);
      });
    }

    test('home overlays', async ({app}) => {
      await app.launch(sampleData);
      await app.pressButton('Send off');
      await captureScreen(app, 'home-send-off');
      await app.pressButton('Reset All');
      await captureScreen(app, 'home-reset-all');
      await app.pressButton('Cancel');
      await app.page.evaluate('peripherals.display.connect()');
      await app.pressButton('Scoreboard');
      await captureScreen(app, 'home-display');
      await app.page.evaluate('peripherals.display.disconnect()');
      await fadeInNotice(app);
      await captureScreen(app, 'home-display-unplugged');
    });

    test('lane control', async ({app}) => {
      await app.launch(sampleData);
      await captureLaneControls(app, {
        Sprint: 'running',
        'Age Group': 'paused',
        Masters: 'idle',
        Juniors: 'complete',
      });
      await app.pressButton(/^Sprint,/);
      await app.pressButton('Pause');
      await fadeInNotice(app);
      await captureScreen(app, 'lane-undo');
      await app.pressButton('Delete');
      await captureScreen(app, 'lane-delete');
    });

    test('rests, untimed sets and scheduled starts', async ({app}) => {
      await app.launch({lanes: coachingLanes});
      await captureScreen(app, 'home-coaching');
      await captureLaneControls(app, {
        Masters: 'untimed',
        Distance: 'rest',
        'Age Group': 'scheduled',
      });
      await app.pressButton('Scoreboard');
      await captureScreen(app, 'scoreboard-coaching');
    });

    test('longest text', async ({app}) => {
      await app.launch({lanes: longTextLanes});
      await captureScreen(app, 'home-long');
      await app.pressButton('Scoreboard');
      await captureScreen(app, 'scoreboard-long');
      await app.pressButton('Exit');
      await app.pressButton(/^Wednesday Masters 1W,/);
      await captureScreen(app, 'lane-long');
      await app.pressButton('Edit Practice');
      await captureScreen(app, 'editor-long');
    });

    test('practice editor', async ({app}) => {
      await app.launch(sampleData);
      await app.pressButton(/^Sprint,/);
      await app.pressButton('Edit Practice');
      await captureScreen(app, 'editor');
      await app.pressButton('Options for Practice');
      await captureScreen(app, 'editor-menu');
      await app.pressButton('Adjust Intervals');
      await app.fillField('Seconds', '20');
      await captureScreen(app, 'editor-adjust');
      await app.pressButton('Apply');
      await app.pressButton('Save');
      await captureScreen(app, 'editor-step-jump');
      await app.pressButton('Keep Editing');
      await app.fillField('Block 1 rounds', '120');
      await captureScreen(app, 'editor-invalid');
      await app.pressButton('Cancel');
      await captureScreen(app, 'editor-discard');
    });

    test('set editor', async ({app}) => {
      await app.launch(sampleData);
      await app.pressButton(/^Sprint,/);
      await app.pressButton('Edit Practice');
      await app.pressButton('4 × 100 pull on 1:30');
      await app.fillField('Reps', '8');
      await captureScreen(app, 'set-ladder');
      await app.fillField('Interval', '175');
      await app.pressButton('Save');
      await captureScreen(app, 'set-invalid');
      await app.fillField('Interval', '100');
      await app.selectOption('Rest');
      await captureScreen(app, 'set-rest');
      await app.selectOption('Untimed');
      await captureScreen(app, 'set-untimed');
    });

    test('settings', async ({app}) => {
      await app.launch({...sampleData, settings: {audioEnabled: true}});
      await app.pressButton('Settings');
      await captureScreen(app, 'settings');
      await app.page.evaluate('peripherals.loopback.setReachable(false)');
      await captureScreen(app, 'settings-not-synced');
      await app.page.evaluate(
        'peripherals.loopback.setAvailability("unsupported")',
      );
      await captureScreen(app, 'settings-no-watch');
    });

    test('saved practices', async ({app}) => {
      await app.launch(sampleData);
      await app.pressButton('Saved Practices');
      await captureScreen(app, 'practices');
      await app.pressButton('Preview IM ladder');
      await app.pressButton(/^Sprint,/);
      await captureScreen(app, 'practices-preview');
      await app.pressButton('Load 3 Lanes');
      await captureScreen(app, 'practices-replace');
      await app.pressButton('Cancel');
      await app.fillField('Search', 'relay');
      await captureScreen(app, 'practices-no-match');
      await app.pressButton('Save Current Lanes');
      await captureScreen(app, 'practices-save');
    });

    test('type a workout', async ({app}) => {
      await app.launch({lanes: sampleData.lanes.slice(0, 3)});
      await app.pressButton('Saved Practices');
      await app.pressButton('Type a Workout');
      await app.fillField('Workout', WORKOUT_TEXT);
      await captureScreen(app, 'workout');
      await app.fillField('Workout', '8 x 100 free on 1:30\n120 x 50 on :45');
      await captureScreen(app, 'workout-one-lane');
      await app.pressButton('How to write a workout');
      await captureScreen(app, 'workout-help');
    });

    // Without the `app` fixture, which fails a test that logs an error.
    test('failures', async ({page}) => {
      const app = new AppPage(page);
      await app.launch(sampleData);
      await page.evaluate('Storage.prototype.setItem = null');
      await app.pressButton('Play All');
      await captureScreen(app, 'failure-write');
      await page.evaluate('Date.prototype.getSeconds = null');
      await app.setElapsedSec(1);
      await app.getButton('Back to Lanes').waitFor();
      await captureScreen(app, 'failure-render');
    });
  });
}
