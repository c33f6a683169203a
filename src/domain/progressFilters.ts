import { FOODS, type AllergenLevel, type FoodCategory } from './atlas';
import { searchFoods } from './foodSearch';
import type { FoodProgress, TrialStatus } from './foodStatus';
import type { Preference } from './records';

/** An age in months, or 'babyAge' to follow the age of the active baby. */
export type AgeFilter = number | 'babyAge';

/** A food must satisfy every field. An empty list or a null `maxAge` accepts every food. */
export interface ProgressFilters {
  statuses: TrialStatus[];
  allergenLevels: AllergenLevel[];
  maxAge: AgeFilter | null;
  preferences: Preference[];
  categories: FoodCategory[];
}

export const EMPTY_FILTERS: ProgressFilters = {
  statuses: [],
  allergenLevels: [],
  maxAge: null,
  preferences: [],
  categories: [],
};

export const READY_TO_TRY_FILTERS: ProgressFilters = {
  ...EMPTY_FILTERS,
  statuses: ['untried', 'inProgress'],
  maxAge: 'babyAge',
};

function acceptsValue<Value>(acceptedValues: readonly Value[], value: Value): boolean {
  return acceptedValues.length === 0 || acceptedValues.includes(value);
}

export function getMaxAgeMonths({ maxAge }: ProgressFilters, babyAgeMonths: number): number | null {
  return maxAge === 'babyAge' ? babyAgeMonths : maxAge;
}

export function filterProgress(
  atlasProgress: readonly FoodProgress[],
  filters: ProgressFilters,
  babyAgeMonths: number,
): FoodProgress[] {
  const maxAgeMonths = getMaxAgeMonths(filters, babyAgeMonths);
  return atlasProgress.filter(
    ({ food, status, lastPreference }) =>
      (maxAgeMonths === null || food.minAgeMonths <= maxAgeMonths) &&
      acceptsValue(filters.statuses, status) &&
      acceptsValue(filters.allergenLevels, food.allergenLevel) &&
      acceptsValue(filters.preferences, lastPreference) &&
      acceptsValue(filters.categories, food.category),
  );
}

/** Returns the foods that match `query`, best match first. A null `category` accepts every food. */
export function searchProgress(
  atlasProgress: readonly FoodProgress[],
  query: string,
  category: FoodCategory | null,
): FoodProgress[] {
  const progressByFood = new Map(atlasProgress.map((progress) => [progress.food, progress]));
  return searchFoods(query, FOODS)
    .filter((food) => category === null || food.category === category)
    .flatMap((food) => progressByFood.get(food) ?? []);
}
