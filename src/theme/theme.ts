import type { TrialStatus } from '@/domain/foodStatus';
import type { ThemeId } from '@/domain/themeOptions';

import {
  PALETTES,
  STATUS_COLORS,
  type ColorScheme,
  type Palette,
  type StatusColors,
} from './palettes';

interface SchemeEffects {
  scrim: string;
  cardShadow: string;
  floatingShadow: string;
  thumbShadow: string;
  /** The unfilled part of a ring on `heroGradient`. */
  heroTrack: string;
  /** Behind the selected tab's icon. */
  tabHighlight: string;
  /** White in both schemes: the switch thumb and the disc behind the brand mark. */
  white: string;
}

export interface Theme {
  id: ThemeId;
  colorScheme: ColorScheme;
  colors: Palette;
  status: Record<TrialStatus, StatusColors>;
  effects: SchemeEffects;
}

const SCHEME_EFFECTS: Record<ColorScheme, SchemeEffects> = {
  light: {
    scrim: 'rgba(16, 20, 18, 0.45)',
    cardShadow: '0 2px 10px rgba(20, 30, 26, 0.06)',
    floatingShadow: '0 8px 22px rgba(16, 20, 18, 0.22)',
    thumbShadow: '0 1px 3px rgba(0, 0, 0, 0.35)',
    heroTrack: 'rgba(255, 255, 255, 0.85)',
    tabHighlight: 'rgba(255, 255, 255, 0.12)',
    white: '#FFFFFF',
  },
  dark: {
    scrim: 'rgba(0, 0, 0, 0.62)',
    cardShadow: '0 2px 10px rgba(0, 0, 0, 0.2)',
    floatingShadow: '0 8px 22px rgba(0, 0, 0, 0.5)',
    thumbShadow: '0 1px 3px rgba(0, 0, 0, 0.35)',
    heroTrack: 'rgba(255, 255, 255, 0.14)',
    tabHighlight: 'rgba(255, 255, 255, 0.12)',
    white: '#FFFFFF',
  },
};

export function createTheme(id: ThemeId, colorScheme: ColorScheme): Theme {
  return {
    id,
    colorScheme,
    colors: PALETTES[id][colorScheme],
    status: STATUS_COLORS[colorScheme],
    effects: SCHEME_EFFECTS[colorScheme],
  };
}

/** A palette color, or a status, which stands for that status's text color. */
export type ColorToken = Exclude<keyof Palette, `${string}Gradient`> | TrialStatus;

export function resolveColor(theme: Theme, token: ColorToken): string {
  return isTrialStatus(theme, token) ? theme.status[token].text : theme.colors[token];
}

function isTrialStatus(theme: Theme, token: ColorToken): token is TrialStatus {
  return token in theme.status;
}
