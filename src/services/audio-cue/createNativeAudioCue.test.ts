import {readdirSync} from 'node:fs';
import path from 'node:path';

import {createNativeAudioCue} from './createNativeAudioCue';

function createFixture() {
  const loadedSoundNames: string[] = [];
  const playedSoundNames: string[] = [];
  const audioCue = createNativeAudioCue({
    loadSound: soundName => loadedSoundNames.push(soundName),
    playSound: soundName => playedSoundNames.push(soundName),
  });
  return {audioCue, loadedSoundNames, playedSoundNames};
}

test('creation loads exactly the bundled sound files', () => {
  const fileNames = readdirSync(path.join(__dirname, '../../assets/sounds'));

  const {loadedSoundNames} = createFixture();

  expect(loadedSoundNames.map(name => `${name}.wav`).sort()).toEqual(
    fileNames.filter(fileName => fileName.endsWith('.wav')).sort(),
  );
});

test('creation plays nothing', () => {
  expect(createFixture().playedSoundNames).toEqual([]);
});

test.each([
  ['countdown', 'countdown'],
  ['sendOff', 'send_off'],
  ['complete', 'complete'],
] as const)('the %s cue plays %s.wav', (kind, soundName) => {
  const {audioCue, playedSoundNames} = createFixture();

  audioCue.play(kind);

  expect(playedSoundNames).toEqual([soundName]);
});
