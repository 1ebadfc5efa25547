import {memo, type ReactElement} from 'react';

import {Badge, type BadgeProps} from 'components/Badge';
import type {LanePhase} from 'domain/laneClock';
import {translate} from 'i18n/translate';

const APPEARANCES: Record<LanePhase, Omit<BadgeProps, 'label'>> = {
  idle: {icon: 'circle-medium', tone: 'neutral'},
  scheduled: {icon: 'timer-sand', tone: 'active'},
  timed: {icon: 'play', tone: 'active'},
  untimed: {icon: 'play', tone: 'active'},
  rest: {icon: 'waves', tone: 'rest'},
  paused: {icon: 'pause', tone: 'warning'},
  complete: {icon: 'check', tone: 'neutral'},
};

export const PhaseBadge = memo(function PhaseBadge({
  phase,
}: {
  phase: LanePhase;
}): ReactElement {
  return <Badge label={translate(`lane.${phase}`)} {...APPEARANCES[phase]} />;
});
