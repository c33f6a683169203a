import { z } from 'zod/v3';

import {
  createOptionalSchema,
  externalBabySchema,
  externalTrialSchema,
  identifierSchema,
  timestampSchema,
  uuidSchema,
} from './externalRecords';

export const BACKUP_FORMAT_VERSION = 1;

/** Every later edit is stamped after the latest imported timestamp, so that needs a bound. */
export const MAX_BACKUP_TIMESTAMP = '2100-12-31T23:59:59.999Z';

const boundedTimestampSchema = timestampSchema.refine(
  (timestamp) => timestamp <= MAX_BACKUP_TIMESTAMP,
);
const optionalTimestampSchema = createOptionalSchema(boundedTimestampSchema);
const recordTimestamps = { createdAt: boundedTimestampSchema, updatedAt: boundedTimestampSchema };

export const backupVersionSchema = z.object({ formatVersion: z.number().int().min(1) });

/** Enough of the structure to count the records before any is validated. */
export const backupListsSchema = z.object({
  babies: z.custom<unknown[]>(Array.isArray),
  trials: z.custom<unknown[]>(Array.isArray),
  achievements: z.custom<unknown[]>(Array.isArray),
});

export const backupFileSchema = z.object({
  exportedAt: boundedTimestampSchema,
  babies: z.array(externalBabySchema.extend(recordTimestamps)),
  trials: z.array(
    externalTrialSchema.extend({
      ...recordTimestamps,
      reactionUpdatedAt: optionalTimestampSchema,
    }),
  ),
  achievements: z.array(
    z.object({
      id: identifierSchema,
      babyId: createOptionalSchema(uuidSchema),
      unlockedAt: optionalTimestampSchema,
      updatedAt: optionalTimestampSchema,
      deleted: createOptionalSchema(z.boolean()),
    }),
  ),
  settings: z.object({
    themeId: identifierSchema,
    updatedAt: optionalTimestampSchema,
    activeBabyId: createOptionalSchema(uuidSchema),
    disclaimerAcceptedAt: optionalTimestampSchema,
  }),
});

export type ParsedBackupFile = z.infer<typeof backupFileSchema>;
