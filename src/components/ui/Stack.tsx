import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { SPACING } from '@/theme/tokens';

interface StackProps extends ViewProps {
  gap?: keyof typeof SPACING;
  /** Takes the space that its siblings leave. */
  fill?: boolean;
}

export function Column({ gap, fill, style, ...viewProps }: StackProps): ReactElement {
  return <View style={[gap && { gap: SPACING[gap] }, fill && styles.fill, style]} {...viewProps} />;
}

/** Centers its children vertically. With `wrap`, those that do not fit move to the next line. */
export function Row({
  gap = 'sm',
  wrap,
  style,
  ...stackProps
}: StackProps & { wrap?: boolean }): ReactElement {
  return <Column gap={gap} style={[styles.row, wrap && styles.wrap, style]} {...stackProps} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
});
