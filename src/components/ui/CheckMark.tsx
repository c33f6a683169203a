import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '@/theme/useTheme';

import { Icon } from './Icon';
import { CheckIcon } from './icons';

const SHAPES = {
  circle: { size: 28, borderRadius: 14 },
  square: { size: 22, borderRadius: 7 },
};

interface CheckMarkProps {
  isChecked: boolean;
  shape?: keyof typeof SHAPES;
}

/** The visual state of a checkbox or radio button. The parent control supplies the role. */
export function CheckMark({ isChecked, shape = 'circle' }: CheckMarkProps): ReactElement {
  const styles = useStyles();
  const { size, borderRadius } = SHAPES[shape];
  return (
    <View
      style={[
        styles.mark,
        isChecked && styles.checked,
        { width: size, height: size, borderRadius },
      ]}
    >
      {isChecked && <Icon icon={CheckIcon} size={size * 0.6} color="onPrimary" strokeWidth={3.2} />}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, status }) => ({
  mark: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: status.untried.fill,
    backgroundColor: colors.surface,
  },
  checked: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
