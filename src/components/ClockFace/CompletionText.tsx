import type {ReactElement} from 'react';
import {Text} from 'react-native';

import type {DigitAlignment} from 'components/DigitLine';
import {translate} from 'i18n/translate';
import type {Size} from 'theme/clockMetrics';

import {styles} from './styles';

// The widths of "SET COMPLETE" and of "COMPLETE" in Nunito Black, rounded up.
const ONE_LINE_WIDTH_EM = 8;
const TWO_LINE_WIDTH_EM = 5.9;
/** The least that keeps capitals above the font's descent unclipped. */
const LINE_HEIGHT_EM = 1.12;

interface Props {
  box: Size;
  color: string;
  align: DigitAlignment;
}

/** SET COMPLETE on one line or two, whichever is larger in `box`. */
export function CompletionText({box, color, align}: Props): ReactElement {
  const oneLineSize = Math.min(
    box.width / ONE_LINE_WIDTH_EM,
    box.height / LINE_HEIGHT_EM,
  );
  const twoLineSize = Math.min(
    box.width / TWO_LINE_WIDTH_EM,
    box.height / (2 * LINE_HEIGHT_EM),
  );
  const fontSize = Math.max(1, Math.floor(Math.max(oneLineSize, twoLineSize)));
  return (
    <Text
      allowFontScaling={false}
      style={[
        styles.completionText,
        {
          color,
          fontSize,
          lineHeight: fontSize * LINE_HEIGHT_EM,
          textAlign: align,
        },
      ]}>
      {translate('lane.setComplete')}
    </Text>
  );
}
