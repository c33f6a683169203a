import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AllergenBadge } from '@/components/food/AllergenBadge';
import { FoodStatusRing } from '@/components/food/FoodStatusRing';
import { AppText } from '@/components/ui/AppText';
import { PressableScale } from '@/components/ui/PressableScale';
import { Column, Row } from '@/components/ui/Stack';
import type { FoodProgress } from '@/domain/foodStatus';
import { useLayoutClass } from '@/hooks/useLayout';
import { t } from '@/i18n';
import { formatMinAge } from '@/i18n/formatters';
import { SPACING } from '@/theme/tokens';

interface AtlasRowProps {
  progress: FoodProgress;
  onPress: (foodId: string) => void;
}

export const AtlasRow = memo(function AtlasRow({ progress, onPress }: AtlasRowProps): ReactElement {
  const { food, status } = progress;
  const statusLabel = t(`food.status.${status}`);
  const trialCountLabel = t('common.trialCount', { count: progress.trialCount });
  const labelParts = [
    food.name,
    statusLabel,
    trialCountLabel,
    t(`food.allergenBadge.${food.allergenLevel}`),
    formatMinAge(food, 'long'),
  ];
  const isRegularLayout = useLayoutClass() === 'regular';
  const statusText = (
    <AppText variant="captionStrong" color={status}>
      {statusLabel}
    </AppText>
  );
  const trialCountText = (
    <AppText variant="caption" color="textSecondary">
      {trialCountLabel}
    </AppText>
  );

  return (
    <PressableScale
      role="button"
      aria-label={labelParts.join(', ')}
      onPress={() => onPress(food.id)}
      style={styles.row}
    >
      <FoodStatusRing foodId={food.id} foodStatus={progress} size={54} />
      <Column fill gap="xs">
        <Row wrap style={styles.line}>
          <AppText variant="bodyStrong" style={styles.leadingText}>
            {food.name}
          </AppText>
          {isRegularLayout && statusText}
        </Row>
        <Row wrap style={styles.line}>
          <AllergenBadge level={food.allergenLevel} />
          <AppText variant="caption" color="textSecondary" style={styles.leadingText}>
            {formatMinAge(food, 'short')}
          </AppText>
          {isRegularLayout && trialCountText}
        </Row>
        {!isRegularLayout && (
          <Row wrap style={styles.line}>
            {statusText}
            {trialCountText}
          </Row>
        )}
      </Column>
    </PressableScale>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: 10 },
  line: { columnGap: 6, rowGap: 2 },
  leadingText: { flexGrow: 1 },
});
