import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColumnCount } from '@/hooks/useLayout';
import { SPACING } from '@/theme/tokens';

const MIN_TILE_WIDTH = 70;

/** Lays out equal tiles in one row, or two to a row when large text needs the width. */
export function TileGrid({ children }: { children: ReactNode }): ReactElement {
  const fitsOneRow = useColumnCount(MIN_TILE_WIDTH) >= Children.count(children);
  return (
    <View style={styles.grid}>
      {Children.map(children, (tile) => (
        <View style={[styles.cell, { flexBasis: fitsOneRow ? 0 : '40%' }]}>{tile}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  cell: { flexGrow: 1 },
});
