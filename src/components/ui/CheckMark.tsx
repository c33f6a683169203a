import type { ReactElement } from 'react';

import { useTheme } from '@/theme/useTheme';

import { Circle } from './Circle';
import { Icon } from './Icon';
import { CheckIcon } from './icons';

/** The visual state of a checkbox or radio button. The parent control supplies the role. */
export function CheckMark({
  isChecked,
  size = 28,
}: {
  isChecked: boolean;
  size?: number;
}): ReactElement {
  const { colors, status } = useTheme();
  if (!isChecked) {
    return (
      <Circle
        size={size}
        color={colors.surface}
        style={{ borderWidth: 1.5, borderColor: status.untried.fill }}
      />
    );
  }
  return (
    <Circle size={size} color={colors.primary}>
      <Icon icon={CheckIcon} size={size * 0.6} color="onPrimary" strokeWidth={3.2} />
    </Circle>
  );
}
