import { createContext, useContext } from 'react';

export const light = {
  background: '#F6F4EF',
  card: '#FFFFFF',
  line: '#DDD9CF',
  outline: '#828A9B',
  backdrop: '#0C142499',
  text: '#12203B',
  muted: '#566178',
  primary: '#12203B',
  onPrimary: '#FFFFFF',
  accent: '#FFB627',
  onAccent: '#12203B',
  hero: '#12203B',
  onHero: '#FFFFFF',
  onHeroMuted: '#A5B0C6',
  good: '#17663F',
  goodGround: '#DFF2E6',
  warning: '#7A4B00',
  warningGround: '#FFEBC2',
  info: '#1F4FA3',
  infoGround: '#E2EBFB',
  danger: '#A3231B',
  dangerGround: '#FCE4E1',
  mutedGround: '#ECE9E1',
};

export const dark: typeof light = {
  background: '#0C1424',
  card: '#17233B',
  line: '#2C3A57',
  outline: '#6B7A99',
  backdrop: '#000000B3',
  text: '#F1F3F8',
  muted: '#A5B0C6',
  primary: '#FFB627',
  onPrimary: '#12203B',
  accent: '#FFB627',
  onAccent: '#12203B',
  hero: '#213253',
  onHero: '#FFFFFF',
  onHeroMuted: '#B4BED1',
  good: '#6FD6A0',
  goodGround: '#12382A',
  warning: '#FFC95C',
  warningGround: '#3D2E0C',
  info: '#9DC0FF',
  infoGround: '#1A3260',
  danger: '#FFA69E',
  dangerGround: '#4A1D1D',
  mutedGround: '#25324C',
};

export type ColorName = keyof typeof light;

/** A text colour that has a ground of its own, such as `good` on `goodGround`. */
export type Tone = 'good' | 'warning' | 'info' | 'danger' | 'muted';

/** `App` follows the phone's setting once, so that not every text and icon has to listen to it. */
export const IsDarkContext = createContext(false);

export function useIsDark(): boolean {
  return useContext(IsDarkContext);
}

export function useColors(): Record<ColorName, string> {
  return useIsDark() ? dark : light;
}
