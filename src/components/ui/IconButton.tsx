import type { ReactElement } from 'react';

import { RADIUS, SIZE } from '@/theme/tokens';
import { createStylesHook } from '@/theme/useTheme';

import { Icon } from './Icon';
import type { IconComponent } from './icons';
import { PressableScale } from './PressableScale';

interface IconButtonProps {
  icon: IconComponent;
  label: string;
  onPress: () => void;
}

export function IconButton({ icon, label, onPress }: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <PressableScale
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      style={styles.button}
    >
      <Icon icon={icon} />
    </PressableScale>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  button: {
    width: SIZE.touchTarget,
    height: SIZE.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
