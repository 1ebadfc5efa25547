import {type ReactElement, useState} from 'react';

import {ColorDot} from 'components/ColorDot';
import {Field} from 'components/Field';
import {Icon} from 'components/Icon';
import {ListCard} from 'components/ListCard';
import {ListRow} from 'components/ListRow';
import {PracticeOutline} from 'components/PracticeOutline';
import {Text} from 'components/Text';
import type {LaneProgram} from 'domain/types';
import {
  describeCompactDuration,
  describeDuration,
  describeOverview,
} from 'i18n/describePractice';
import {translate} from 'i18n/translate';
import {colors} from 'theme/tokens';

function ProgramRow({name, color, blocks}: LaneProgram): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      <ListRow
        aria-label={`${name}, ${describeDuration(blocks)}`}
        aria-expanded={isExpanded}
        title={name}
        subtitle={describeOverview(blocks)}
        leading={<ColorDot color={color} />}
        trailing={
          <>
            <Text variant="strong">{describeCompactDuration(blocks)}</Text>
            <Icon
              name={isExpanded ? 'chevron-up' : 'chevron-down'}
              size={20}
              color={colors.textSecondary}
            />
          </>
        }
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && <PracticeOutline blocks={blocks} color={color} />}
    </>
  );
}

/** One row per lane, which expands to every block and set. */
export function ProgramList({
  programs,
}: {
  programs: LaneProgram[];
}): ReactElement {
  return (
    <Field
      label={translate('workout.previewLanes', {
        lanes: translate('lane.lanes', {count: programs.length}),
      })}>
      <ListCard>
        {programs.map(({name, color, blocks}, index) => (
          <ProgramRow key={index} name={name} color={color} blocks={blocks} />
        ))}
      </ListCard>
    </Field>
  );
}
