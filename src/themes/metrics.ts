import {
  heightPercentageToDP,
  widthPercentageToDP,
} from 'react-native-responsive-screen';

export const spacing = {
  none: 0,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  xxxl: 32,
} as const;

export type SpacingStep = keyof typeof spacing;

export const radii = {
  badge: 4,
  tile: 8,
  card: 10,
  summary: 14,
  dialog: 18,
  pill: 999,
} as const;

export const sizes = {
  touchTarget: 44,
  button: 54,
  field: 55,
  header: 50,
  settingsRow: 52,
  tabBar: 60,
  /** Diameter of the tab bar's disc with its rings. Half of it rises above the bar. */
  tabDisc: 72,
  /** Keeps lines readable on tablets. */
  maxContentWidth: 640,
  gutter: spacing.lg,
  /** 35 from a width of 375 upwards, and proportionally less below it. */
  formGutter: Math.min(35, widthPercentageToDP(9.4)),
  /** Shrinks on short phones, so that a placeholder's buttons stay in view. */
  picture: Math.min(96, Math.max(64, heightPercentageToDP(11))),
} as const;

export const motion = { durationMs: 200, pressedOpacity: 0.6 } as const;
