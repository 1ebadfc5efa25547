import type {LaneColor} from 'domain/types';

export const colors = {
  screen: '#000000',
  header: '#050505',
  card: '#0E0E10',
  field: '#15161B',
  button: '#17181C',
  raised: '#26282F',
  backdrop: 'rgba(0, 0, 0, 0.68)',
  pressed: 'rgba(255, 255, 255, 0.2)',
  transparent: 'transparent',

  cardLine: 'rgba(255, 255, 255, 0.08)',
  controlLine: '#2B2D33',
  dashedLine: '#43454D',
  headerLine: 'rgba(255, 52, 52, 0.3)',
  primaryLine: '#FF4A4A',
  unlitSegment: '#2A2B31',
  unlitSegmentOnLane: 'rgba(0, 0, 0, 0.2)',

  text: '#FFFFFF',
  textSecondary: '#A3A5AD',
  placeholder: '#82858F',
  textOnBright: '#08090B',
  danger: '#FF7A7A',

  accent: '#C91D24',
  logoHand: '#FF3434',
  play: '#2BDB55',
  playTint: 'rgba(43, 219, 85, 0.16)',
  pause: '#FFBE2F',
  pauseTint: 'rgba(255, 190, 47, 0.16)',
  rest: '#9CC7FF',
  restTint: 'rgba(115, 173, 255, 0.18)',
  neutralTint: 'rgba(255, 255, 255, 0.13)',
} as const;

export const primaryGradient = ['#9E1015', '#DB2027', '#A81218'] as const;

/** In the order of the swatches. */
export const laneColors: Record<LaneColor, string> = {
  red: '#FF7070',
  orange: '#FFA24D',
  yellow: '#FFE352',
  green: '#4BE38A',
  cyan: '#3FDDEB',
  blue: '#73ADFF',
  violet: '#BE9BFF',
  pink: '#FF8AD1',
};

export const shadows = {
  header: '0 5px 14px rgba(255, 20, 20, 0.2)',
  primary: '0 5px 16px rgba(255, 20, 20, 0.28)',
  logo: '0 0 56px rgba(255, 20, 20, 0.3)',
} as const;

export const spacing = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32} as const;
export const radii = {sm: 8, md: 14, lg: 18, xl: 24, pill: 999} as const;

/** Each value is both the PostScript name (iOS) and the file name (Android). */
export const fonts = {
  semiBold: 'Nunito-SemiBold',
  bold: 'Nunito-Bold',
  extraBold: 'Nunito-ExtraBold',
  black: 'Nunito-Black',
} as const;

export const sizes = {
  touch: 44,
  control: 52,
  mainButton: 60,
  readableWidth: 640,
} as const;
export const breakpoints = {medium: 600, expanded: 960} as const;
export const opacities = {
  disabled: 0.35,
  stoppedClock: 0.64,
} as const;
