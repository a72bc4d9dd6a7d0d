import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';

const LIGHT_COLORS = {
  background: '#F7F5F0',
  surface: '#FFFFFF',
  line: '#E6E2D8',
  outline: '#D9D4C7',
  ink: '#17211C',
  muted: '#5B675F',
  body: '#B93C1A',
  bodyTint: '#FCE9E1',
  mind: '#5B4BD6',
  mindTint: '#ECE9FD',
  money: '#0A744E',
  moneyTint: '#D9F0E4',
  streak: '#955800',
  streakTint: '#FFF1D6',
  neutral: '#17211C',
  neutralTint: '#EFECE4',
  danger: '#B3261E',
  dangerTint: '#FCE8E6',
  scrim: '#10151299',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

const DARK_COLORS: Colors = {
  background: '#101512',
  surface: '#1A211D',
  line: '#2A332E',
  outline: '#414D46',
  ink: '#F2F4F1',
  muted: '#A3AEA7',
  body: '#FF8A65',
  bodyTint: '#3A221A',
  mind: '#B0A6FF',
  mindTint: '#272345',
  money: '#4FD6A0',
  moneyTint: '#143226',
  streak: '#FFC15E',
  streakTint: '#382B12',
  neutral: '#F2F4F1',
  neutralTint: '#2A332E',
  danger: '#FF9C94',
  dangerTint: '#3D1D1A',
  scrim: '#000000B3',
};

/** A colour that has a tint. Each passes WCAG AA on its tint, on the surface and on the background. */
export type Tone = 'body' | 'mind' | 'money' | 'streak' | 'neutral' | 'danger';

export const CARD_RADIUS = 20;
export const CONTROL_RADIUS = 16;
export const MIN_TARGET_SIZE = 44;
export const SCREEN_PADDING = 16;
export const MAX_CONTENT_WIDTH = 480;

/** The root subscribes to the system's setting once. A subscription in every component slows each screen. */
export const DarkModeContext = createContext(false);

export function useColors(): Colors {
  return use(DarkModeContext) ? DARK_COLORS : LIGHT_COLORS;
}

/** Builds a style sheet for each colour scheme, and returns a hook that selects the current one. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(LIGHT_COLORS));
  const darkStyles = StyleSheet.create(buildStyles(DARK_COLORS));
  return function useStyles() {
    return use(DarkModeContext) ? darkStyles : lightStyles;
  };
}
