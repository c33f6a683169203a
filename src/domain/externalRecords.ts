import * as z from 'zod/mini';

import {
  MAX_AVATAR_LENGTH,
  MAX_BABY_NAME_LENGTH,
  MAX_DISH_NAME_LENGTH,
  MAX_IDENTIFIER_LENGTH,
  MAX_NOTES_LENGTH,
  MAX_TRIAL_NUMBER,
} from './limits';
import { AMOUNTS, PREFERENCES } from './records';
import { countCodePoints, sanitizeOptionalText, sanitizeText } from './text';
import { normalizeTimestamp } from './timestamp';

// Schemas for the records of a backup file or a pull. They check every format and limit that the
// server checks, and normalize ids, text and timestamps to the form that the store uses.

export const uuidSchema = z.guid().check(z.toLowerCase());

/** The server's date types start at year 1. */
const isAfterYearZero = z.regex(/^(?!0000)\d{4}-/);

const calendarDateSchema = z.iso.date().check(isAfterYearZero);

export const timestampSchema = z.iso
  .datetime({ offset: true, abort: true })
  .check(z.overwrite(normalizeTimestamp), isAfterYearZero);

/** Reads an absent field as null. */
export function createOptionalSchema<Value>(
  schema: z.ZodMiniType<Value>,
): z.ZodMiniType<Value | null> {
  return z._default(z.nullable(schema), null);
}

function createTextSchema(maxLength: number): z.ZodMiniType<string> {
  return z.string().check(
    z.overwrite(sanitizeText),
    z.refine((text) => text !== '' && countCodePoints(text) <= maxLength),
  );
}

function createOptionalTextSchema(maxLength: number): z.ZodMiniType<string | null> {
  return z
    .pipe(
      createOptionalSchema(z.string()),
      z.transform((text) => sanitizeOptionalText(text ?? '')),
    )
    .check(z.refine((text) => countCodePoints(text ?? '') <= maxLength));
}

export const identifierSchema = createTextSchema(MAX_IDENTIFIER_LENGTH);

const deletedSchema = z.pipe(
  createOptionalSchema(z.boolean()),
  z.transform((deleted) => deleted ?? false),
);

export const externalBabySchema = z.object({
  id: uuidSchema,
  name: createTextSchema(MAX_BABY_NAME_LENGTH),
  birthDate: calendarDateSchema,
  avatar: createOptionalTextSchema(MAX_AVATAR_LENGTH),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  deleted: deletedSchema,
});

export const externalTrialSchema = z.object({
  id: uuidSchema,
  babyId: uuidSchema,
  foodId: identifierSchema,
  date: calendarDateSchema,
  trialNumber: z.int().check(z.minimum(1), z.maximum(MAX_TRIAL_NUMBER)),
  amount: z.enum(AMOUNTS),
  preference: z.enum(PREFERENCES),
  possibleReaction: z.boolean(),
  reactionNotes: createOptionalTextSchema(MAX_NOTES_LENGTH),
  reactionUpdatedAt: createOptionalSchema(timestampSchema),
  notes: createOptionalTextSchema(MAX_NOTES_LENGTH),
  dishName: createOptionalTextSchema(MAX_DISH_NAME_LENGTH),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  deleted: deletedSchema,
});
