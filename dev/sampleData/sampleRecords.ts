import { addCalendarDays, type CalendarDate } from '@/domain/calendarDate';
import type { Baby, Trial } from '@/domain/records';
import { getNextTrialNumber } from '@/domain/trials';

export interface SampleMeal extends Partial<Pick<Trial, 'amount' | 'preference' | 'notes'>> {
  daysAgo: number;
  dishName: string | null;
  foodIds: string[];
  reaction?: { foodId: string; notes: string };
}

let idCount = 0;

function generateSampleId(): string {
  idCount += 1;
  return `5a3b1e00-0000-4000-8000-${idCount.toString(16).padStart(12, '0')}`;
}

export function createSampleBaby(
  name: string,
  avatar: string | null,
  birthDate: CalendarDate,
): Baby {
  const createdAt = '2020-01-01T00:00:00.000Z';
  return {
    id: generateSampleId(),
    name,
    avatar,
    birthDate,
    createdAt,
    updatedAt: createdAt,
    deleted: false,
  };
}

/** Returns the trials of `meals`, which are ordered oldest first. */
export function createSampleTrials(
  baby: Baby,
  meals: readonly SampleMeal[],
  today: CalendarDate,
): Trial[] {
  const trialCounts = new Map<string, number>();
  return meals.flatMap(({ daysAgo, dishName, foodIds, reaction, ...details }, mealIndex) => {
    const date = addCalendarDays(today, -daysAgo);
    const createdAt = new Date(Date.parse(date) + mealIndex).toISOString();
    return foodIds.map((foodId): Trial => {
      const trialCount = trialCounts.get(foodId) ?? 0;
      trialCounts.set(foodId, trialCount + 1);
      const reactionNotes = reaction?.foodId === foodId ? reaction.notes : null;
      return {
        id: generateSampleId(),
        babyId: baby.id,
        foodId,
        date,
        trialNumber: getNextTrialNumber(trialCount),
        amount: 'small',
        preference: 'liked',
        notes: null,
        ...details,
        possibleReaction: reactionNotes !== null,
        reactionNotes,
        reactionUpdatedAt: null,
        dishName,
        createdAt,
        updatedAt: createdAt,
        deleted: false,
      };
    });
  });
}
