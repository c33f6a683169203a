import { TRIAL_STATUSES } from '@/domain/foodStatus';
import { THEME_IDS } from '@/domain/themeOptions';

import { createTheme, resolveColor, type ColorToken, type Theme } from './theme';

const MIN_CONTRAST_RATIO = 4.5;

/** The WCAG 2 relative luminance of a '#RRGGBB' color. */
function getLuminance(color: string): number {
  const getLinearChannel = (startIndex: number) => {
    const channel = parseInt(color.slice(startIndex, startIndex + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  };
  return 0.2126 * getLinearChannel(1) + 0.7152 * getLinearChannel(3) + 0.0722 * getLinearChannel(5);
}

function getContrastRatio(firstColor: string, secondColor: string): number {
  const luminances = [firstColor, secondColor].map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

/** Pairs each text token with the named backgrounds that it is drawn on. */
function getTextPairs({ colors, status }: Theme): [ColorToken, Record<string, string>][] {
  const { surface, surfaceMuted, border, primary, primaryMuted, tabBar, accent } = colors;
  const [backgroundStart, backgroundEnd] = colors.backgroundGradient;
  const [heroStart, heroEnd] = colors.heroGradient;
  const screenBackgrounds = { surface, backgroundStart, backgroundEnd };
  const allBackgrounds = { ...screenBackgrounds, surfaceMuted, heroStart, heroEnd };
  return [
    ['text', { ...allBackgrounds, primaryMuted, reactionBackground: status.reaction.background }],
    ['textSecondary', { ...allBackgrounds, border }],
    // `primary` is not a text color on `heroGradient`, where it can be as low as 4.1:1.
    ['primary', { ...screenBackgrounds, surfaceMuted }],
    ['onPrimary', { primary }],
    ['onPrimaryMuted', { primaryMuted, surface, surfaceMuted }],
    ['onTabBar', { tabBar }],
    ['accent', { tabBar }],
    ['onAccent', { accent }],
    ...TRIAL_STATUSES.map((name): [ColorToken, Record<string, string>] => [
      name,
      { ...screenBackgrounds, statusBackground: status[name].background },
    ]),
  ];
}

describe('getContrastRatio', () => {
  it.each([
    ['#000000', 21],
    ['#767676', 4.54],
    ['#0000FF', 8.59],
  ])('of %s on white is %d', (color, expected) => {
    expect(getContrastRatio(color, '#FFFFFF')).toBeCloseTo(expected);
  });
});

describe.each(THEME_IDS)('the %s theme', (themeId) => {
  it.each(['light', 'dark'] as const)('has no %s text pair below 4.5:1', (colorScheme) => {
    const theme = createTheme(themeId, colorScheme);
    const pairs = getTextPairs(theme).flatMap(([token, backgrounds]) =>
      Object.entries(backgrounds).map(([backgroundName, background]) => ({
        name: `${token} on ${backgroundName}`,
        ratio: getContrastRatio(resolveColor(theme, token), background),
      })),
    );
    expect(pairs.filter(({ ratio }) => !(ratio >= MIN_CONTRAST_RATIO))).toEqual([]);
  });
});
