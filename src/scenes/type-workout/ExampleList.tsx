import type {ReactElement} from 'react';

import {ListCard} from 'components/ListCard';
import {ListRow} from 'components/ListRow';
import {translate} from 'i18n/translate';

const TOPICS = [
  'timed',
  'lanes',
  'rounds',
  'rest',
  'untimed',
  'ladder',
  'oneLane',
] as const;

export function ExampleList(): ReactElement {
  return (
    <ListCard>
      {TOPICS.map(topic => (
        <ListRow
          key={topic}
          title={translate(`workout.${topic}Example`)}
          subtitle={translate(`workout.${topic}Meaning`)}
        />
      ))}
    </ListCard>
  );
}
