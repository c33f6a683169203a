import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { RADIUS, SPACING } from '@/theme/tokens';

import { AppText } from './AppText';
import { Card } from './Card';
import { Circle } from './Circle';
import { Row } from './Stack';

interface CountTileProps {
  label: string;
  count: number;
  dotColor?: string;
}

/** A tile for `TileGrid`. */
export function CountTile({ label, count, dotColor }: CountTileProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card accessible role="group" aria-label={`${label}: ${count}`} style={styles.tile}>
      <Row style={styles.count}>
        {dotColor !== undefined && <Circle size={9} color={dotColor} />}
        <AppText variant="section">{t('common.number', { value: count })}</AppText>
      </Row>
      <AppText variant="tab" color="textSecondary" align="center" style={styles.label}>
        {label}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 0,
    paddingHorizontal: 0,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.field,
  },
  count: { gap: 6 },
  label: { marginVertical: 'auto' },
});
