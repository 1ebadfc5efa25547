import fc from 'fast-check';

import {buildLane} from '../../../test/builders';
import {parseLines} from '../../../test/workoutQueries';
import {laneSchema, parseRecord} from '../schemas';
import {classifyLine} from './line/classifyLine';
import {normalizeLines} from './normalizeLines';

const FUZZ_OPTIONS = {seed: 1, numRuns: 500};

const FRAGMENTS = `0 1 2 4 12 25 50 99 100 120 3,200 1.5 99999999999999999999999
  :03 :45 1:30 1.40 1:75 60:00 x x * @ on at / / - + , : ( ) { } # = % ' " rest r
  min sec rounds times repeat lane a b all total main set free im pace may am
  then as off l gold minus thirty five 🏊 \ud83d ½`.split(/\s+/);
const SET_LINES = [
  '4x50 on :50',
  '8/6/5 x 100 @ 1:20/1:40',
  '4x50 on :40/:45/:50/:55/1:00',
  '120x50 on :50',
  '400 easy',
  'rest 1:00',
  '15 x 2 x 25 on :30',
  'Lane 2: 200 on 3:00',
  'Lane 7: 200 on 3:00',
  'All: 100 on 2:00',
  '4 @ :50',
  '5-8 on :45',
  'relays',
];
const STRUCTURE_LINES = [
  '',
  'Main set',
  '3 rounds:',
  '99x',
  '4/1x {',
  '0x {',
  '{',
  '}',
  '} x 2',
  'Repeat 2 times',
  'A:',
  'Lanes 2-3:',
  'Lane 9:',
  'Lane 1: 2 rounds',
  'Lane 8: 2 rounds',
  '8x50 as:',
  'Gold (lanes 1-2)',
];

function joinParts(...parts: fc.Arbitrary<string>[]): fc.Arbitrary<string> {
  return fc.tuple(...parts).map(texts => texts.join(''));
}

const spacing = fc.constantFrom('', ' ', '\t');
const wellFormedLine = joinParts(
  spacing,
  fc.constantFrom(...SET_LINES, ...STRUCTURE_LINES),
);
const fragments = fc
  .array(joinParts(spacing, fc.constantFrom(...FRAGMENTS)))
  .map(texts => texts.join(''));
const anyLines = fc.array(
  fc.oneof(
    fc.string({unit: 'binary'}),
    fragments,
    wellFormedLine,
    joinParts(fc.constant('on '), fragments),
    joinParts(wellFormedLine, fragments),
    joinParts(fragments, wellFormedLine),
  ),
  {maxLength: 20, size: 'max'},
);

test('every practice from any text passes the lane schema', () => {
  fc.assert(
    fc.property(anyLines, lines => {
      const lanes = parseLines(...lines).practices.map((blocks, position) =>
        buildLane({blocks, position}),
      );

      expect(lanes.map(lane => parseRecord(laneSchema, lane))).toEqual(lanes);
    }),
    FUZZ_OPTIONS,
  );
});

test('every non-blank line of any text is a set, structure or a finding', () => {
  fc.assert(
    fc.property(anyLines, lines => {
      const classifiedLines = normalizeLines(lines.join('\n')).map(
        classifyLine,
      );

      expect(
        classifiedLines.filter(({statements}) => statements.length === 0),
      ).toEqual([]);
    }),
    FUZZ_OPTIONS,
  );
});

test('in any structure, every other line reaches a practice or is reported as left out', () => {
  fc.assert(
    fc.property(
      fc.array(wellFormedLine, {maxLength: 40, size: 'max'}),
      lines => {
        const taggedLines = lines.map((line, index) =>
          SET_LINES.includes(line.trim()) ? `${line} tag#${index + 1}` : line,
        );

        const {practices, diagnostics} = parseLines(...taggedLines);

        const foundTags = [
          ...practices
            .flat()
            .flatMap(({sets}) => sets.map(({label, note}) => note ?? label)),
          ...diagnostics
            .filter(
              ({code, severity}) =>
                severity === 'error' || code === 'splitIntoSets',
            )
            .map(({lineNumber}) => `tag#${lineNumber}`),
        ];
        const tags = taggedLines.join('\n').match(/tag#\d+/g) ?? [];
        expect(tags.filter(tag => !foundTags.includes(tag))).toEqual([]);
      },
    ),
    FUZZ_OPTIONS,
  );
});
