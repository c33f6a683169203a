import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AllergenBadge } from '@/components/food/AllergenBadge';
import { FoodStatusRing } from '@/components/food/FoodStatusRing';
import { AppText } from '@/components/ui/AppText';
import { CheckMark } from '@/components/ui/CheckMark';
import { PressableScale } from '@/components/ui/PressableScale';
import { Column, Row } from '@/components/ui/Stack';
import { Tag } from '@/components/ui/Tag';
import type { Food } from '@/domain/atlas';
import { getFoodStatus } from '@/domain/foodStatus';
import { previewNextTrial } from '@/domain/nextTrial';
import type { Baby } from '@/domain/records';
import { getTrialHistory } from '@/domain/trialIndex';
import { isReactionApplied, type QuickAddValues } from '@/forms/quickAddForm';
import { useAppSelector } from '@/hooks/useStore';
import { useToday } from '@/hooks/useToday';
import { joinLabelParts } from '@/i18n/formatters';
import { selectFoodStatus, selectTrialIndex } from '@/store/selectors';
import { SPACING } from '@/theme/tokens';

import { describeNextTrial, type DetailLine } from './describeNextTrial';

const UNTRIED_STATUS = getFoodStatus([]);

interface FoodCheckboxProps {
  food: Food;
  /** The ticked babies. */
  babies: readonly Baby[];
  isChecked: boolean;
  onToggle: () => void;
}

function useDetailLines(food: Food, babies: readonly Baby[]): DetailLine[] {
  const today = useToday();
  const trialIndex = useAppSelector(selectTrialIndex);
  const date = useWatch<QuickAddValues, 'date'>({ name: 'date' }) ?? today;
  const flaggedBabyIds = useWatch({
    compute: (values: QuickAddValues) =>
      values.babyIds.filter((babyId) => isReactionApplied(values, babyId, food.id)),
  });

  return babies.flatMap((baby) => {
    const history = getTrialHistory(trialIndex, baby.id, food.id);
    const preview = previewNextTrial(history, {
      date,
      possibleReaction: flaggedBabyIds.includes(baby.id),
    });
    const prefix = babies.length > 1 ? `${baby.name}: ` : '';
    return describeNextTrial(preview, date, today).map((line) => ({
      ...line,
      text: prefix + line.text,
    }));
  });
}

export function FoodCheckbox({
  food,
  babies,
  isChecked,
  onToggle,
}: FoodCheckboxProps): ReactElement {
  const { t } = useTranslation();
  const detailLines = useDetailLines(food, babies);
  // One ring stands for every ticked baby, so any baby's reaction takes precedence.
  const foodStatus = useAppSelector((state) => {
    const statuses = babies.map((baby) => selectFoodStatus(state, baby.id, food.id));
    return statuses.find(({ status }) => status === 'reaction') ?? statuses[0] ?? UNTRIED_STATUS;
  });
  const isHighAllergen = food.allergenLevel === 'high';
  const servingForm = food.servingForm && t(`food.servingForm.${food.servingForm}`);
  const labelParts = [
    food.name,
    isHighAllergen && t('food.allergenBadge.high'),
    servingForm,
    ...detailLines.map((line) => line.text),
  ];

  return (
    <PressableScale
      role="checkbox"
      aria-label={joinLabelParts(labelParts)}
      aria-checked={isChecked}
      onPress={onToggle}
      style={styles.row}
    >
      <FoodStatusRing foodId={food.id} foodStatus={foodStatus} size={50} />
      <Column fill>
        <Row wrap style={styles.titleRow}>
          <AppText variant="bodyStrong" color={isChecked ? 'text' : 'textSecondary'}>
            {food.name}
          </AppText>
          <Row wrap gap="xs" style={styles.tags}>
            {isHighAllergen && <AllergenBadge level="high" />}
            {servingForm && <Tag label={servingForm} />}
          </Row>
        </Row>
        {detailLines.map(({ text, color }, index) => (
          <AppText
            key={index}
            variant={color === 'reaction' ? 'captionStrong' : 'caption'}
            color={color}
          >
            {text}
          </AppText>
        ))}
      </Column>
      <CheckMark isChecked={isChecked} />
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: 10 },
  tags: { maxWidth: '100%' },
  titleRow: { columnGap: 6, rowGap: 2 },
});
