import { z } from 'zod/v3';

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

/** A schema that turns any input into `Output` or refuses it. */
export type Parser<Output> = z.ZodType<Output, z.ZodTypeDef, unknown>;

export const uuidSchema = z.string().uuid().toLowerCase();

/** The server's date types hold the years 1 to 9999. */
function hasStorableYear(isoDate: string): boolean {
  return /^(?!0000)\d{4}-/.test(isoDate);
}

const calendarDateSchema = z.string().date().refine(hasStorableYear);

export const timestampSchema = z
  .string()
  .datetime({ offset: true })
  // `datetime` accepts any digits as an offset.
  .regex(/(Z|[+-]([01]\d|2[0-3]):[0-5]\d)$/)
  .transform(normalizeTimestamp)
  .refine(hasStorableYear);

/** Reads an absent field as null. */
export function createOptionalSchema<Value>(schema: Parser<Value>): Parser<Value | null> {
  return schema.nullable().default(null);
}

function createTextSchema(maxLength: number): Parser<string> {
  return z
    .string()
    .transform(sanitizeText)
    .refine((text) => text !== '' && countCodePoints(text) <= maxLength);
}

function createOptionalTextSchema(maxLength: number): Parser<string | null> {
  return createOptionalSchema(
    z
      .string()
      .transform(sanitizeOptionalText)
      .refine((text) => countCodePoints(text ?? '') <= maxLength),
  );
}

export const identifierSchema = createTextSchema(MAX_IDENTIFIER_LENGTH);

const deletedSchema = z
  .boolean()
  .nullish()
  .transform((deleted) => deleted ?? false);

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
  trialNumber: z.number().int().min(1).max(MAX_TRIAL_NUMBER),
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
