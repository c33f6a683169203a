import { FOODS, getFood, type Food } from '@/domain/atlas';
import type { CalendarDate } from '@/domain/calendarDate';
import { matchFoods } from '@/domain/foodMatching';
import { MAX_DISH_NAME_LENGTH } from '@/domain/limits';
import type { Meal } from '@/domain/meals';
import type { Baby } from '@/domain/records';
import { sanitizeText, truncateText } from '@/domain/text';
import type { NewTrialFields } from '@/domain/trials';
import { t } from '@/i18n';

import {
  DEFAULT_TRIAL_DETAILS,
  parseTrialDetails,
  validateTrialDetails,
  type TrialDetailsValues,
} from './trialDetailsForm';
import { getLengthError, type FieldErrors } from './validation';

/** The ticked foods are those that `dishName` names or the user added, minus the unticked ones. */
export interface DishValues {
  dishName: string;
  /** The foods of a repeated meal that its name does not mention. Emptying the name clears them. */
  repeatedFoodIds: string[];
  addedFoodIds: string[];
  untickedFoodIds: string[];
}

export interface QuickAddValues extends DishValues, TrialDetailsValues {
  babyIds: string[];
  // The reaction is narrowed by exclusion, so that it also covers a food or baby ticked later.
  reactionExcludedFoodIds: string[];
  reactionExcludedBabyIds: string[];
}

const EMPTY_DISH: DishValues = {
  dishName: '',
  repeatedFoodIds: [],
  addedFoodIds: [],
  untickedFoodIds: [],
};

/** Returns values that tick exactly the foods of `meal`. */
export function getDishValues(meal: Meal): DishValues {
  const mealFoodIds = meal.trials.map((trial) => trial.foodId);
  const dishName = truncateText(meal.name, MAX_DISH_NAME_LENGTH);
  const matchedFoodIds = matchFoods(dishName, FOODS).map((food) => food.id);
  return {
    dishName,
    addedFoodIds: [],
    repeatedFoodIds: mealFoodIds.filter((foodId) => !matchedFoodIds.includes(foodId)),
    untickedFoodIds: matchedFoodIds.filter((foodId) => !mealFoodIds.includes(foodId)),
  };
}

/** `repeatedMeal` supplies the dish, amount and preference, but never its date, reaction or notes. */
export function getQuickAddValues(babyId: string, repeatedMeal?: Meal): QuickAddValues {
  const values: QuickAddValues = {
    ...DEFAULT_TRIAL_DETAILS,
    ...EMPTY_DISH,
    babyIds: [babyId],
    reactionExcludedFoodIds: [],
    reactionExcludedBabyIds: [],
  };
  if (!repeatedMeal) return values;
  const [{ amount, preference }] = repeatedMeal.trials;
  return { ...values, ...getDishValues(repeatedMeal), amount, preference };
}

/** The foods that have a row, ticked or not. */
export function getListedFoods({ dishName, repeatedFoodIds, addedFoodIds }: DishValues): Food[] {
  const addedFoods = [...repeatedFoodIds, ...addedFoodIds].flatMap(
    (foodId) => getFood(foodId) ?? [],
  );
  return [...new Set([...matchFoods(dishName, FOODS), ...addedFoods])];
}

export function getTickedFoods(values: DishValues): Food[] {
  return getListedFoods(values).filter((food) => !values.untickedFoodIds.includes(food.id));
}

export function getTickedBabies(babyIds: readonly string[], babies: readonly Baby[]): Baby[] {
  return babies.filter((baby) => babyIds.includes(baby.id));
}

function areAllExcluded(items: readonly { id: string }[], excludedIds: readonly string[]): boolean {
  return items.length > 0 && items.every(({ id }) => excludedIds.includes(id));
}

export function validateQuickAdd(
  values: QuickAddValues,
  babies: readonly Baby[],
  today: CalendarDate,
): FieldErrors<QuickAddValues> {
  const tickedBabies = getTickedBabies(values.babyIds, babies);
  const errors: FieldErrors<QuickAddValues> = {
    ...validateTrialDetails(values, tickedBabies, today),
    dishName: getLengthError(values.dishName, MAX_DISH_NAME_LENGTH),
  };
  if (!values.possibleReaction) return errors;
  if (areAllExcluded(getTickedFoods(values), values.reactionExcludedFoodIds)) {
    errors.reactionExcludedFoodIds = t('quickAdd.reactionFoodRequired');
  }
  if (areAllExcluded(tickedBabies, values.reactionExcludedBabyIds)) {
    errors.reactionExcludedBabyIds = t('quickAdd.reactionBabyRequired');
  }
  return errors;
}

export function isReactionApplied(values: QuickAddValues, babyId: string, foodId: string): boolean {
  return (
    values.possibleReaction &&
    !values.reactionExcludedBabyIds.includes(babyId) &&
    !values.reactionExcludedFoodIds.includes(foodId)
  );
}

/** Returns one trial for each ticked baby and food. */
export function parseQuickAdd(
  values: QuickAddValues,
  babies: readonly Baby[],
  today: CalendarDate,
): NewTrialFields[] {
  const foods = getTickedFoods(values);
  const foodNames = foods.map((food) => food.name).join(', ');
  const dishName = sanitizeText(values.dishName) || truncateText(foodNames, MAX_DISH_NAME_LENGTH);

  return getTickedBabies(values.babyIds, babies).flatMap((baby) =>
    foods.map((food) => {
      const possibleReaction = isReactionApplied(values, baby.id, food.id);
      const details = parseTrialDetails({ ...values, possibleReaction }, today);
      return { ...details, babyId: baby.id, foodId: food.id, dishName };
    }),
  );
}
