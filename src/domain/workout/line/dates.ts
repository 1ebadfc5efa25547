import type {Token} from '../tokens/tokenize';
import {isNumeric, isOneOf, joinTokens} from '../tokens/tokenQueries';
import {createVocabulary} from '../tokens/vocabulary';

const CALENDAR_WORDS = createVocabulary(`
  monday tuesday wednesday thursday friday saturday sunday
  mon tue tues wed weds thu thur thurs fri sat sun
  january february march april june july august september october november
  december jan feb mar apr jun jul aug sep sept oct nov
`);
/** Months that are also a verb and short for "descend". */
const AMBIGUOUS_MONTHS = createVocabulary('may dec');

const TIME_OF_DAY = /\d ?[ap]\.?m\b/;
const LEADING_DAY_AND_MONTH = /^[0-3]?\d(\/[01]?\d| may| dec)\b/;
const LEADING_MONTH_AND_DAY = /^[01]?\d\/[0-3]?\d\b/;
const DATE_WITH_YEAR = /\b\d\d?[/.-]\d\d?[/.-]20\d\d\b|\b20\d\d-\d\d-\d\d/;

/** True when `tokens` has a weekday, a date or a time of day. */
export function hasDate(tokens: Token[]): boolean {
  const text = joinTokens(tokens);
  return (
    tokens.some(token => isOneOf(token, CALENDAR_WORDS)) ||
    (isOneOf(tokens[0], AMBIGUOUS_MONTHS) && isNumeric(tokens[1])) ||
    [
      TIME_OF_DAY,
      LEADING_DAY_AND_MONTH,
      LEADING_MONTH_AND_DAY,
      DATE_WITH_YEAR,
    ].some(pattern => pattern.test(text))
  );
}
