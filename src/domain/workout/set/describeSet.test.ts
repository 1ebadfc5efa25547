import {
  formatDiagnostics,
  getSets,
  parseLines,
} from '../../../../test/workoutQueries';

test.each([
  ['4x100 free on 1:30', '100 free', undefined],
  ['4x100m Free, long and smooth on 1:30', '100 free', 'long and smooth'],
  ['4x50 fly kick on 1:00 with fins', '50 fly kick', 'with fins'],
  ['4x200 im on 3:30', '200 IM', undefined],
  ['4x50 back/fly on 1:00', '50 back/fly', undefined],
  ['4x50 drill/swim on 1:00', '50', 'drill/swim'],
  ['4x200 breaststroke on 4:00', '200', 'breaststroke'],
  ['Kick – 4 x 75 on 1:35', '75 kick', undefined],
  ['300 - 4 x 75 on 1:20', '75', undefined],
  ['4x100 on 1:30 -5 if easy', '100', '-5 if easy'],
  ['12 minute warm-up', 'warm-up', undefined],
  ['6 x 1:00 vertical kick', undefined, 'vertical kick'],
])('gives %s the label %s and the note %s', (text, label, note) => {
  const [set] = getSets(parseLines(text));

  expect([set.label, set.note]).toEqual([label, note]);
});

test('omits the keys of an empty label and an empty note', () => {
  const [set] = getSets(parseLines('rest 1:00'));

  expect(set).not.toHaveProperty('label');
  expect(set).not.toHaveProperty('note');
});

test('keeps a note of 60 code points whole', () => {
  const result = parseLines(`4x50 on :50 ${'🏊'.repeat(60)}`);

  expect(getSets(result)[0].note).toBe('🏊'.repeat(60));
  expect(result.diagnostics).toEqual([]);
});

test('truncates a longer note, with a diagnostic', () => {
  const result = parseLines(`4x50 on :50 ${'🏊'.repeat(61)}`);

  expect(getSets(result)[0].note).toBe('🏊'.repeat(60));
  expect(formatDiagnostics(result)).toEqual(['1 noteTruncated']);
});
