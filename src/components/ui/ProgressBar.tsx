import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RADIUS } from '@/theme/tokens';
import { createStylesHook } from '@/theme/useTheme';

/** `fraction` is from 0 to 1. The text beside the bar gives the value to screen readers. */
export function ProgressBar({ fraction }: { fraction: number }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.track}>
      <View style={[styles.fill, { width: `${100 * fraction}%` }]} />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  track: { alignSelf: 'stretch', borderRadius: RADIUS.pill, backgroundColor: colors.border },
  fill: { height: 8, borderRadius: RADIUS.pill, backgroundColor: colors.primary },
}));
