import foodsJson from '../../assets/foods.json';

export const FOOD_CATEGORIES = [
  'vegetables',
  'fruits',
  'grains',
  'legumes',
  'nutsSeeds',
  'seafood',
  'meat',
  'eggsDairy',
  'oils',
] as const;
export const ALLERGEN_LEVELS = ['low', 'medium', 'high'] as const;

export type FoodCategory = (typeof FOOD_CATEGORIES)[number];
export type AllergenLevel = (typeof ALLERGEN_LEVELS)[number];
export type ServingForm = 'ground' | 'cut' | 'drink';

export interface Food {
  readonly id: string;
  readonly name: string;
  readonly category: FoodCategory;
  readonly allergenLevel: AllergenLevel;
  readonly minAgeMonths: number;
  /** The form that `minAgeMonths` refers to, or null when the age needs no qualifier. */
  readonly servingForm: ServingForm | null;
  readonly aliases: readonly string[];
}

// JSON imports widen enum values to string; atlas.test.ts validates them.
export const FOODS = foodsJson as readonly Food[];

/** The distinct `minAgeMonths` values, ascending. */
export const ATLAS_AGES_MONTHS: readonly number[] = [
  ...new Set(FOODS.map((food) => food.minAgeMonths)),
].sort((first, second) => first - second);

export const ATLAS_MIN_AGE_MONTHS = Math.min(...ATLAS_AGES_MONTHS);

const foodsById = new Map(FOODS.map((food) => [food.id, food]));

/** Returns undefined for a `foodId` outside the atlas, which a backup or a pull can supply. */
export function getFood(foodId: string): Food | undefined {
  return foodsById.get(foodId);
}

/** Returns the atlas name, or `foodId` itself when it is outside the atlas. */
export function getFoodName(foodId: string): string {
  return getFood(foodId)?.name ?? foodId;
}
