import { useState, type ReactElement, type ReactNode } from 'react';
import {
  Animated,
  Pressable,
  type PressableProps,
  type Role,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { PRESSED_SCALE, SPRING } from '@/theme/tokens';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const PRESSED_WITHOUT_MOTION_STYLE = { opacity: 0.6 };

export interface PressableScaleProps extends Omit<
  PressableProps,
  'style' | 'children' | 'onPressIn' | 'onPressOut'
> {
  role: Role;
  'aria-label': string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of every control. A press scales it, or dims it under Reduce Motion. */
export function PressableScale({ style, ...pressableProps }: PressableScaleProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const [scale] = useState(() => new Animated.Value(1));

  function animateScale(toValue: number): void {
    Animated.spring(scale, { ...SPRING, toValue, useNativeDriver: true }).start();
  }

  if (isMotionReduced) {
    return (
      <Pressable
        style={({ pressed }) => [style, pressed && PRESSED_WITHOUT_MOTION_STYLE]}
        {...pressableProps}
      />
    );
  }
  return (
    <AnimatedPressable
      style={[style, { transform: [{ scale }] }]}
      onPressIn={() => animateScale(PRESSED_SCALE)}
      onPressOut={() => animateScale(1)}
      {...pressableProps}
    />
  );
}
