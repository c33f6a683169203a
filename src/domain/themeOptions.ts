export const THEME_IDS = ['sweetPea', 'mango', 'blueberry', 'strawberry', 'plum'] as const;
export const APPEARANCES = ['system', 'light', 'dark'] as const;

export type ThemeId = (typeof THEME_IDS)[number];
export type Appearance = (typeof APPEARANCES)[number];

export const DEFAULT_THEME_ID: ThemeId = 'sweetPea';

/** Returns `DEFAULT_THEME_ID` for an unknown `themeId`, which a backup or a pull can supply. */
export function resolveThemeId(themeId: string): ThemeId {
  return THEME_IDS.find((knownId) => knownId === themeId) ?? DEFAULT_THEME_ID;
}
