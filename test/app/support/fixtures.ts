import { addCalendarDays, type CalendarDate } from '@/domain/calendarDate';
import type { AnyRecord, Trial } from '@/domain/records';
import { groupRecordsByType } from '@/domain/recordSet';
import { createBabyRecord, createTrialRecord } from '@test/recordBuilders';

export const MIA = createBabyRecord();
export const LEO = createBabyRecord({
  id: 'b0000000-0000-4000-8000-000000000002',
  name: 'Leo',
  birthDate: '2025-01-20',
});

/** Returns `trialCount` trials of one food, numbered from 1. */
export function createTrialHistory(trialCount: number, fields: Partial<Trial> = {}): Trial[] {
  return Array.from({ length: trialCount }, (_, index) =>
    createTrialRecord({ trialNumber: index + 1, ...fields }),
  );
}

export function createMealTrials(
  dishName: string,
  foodIds: string[],
  fields: Partial<Trial> = {},
): Trial[] {
  return foodIds.map((foodId) => createTrialRecord({ foodId, dishName, ...fields }));
}

export function createReactionTrial(fields: Partial<Trial> = {}): Trial {
  return createTrialRecord({ possibleReaction: true, reactionNotes: 'Rash on chin', ...fields });
}

export function createBackupText(records: AnyRecord[], fields: object = {}): string {
  return JSON.stringify({
    formatVersion: 1,
    exportedAt: '2026-03-05T17:30:00.000Z',
    ...groupRecordsByType(records),
    settings: { themeId: 'sweetPea', activeBabyId: null, disclaimerAcceptedAt: null },
    ...fields,
  });
}

/** Leo, with three trials of pear and a possible reaction to egg. */
export const LEO_BACKUP_TEXT = createBackupText([
  LEO,
  ...createTrialHistory(3, { babyId: LEO.id, foodId: 'pear' }),
  createReactionTrial({ babyId: LEO.id, foodId: 'egg' }),
]);

/** Returns one trial of avocado for each of `dayCount` consecutive days. */
export function createDailyTrials(firstDate: CalendarDate, dayCount: number): Trial[] {
  return createTrialHistory(dayCount).map((trial, index) => ({
    ...trial,
    date: addCalendarDays(firstDate, index),
  }));
}
