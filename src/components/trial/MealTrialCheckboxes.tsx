import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FoodCircle } from '@/components/food/FoodImage';
import { StatusBadge } from '@/components/food/StatusBadge';
import { ListCard } from '@/components/ui/Card';
import { CheckMark } from '@/components/ui/CheckMark';
import { FieldMessage } from '@/components/ui/FieldMessage';
import { LabeledField } from '@/components/ui/LabeledField';
import { ListRow, PressableListRow } from '@/components/ui/ListRow';
import { getFoodName } from '@/domain/atlas';
import { toggleItem } from '@/domain/collections';
import type { Meal } from '@/domain/meals';
import type { Trial } from '@/domain/records';
import type { MealReactionValues } from '@/forms/mealReactionForm';

/** Chooses the trials of `meal` to flag. A flagged trial is listed but keeps its own notes. */
export function MealTrialCheckboxes({ meal }: { meal: Meal }): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController<MealReactionValues, 'trialIds'>({ name: 'trialIds' });

  function renderTrial({ id, foodId, possibleReaction }: Trial): ReactElement {
    const rowProps = {
      leading: <FoodCircle foodId={foodId} size={44} />,
      title: getFoodName(foodId),
    };
    if (possibleReaction) {
      return (
        <ListRow
          key={id}
          {...rowProps}
          subtitle={t('meal.alreadyFlagged')}
          subtitleColor="reaction"
          trailing={<StatusBadge status="reaction" size={30} />}
        />
      );
    }
    const isChecked = field.value.includes(id);
    return (
      <PressableListRow
        key={id}
        {...rowProps}
        role="checkbox"
        aria-checked={isChecked}
        trailing={<CheckMark isChecked={isChecked} />}
        onPress={() => field.onChange(toggleItem(field.value, id))}
      />
    );
  }

  return (
    <LabeledField label={t('quickAdd.reactionFoods')}>
      <ListCard>{meal.trials.map(renderTrial)}</ListCard>
      <FieldMessage message={fieldState.error?.message} />
    </LabeledField>
  );
}
