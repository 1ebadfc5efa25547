import {useWindowDimensions} from 'react-native';
import {useSafeAreaFrame} from 'react-native-safe-area-context';

import {breakpoints} from 'theme/tokens';
import {MAX_FONT_SCALE} from 'theme/typography';

const SHORT_HEIGHT = 790;
const NARROW_WIDTH = 360;

export interface ScreenLayout {
  width: number;
  height: number;
  fontScale: number;
  isLandscape: boolean;
  isTablet: boolean;
  /** A small phone, or any phone in landscape. */
  isShort: boolean;
  /** Little width for the text size: a small phone, or a phone with large text. */
  isNarrow: boolean;
}

export function useScreenLayout(): ScreenLayout {
  // The root's own frame: on iOS the window size can be an external display's.
  const {width, height} = useSafeAreaFrame();
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const isTablet = Math.min(width, height) >= breakpoints.medium;
  return {
    width,
    height,
    fontScale,
    isLandscape: width > height,
    isTablet,
    isShort: !isTablet && height < SHORT_HEIGHT,
    isNarrow: width / fontScale < NARROW_WIDTH,
  };
}
