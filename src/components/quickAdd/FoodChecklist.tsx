import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ConsultNote } from '@/components/food/ConsultNote';
import { StatusDisclaimer } from '@/components/food/StatusDisclaimer';
import { AppText } from '@/components/ui/AppText';
import { ListCard } from '@/components/ui/Card';
import { toggleItem } from '@/domain/collections';
import { needsConsultNoteWhenLogging } from '@/domain/foodStatus';
import { getListedFoods, type QuickAddValues } from '@/forms/quickAddForm';
import { useAppSelector } from '@/hooks/useStore';
import { selectFoodStatus } from '@/store/selectors';
import { SPACING } from '@/theme/tokens';

import { FoodCheckbox } from './FoodCheckbox';
import { FoodSearch, type FoodSearchToggleProps } from './FoodSearch';
import { useTickedBabies, useTickedFoods } from './useQuickAddSelection';

/** The foods of the dish, the search for more, and the notes that the ticked foods call for. */
export function FoodChecklist(searchProps: FoodSearchToggleProps): ReactElement {
  const { t } = useTranslation();
  const addedIds = useController<QuickAddValues, 'addedFoodIds'>({ name: 'addedFoodIds' }).field;
  const untickedIds = useController<QuickAddValues, 'untickedFoodIds'>({
    name: 'untickedFoodIds',
  }).field;
  const hasDishName = useWatch({
    compute: (values: QuickAddValues) => values.dishName.trim() !== '',
  });
  const listedFoods = useWatch({ compute: (values: QuickAddValues) => getListedFoods(values) });
  const tickedFoods = useTickedFoods();
  const babies = useTickedBabies();
  const showsConsultNote = useAppSelector((state) =>
    tickedFoods.some((food) =>
      babies.some((baby) =>
        needsConsultNoteWhenLogging(food, selectFoodStatus(state, baby.id, food.id).status),
      ),
    ),
  );

  function addFood(foodId: string): void {
    addedIds.onChange([...addedIds.value, foodId]);
    untickedIds.onChange(untickedIds.value.filter((untickedId) => untickedId !== foodId));
  }

  return (
    <>
      <ListCard>
        {listedFoods.length === 0 && !searchProps.isSearchOpen && (
          <AppText variant="secondary" color="textSecondary" style={styles.hint}>
            {t(hasDishName ? 'quickAdd.noMatch' : 'quickAdd.hint')}
          </AppText>
        )}
        {listedFoods.map((food) => (
          <FoodCheckbox
            key={food.id}
            food={food}
            babies={babies}
            isChecked={!untickedIds.value.includes(food.id)}
            onToggle={() => untickedIds.onChange(toggleItem(untickedIds.value, food.id))}
          />
        ))}
        <FoodSearch
          label={t(listedFoods.length > 0 ? 'quickAdd.addAnotherFood' : 'quickAdd.addFood')}
          onPickFood={addFood}
          {...searchProps}
        />
      </ListCard>
      {listedFoods.length > 0 && <StatusDisclaimer />}
      {showsConsultNote && <ConsultNote />}
    </>
  );
}

const styles = StyleSheet.create({
  hint: { paddingVertical: SPACING.lg },
});
