import {formatClock, parseInterval} from './clockText';

test.each([
  '1:30',
  '1.30',
  '1,30',
  '130',
  '90',
  ':90',
  '0:90',
  ' 1:30 ',
  '01:30',
  '１：３０',
])('parseInterval reads "%s" as 90 s', text => {
  expect(parseInterval(text)).toBe(90);
});

test.each([
  ['45', 45],
  [':45', 45],
  ['1000', 600],
  ['5', 5],
  ['59:59', 3599],
])('parseInterval reads "%s" as %i s', (text, seconds) => {
  expect(parseInterval(text)).toBe(seconds);
});

test.each(['1:5', '1:75', '175', '4', '60:00', '', 'fast', '-90', '1:30:00'])(
  'parseInterval rejects "%s"',
  text => {
    expect(parseInterval(text)).toBeNull();
  },
);

test('formatClock ignores a time zone offset of 5:30', () => {
  expect(new Date(0).getTimezoneOffset()).toBe(-330);
  expect(formatClock(90)).toBe('1:30');
});

test.each([
  [0, '0:00'],
  [3599, '59:59'],
  [3600, '1:00:00'],
  [90_061, '25:01:01'],
])('formatClock shows %i s as %s', (seconds, text) => {
  expect(formatClock(seconds)).toBe(text);
});
