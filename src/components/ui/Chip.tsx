import type { ReactElement } from 'react';

import { CHIP_HIT_SLOP, RADIUS, SIZE, SPACING } from '@/theme/tokens';
import { createStylesHook } from '@/theme/useTheme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { CheckIcon, XIcon } from './icons';
import { PressableScale } from './PressableScale';

interface ChipProps {
  role: 'checkbox' | 'radio';
  label: string;
  isChecked: boolean;
  onPress: () => void;
}

export function Chip({ role, label, isChecked, onPress }: ChipProps): ReactElement {
  const styles = useStyles();
  return (
    <PressableScale
      role={role}
      aria-label={label}
      aria-checked={isChecked}
      hitSlop={CHIP_HIT_SLOP}
      onPress={onPress}
      style={[styles.chip, isChecked && styles.checked]}
    >
      {isChecked && <Icon icon={CheckIcon} size={14} color="onPrimaryMuted" strokeWidth={3} />}
      <AppText variant="label" color={isChecked ? 'onPrimaryMuted' : 'text'}>
        {label}
      </AppText>
    </PressableScale>
  );
}

interface RemovableChipProps {
  label: string;
  removeLabel: string;
  onRemove: () => void;
}

export function RemovableChip({ label, removeLabel, onRemove }: RemovableChipProps): ReactElement {
  const styles = useStyles();
  return (
    <PressableScale
      role="button"
      aria-label={removeLabel}
      hitSlop={CHIP_HIT_SLOP}
      onPress={onRemove}
      style={[styles.chip, styles.checked]}
    >
      <AppText variant="label" color="onPrimaryMuted">
        {label}
      </AppText>
      <Icon icon={XIcon} size={14} color="onPrimaryMuted" strokeWidth={3} />
    </PressableScale>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  chip: {
    minHeight: SIZE.chip,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  checked: { borderColor: colors.primary, backgroundColor: colors.primaryMuted },
}));
