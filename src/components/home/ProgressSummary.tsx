import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { StatusDisclaimer } from '@/components/food/StatusDisclaimer';
import { AppText } from '@/components/ui/AppText';
import { Circle } from '@/components/ui/Circle';
import { HeroGradient } from '@/components/ui/HeroGradient';
import { Column, Row } from '@/components/ui/Stack';
import { TRIAL_STATUSES } from '@/domain/foodStatus';
import { useAppSelector } from '@/hooks/useStore';
import { selectStatusCounts } from '@/store/selectors';
import { SPACING } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

import { ProgressRing } from './ProgressRing';

const MAX_RING_SIZE = 148;
const RING_WIDTH_FRACTION = 0.335;
const MIN_LEGEND_WIDTH = 120;

export function ProgressSummary({ babyId }: { babyId: string }): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const { width, fontScale } = useWindowDimensions();
  const counts = useAppSelector((state) => selectStatusCounts(state, babyId));
  return (
    <HeroGradient style={styles.hero}>
      <Row wrap gap="lg" style={styles.content}>
        <ProgressRing
          counts={counts}
          size={Math.min(Math.round(width * RING_WIDTH_FRACTION), MAX_RING_SIZE)}
        />
        <Column gap="sm" style={[styles.legend, { flexBasis: MIN_LEGEND_WIDTH * fontScale }]}>
          {TRIAL_STATUSES.map((status) => {
            const label = t(`food.statusCount.${status}`);
            return (
              <Row
                key={status}
                accessible
                role="group"
                aria-label={`${label}: ${counts[status]}`}
                style={styles.legendRow}
              >
                <Circle size={10} color={theme.status[status].fill} />
                <AppText variant="label" style={styles.legendLabel}>
                  {label}
                </AppText>
                <AppText variant="button" style={styles.legendCount}>
                  {counts[status]}
                </AppText>
              </Row>
            );
          })}
        </Column>
      </Row>
      <StatusDisclaimer />
    </HeroGradient>
  );
}

const styles = StyleSheet.create({
  hero: { gap: SPACING.md, padding: SPACING.lg, paddingBottom: SPACING.md },
  content: { justifyContent: 'center' },
  legend: { flexGrow: 1, flexShrink: 1 },
  legendRow: { gap: 6 },
  legendLabel: { flex: 1 },
  legendCount: { flexShrink: 0 },
});
