import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorToken } from '@/theme/theme';
import { RADIUS, SIZE, SPACING } from '@/theme/tokens';
import { createStylesHook } from '@/theme/useTheme';

import { AppText } from './AppText';
import { PressableScale } from './PressableScale';

interface SegmentedControlProps<Value extends string> {
  label: string;
  values: readonly Value[];
  selectedValue: Value;
  getLabel: (value: Value) => string;
  renderIcon?: (value: Value, color: ColorToken) => ReactNode;
  onSelect: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  values,
  selectedValue,
  getLabel,
  renderIcon,
  onSelect,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.control}>
      {values.map((value) => {
        const isSelected = value === selectedValue;
        const color = isSelected ? 'onPrimaryMuted' : 'textSecondary';
        return (
          <PressableScale
            key={value}
            role="radio"
            aria-label={getLabel(value)}
            aria-checked={isSelected}
            hitSlop={SEGMENT_HIT_SLOP}
            onPress={() => onSelect(value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            {renderIcon?.(value, color)}
            <AppText variant="label" color={color}>
              {getLabel(value)}
            </AppText>
          </PressableScale>
        );
      })}
    </View>
  );
}

const SEGMENT_HIT_SLOP = { top: SPACING.xs, bottom: SPACING.xs };

const useStyles = createStylesHook(({ colors, effects }) => ({
  control: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: SPACING.xs,
    borderRadius: RADIUS.field,
    backgroundColor: colors.surface,
    boxShadow: effects.cardShadow,
  },
  segment: {
    flexGrow: 1,
    minHeight: SIZE.field - 2 * SPACING.xs,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 6,
    borderRadius: RADIUS.control,
  },
  selected: { backgroundColor: colors.primaryMuted },
}));
