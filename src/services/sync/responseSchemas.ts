import { z } from 'zod/v3';

import {
  externalBabySchema,
  externalTrialSchema,
  identifierSchema,
  timestampSchema,
  uuidSchema,
  type Parser,
} from '@/domain/externalRecords';

import type { PullResponse, PushResponse } from './syncClient';

// The annotations make the type checker compare these schemas with the generated API types.

export const pushResponseSchema: Parser<PushResponse> = z.object({
  receivedCount: z.number().int(),
});

/** The fields that a pull response shares with a push request. */
export const syncedRecordsSchema = z.object({
  babies: z.array(externalBabySchema),
  trials: z.array(externalTrialSchema),
  achievements: z.array(
    z.object({
      id: identifierSchema,
      babyId: uuidSchema,
      unlockedAt: timestampSchema,
      updatedAt: timestampSchema,
      deleted: z.boolean(),
    }),
  ),
  settings: z.nullable(z.object({ themeId: identifierSchema, updatedAt: timestampSchema })),
});

export const pullResponseSchema: Parser<PullResponse> = syncedRecordsSchema.extend({
  tombstones: z.array(
    z.object({
      recordType: z.enum(['baby', 'trial', 'achievement']),
      id: identifierSchema,
      babyId: uuidSchema,
      updatedAt: timestampSchema,
    }),
  ),
  cursor: z.string(),
  hasMore: z.boolean(),
});

export const emptyResponseSchema = z.literal('');
