import {colors, laneColors} from 'theme/tokens';

import {findCaptures, readProjectFile} from '../native-projects/projectFiles';

const paletteSource = readProjectFile('ios/DeckhandWatch/Theme/Palette.swift');

/** The global `pattern` captures a name and six hexadecimal digits. */
function readPalette(pattern: RegExp): Record<string, string> {
  const matches = [...paletteSource.matchAll(pattern)];
  return Object.fromEntries(matches.map(([, name, hex]) => [name, `#${hex}`]));
}

test('the watch has the lane colors of the phone', () => {
  const watchLaneColors = readPalette(/case \.(\w+): Color\(rgb: 0x(\w+)\)/g);

  expect(watchLaneColors).toEqual(laneColors);
});

test('each other watch color equals the token of the same name', () => {
  const watchColors = readPalette(/let (\w+) = Color\(rgb: 0x(\w+)\)/g);

  expect(watchColors).not.toEqual({});
  expect(colors).toMatchObject(watchColors);
});

test('the watch registers exactly the fonts that it uses', () => {
  const typography = readProjectFile(
    'ios/DeckhandWatch/Theme/Typography.swift',
  );
  const infoPlist = readProjectFile('ios/DeckhandWatch/Info.plist');

  expect(new Set(findCaptures(infoPlist, /<string>(.+)\.ttf</g))).toEqual(
    new Set(findCaptures(typography, /Font\.custom\("(.+?)"/g)),
  );
});
