import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Circle } from '@/components/ui/Circle';
import { Icon } from '@/components/ui/Icon';
import { BabyIcon } from '@/components/ui/icons';
import type { Baby } from '@/domain/records';
import { truncateText } from '@/domain/text';
import { useTheme } from '@/theme/useTheme';

interface BabyAvatarProps {
  baby: Pick<Baby, 'name' | 'avatar'>;
  size?: number;
  color?: string;
}

/** Shows the baby's emoji, or else the initial of the name, or else an icon. */
export function BabyAvatar({ baby, size = 40, color }: BabyAvatarProps): ReactElement {
  const { colors } = useTheme();
  const symbol = baby.avatar ?? truncateText(baby.name, 1).toUpperCase();
  return (
    <Circle size={size} color={color ?? colors.surfaceMuted} style={{ overflow: 'hidden' }}>
      {symbol === '' ? (
        <Icon icon={BabyIcon} size={size * 0.55} color="primary" strokeWidth={1.8} />
      ) : (
        <AppText
          aria-hidden
          variant="bodyStrong"
          color="onPrimaryMuted"
          numberOfLines={1}
          allowFontScaling={false}
          style={{ fontSize: size * 0.52, lineHeight: size * 0.72 }}
        >
          {symbol}
        </AppText>
      )}
    </Circle>
  );
}
