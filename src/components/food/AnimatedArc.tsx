import type { ReactElement } from 'react';
import Animated, {
  useAnimatedProps,
  useDerivedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import { Path, type PathProps } from 'react-native-svg';

const AnimatedPath = Animated.createAnimatedComponent(Path);

/** Lets the editor slide away before the arc starts. */
const START_DELAY_MS = 280;
const DRAW_DURATION_MS = 420;

interface AnimatedArcProps extends PathProps {
  /** An upper bound on the length of the path. */
  maxLength: number;
  isDrawn: boolean;
}

/** A path that draws itself from start to end when `isDrawn` becomes true. */
export function AnimatedArc({ maxLength, isDrawn, ...pathProps }: AnimatedArcProps): ReactElement {
  const progress = useDerivedValue(() =>
    withDelay(START_DELAY_MS, withTiming(isDrawn ? 1 : 0, { duration: DRAW_DURATION_MS })),
  );
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: maxLength * (1 - progress.get()),
    // A dash of length zero would still draw its round cap.
    strokeOpacity: progress.get() > 0 ? 1 : 0,
  }));
  return (
    <AnimatedPath
      {...pathProps}
      strokeDasharray={[maxLength, maxLength]}
      animatedProps={animatedProps}
    />
  );
}
