export type Vocabulary = ReadonlySet<string>;

/** Creates a vocabulary from space-separated `terms` and the terms of `others`. */
export function createVocabulary(
  terms: string,
  ...others: Vocabulary[]
): Vocabulary {
  return new Set([
    ...terms.trim().split(/\s+/),
    ...others.flatMap(other => [...other]),
  ]);
}

export const OPENING_BRACKETS = createVocabulary('( [ {');
export const CLOSING_BRACKETS = createVocabulary(') ] }');
export const MULTIPLIERS = createVocabulary('x *');
export const PUNCTUATION = createVocabulary(', ; : . - = / ! *');

export const MINUTE_UNITS = createVocabulary("min mins minute minutes mn '");
export const SECOND_UNITS = createVocabulary('s sec secs second seconds "');
export const DISTANCE_UNITS = createVocabulary(`
  m meter meters metre metres mtr mtrs y yd yds yard yards scy scm lcm
`);
export const UNITS = createVocabulary(
  'k km',
  MINUTE_UNITS,
  SECOND_UNITS,
  DISTANCE_UNITS,
);

export const INTERVAL_NOUNS = createVocabulary(
  'interval intervals int sendoff send cycle turnaround',
);
export const REST_WORDS = createVocabulary('rest rests resting r ri sr rst');
/** Words that mean rest only beside a time that has no interval marker. */
export const BREAK_WORDS = createVocabulary('break pause recovery rec between');
export const PACE_WORDS = createVocabulary('pace base tempo rp');
export const BREATHING_WORDS = createVocabulary(
  'breathe breath breathing every',
);
export const ALTERNATION_WORDS = createVocabulary(
  'alt alternate alternating odd odds even evens',
);

export const STROKE_WORDS = createVocabulary(`
  free freestyle fr fs fc crawl back backstroke bk breast breaststroke br brst
  fly butterfly fl im ims imo medley choice ch stroke strk
  swim kick pull drill drills scull
`);

/** Words that can follow the distance in a label. */
export const LABEL_WORDS = createVocabulary(
  `easy ez fast sprint sprints build smooth steady strong hard moderate cruise
  loosen recovery dive max`,
  STROKE_WORDS,
);

export const SECTION_WORDS = createVocabulary(`
  warm warmup warmups wu main mainset ms pre preset set cool cooldown cd
  warmdown swimdown
`);

/** Words that show a line to be about swimming. */
export const SWIM_WORDS = createVocabulary(
  'up down vertical kicking sculling swimming treading broken underwater',
  LABEL_WORDS,
  SECTION_WORDS,
);

/** Words that can precede a set or a count of rounds without changing it. */
export const LEAD_IN_WORDS = createVocabulary(
  'a an the then and do go finish with timed fins paddles buoy snorkel board',
  SWIM_WORDS,
);

/** Common names of a group of swimmers. */
export const GROUP_NAMES = createVocabulary(`
  gold silver bronze platinum red blue green white black yellow orange purple
  advanced intermediate beginner beginners novice elite senior seniors junior
  juniors varsity jv boys girls men women triathletes level distance a b c d
`);

export const NUMBER_WORDS: ReadonlyMap<string, number> = new Map(
  'one two three four five six seven eight nine ten eleven twelve'
    .split(' ')
    .map((word, index) => [word, index + 1]),
);
