import * as fc from 'fast-check';

import { MAX_BACKUP_TIMESTAMP } from '@/domain/backupSchema';
import {
  MAX_AVATAR_LENGTH,
  MAX_BABY_NAME_LENGTH,
  MAX_DISH_NAME_LENGTH,
  MAX_IDENTIFIER_LENGTH,
  MAX_NOTES_LENGTH,
  MAX_TRIAL_NUMBER,
} from '@/domain/limits';
import { AMOUNTS, PREFERENCES, type BackupContent } from '@/domain/records';
import { sanitizeText } from '@/domain/text';

function createTimestampArbitrary(maxTimestamp: string): fc.Arbitrary<string> {
  return fc
    .date({
      min: new Date('0001-01-01T00:00:00Z'),
      max: new Date(maxTimestamp),
      noInvalidDate: true,
    })
    .map((instant) => instant.toISOString());
}

function createTextArbitrary(maxLength: number): fc.Arbitrary<string> {
  return fc
    .oneof(
      fc.string({ unit: 'binary', maxLength, size: 'max' }),
      fc.string({ unit: 'binary-ascii', maxLength }),
      fc.constantFrom('🥑'.repeat(maxLength), '__proto__', 'a\r\nb'),
    )
    .map(sanitizeText)
    .filter((text) => text !== '');
}

const timestampArbitrary = createTimestampArbitrary(MAX_BACKUP_TIMESTAMP);
const dateArbitrary = createTimestampArbitrary('9999-12-31T00:00:00Z').map((timestamp) =>
  timestamp.slice(0, 10),
);
const versionFields = { updatedAt: timestampArbitrary, deleted: fc.constant(false) };

const babyArbitrary = fc.record({
  id: fc.uuid(),
  name: createTextArbitrary(MAX_BABY_NAME_LENGTH),
  birthDate: dateArbitrary,
  avatar: fc.option(createTextArbitrary(MAX_AVATAR_LENGTH)),
  createdAt: timestampArbitrary,
  ...versionFields,
});

function createTrialArbitrary(babyId: fc.Arbitrary<string>) {
  return fc.record({
    id: fc.uuid(),
    babyId,
    foodId: createTextArbitrary(MAX_IDENTIFIER_LENGTH),
    date: dateArbitrary,
    trialNumber: fc.integer({ min: 1, max: MAX_TRIAL_NUMBER }),
    amount: fc.constantFrom(...AMOUNTS),
    preference: fc.constantFrom(...PREFERENCES),
    possibleReaction: fc.boolean(),
    reactionNotes: fc.option(createTextArbitrary(MAX_NOTES_LENGTH)),
    reactionUpdatedAt: fc.option(timestampArbitrary),
    notes: fc.option(createTextArbitrary(MAX_NOTES_LENGTH)),
    dishName: fc.option(createTextArbitrary(MAX_DISH_NAME_LENGTH)),
    createdAt: timestampArbitrary,
    ...versionFields,
  });
}

function createListArbitrary<Item extends { id: string }>(
  itemArbitrary: fc.Arbitrary<Item>,
  minLength = 0,
) {
  return fc.uniqueArray(itemArbitrary, { selector: ({ id }) => id, minLength, maxLength: 5 });
}

/** Any valid content, up to the limits of every field. */
export const backupContentArbitrary: fc.Arbitrary<BackupContent> = createListArbitrary(
  babyArbitrary,
  1,
).chain((babies) => {
  const babyId = fc.constantFrom(...babies.map(({ id }) => id));
  const id = createTextArbitrary(MAX_IDENTIFIER_LENGTH);
  return fc.record({
    babies: fc.constant(babies),
    trials: createListArbitrary(createTrialArbitrary(babyId)),
    achievements: createListArbitrary(
      fc.record({ id, babyId, unlockedAt: timestampArbitrary, ...versionFields }),
    ),
    settings: fc.record({
      themeId: id,
      updatedAt: timestampArbitrary,
      activeBabyId: fc.option(babyId),
      disclaimerAcceptedAt: fc.option(timestampArbitrary),
    }),
  });
});
