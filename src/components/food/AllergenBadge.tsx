import { memo, type ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { Tag, type TagVariant } from '@/components/ui/Tag';
import { ALLERGEN_LEVELS, type AllergenLevel } from '@/domain/atlas';
import { t } from '@/i18n';
import { useTheme } from '@/theme/useTheme';

const BAR_PATHS = ['M2 10.5V7.5', 'M6 10.5V4.5', 'M10 10.5V1.5'];

/** Uses bars and no color, so that a labeling level is not mistaken for a status or a risk. */
function AllergenBars({ level }: { level: AllergenLevel }): ReactElement {
  const { colors } = useTheme();
  const filledPaths = BAR_PATHS.slice(0, ALLERGEN_LEVELS.indexOf(level) + 1);
  const stroke = level === 'high' ? colors.text : colors.textSecondary;
  return (
    <Svg aria-hidden width={12} height={12} stroke={stroke} strokeWidth={2.6} strokeLinecap="round">
      <Path d={BAR_PATHS.join('')} strokeOpacity={0.25} />
      <Path d={filledPaths.join('')} />
    </Svg>
  );
}

export const AllergenBadge = memo(function AllergenBadge({
  level,
  variant,
}: {
  level: AllergenLevel;
  variant?: TagVariant;
}): ReactElement {
  return (
    <Tag
      label={t(`food.allergenBadge.${level}`)}
      leading={<AllergenBars level={level} />}
      isEmphasized={level === 'high'}
      variant={variant}
    />
  );
});
