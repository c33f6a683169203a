import type { ReactElement } from 'react';

import type { TrialStatus } from '@/domain/foodStatus';
import type { ColorToken, Theme } from '@/theme/theme';
import { useTheme } from '@/theme/useTheme';

import { Circle } from './Circle';
import { Icon } from './Icon';
import type { IconComponent } from './icons';

export type IconTone = 'primary' | 'muted' | TrialStatus;

interface IconCircleProps {
  icon: IconComponent;
  tone?: IconTone;
  size?: number;
}

function getToneColors({ colors, status }: Theme, tone: IconTone): [string, ColorToken] {
  if (tone === 'primary') return [colors.primary, 'onPrimary'];
  if (tone === 'muted') return [colors.primaryMuted, 'onPrimaryMuted'];
  return [status[tone].background, tone];
}

export function IconCircle({ icon, tone = 'muted', size = 40 }: IconCircleProps): ReactElement {
  const [backgroundColor, iconColor] = getToneColors(useTheme(), tone);
  return (
    <Circle size={size} color={backgroundColor}>
      <Icon icon={icon} size={size / 2} color={iconColor} />
    </Circle>
  );
}
