import type {ReactElement} from 'react';
import {Text} from 'react-native';

import {useTimeOfDayMs} from 'hooks/useClock';
import {formatHourAndMinute, formatSecondMark} from 'i18n/formats';
import {colors} from 'theme/tokens';

/** The live time with its seconds highlighted, as the children of a text element. */
export function TimeOfDay(): ReactElement {
  const nowMs = useTimeOfDayMs();
  return (
    <>
      {formatHourAndMinute(nowMs)}
      <Text style={{color: colors.text}}>{formatSecondMark(nowMs)}</Text>
    </>
  );
}
