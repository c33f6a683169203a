import { FOODS } from '@/domain/atlas';
import { addCalendarDays, type CalendarDate } from '@/domain/calendarDate';
import { AMOUNTS, PREFERENCES, type RecordSet } from '@/domain/records';

import { createRandomGenerator, type RandomGenerator } from './random';
import { createSampleBaby, createSampleTrials, type SampleMeal } from './sampleRecords';

const FOODS_PER_MEAL = 3;
const MEALS_PER_DAY = 4;
const REACTION_PROBABILITY = 0.01;
const NOTE_PROBABILITY = 0.2;

function generateMeals(mealCount: number, { getRandom, pickItem }: RandomGenerator): SampleMeal[] {
  // Half of all picks come from a few staples, as in a real diet.
  const stapleFoods = Array.from({ length: 15 }, () => pickItem(FOODS));

  return Array.from({ length: mealCount }, (_, mealIndex) => {
    const foods = new Set([pickItem(FOODS)]);
    while (foods.size < FOODS_PER_MEAL)
      foods.add(pickItem(getRandom() < 0.75 ? stapleFoods : FOODS));
    const foodIds = Array.from(foods, (food) => food.id);
    return {
      daysAgo: Math.floor((mealCount - 1 - mealIndex) / MEALS_PER_DAY),
      dishName: Array.from(foods, (food) => food.name).join(', '),
      foodIds,
      amount: pickItem(AMOUNTS),
      preference: pickItem(PREFERENCES),
      notes: getRandom() < NOTE_PROBABILITY ? 'Mashed with a fork; finished about half.' : null,
      reaction:
        getRandom() < REACTION_PROBABILITY
          ? { foodId: pickItem(foodIds), notes: 'Red cheeks for an hour.' }
          : undefined,
    };
  });
}

/** Twins who share `trialCount` random trials equally. */
export function createGeneratedSample(
  trialCount: number,
  seed: number,
  today: CalendarDate,
): RecordSet {
  const generator = createRandomGenerator(seed);
  const trialsPerBaby = Math.ceil(trialCount / 2);
  const mealCount = Math.ceil(trialsPerBaby / FOODS_PER_MEAL);
  const birthDate = addCalendarDays(today, -(185 + Math.ceil(mealCount / MEALS_PER_DAY)));
  const babies = [
    createSampleBaby('Mia', '🐣', birthDate),
    createSampleBaby('Leo', '🦊', birthDate),
  ];
  const trials = babies.flatMap((baby) =>
    createSampleTrials(baby, generateMeals(mealCount, generator), today).slice(-trialsPerBaby),
  );
  return { babies, trials: trials.slice(0, trialCount), achievements: [] };
}
