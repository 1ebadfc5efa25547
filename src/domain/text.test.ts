import {normalizeText, truncateText} from './text';

test('normalizeText collapses pasted whitespace', () => {
  expect(normalizeText(' Age\u00a0\tGroup\n')).toBe('Age Group');
});

test('normalizeText removes half of an emoji and keeps a whole one', () => {
  expect(normalizeText('🏊 Fly\ud83d')).toBe('🏊 Fly');
});

test('truncateText does not split a surrogate pair', () => {
  expect(truncateText('a🏊🏊', 2)).toBe('a🏊');
});
