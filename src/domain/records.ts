import { z } from 'zod/v3';

export const AMOUNTS = ['tiny', 'small', 'medium', 'large'] as const;
export const PREFERENCES = ['liked', 'neutral', 'disliked'] as const;

export type Amount = (typeof AMOUNTS)[number];
export type Preference = (typeof PREFERENCES)[number];

// These schemas check structure only, so that no stored record can block a load by breaking an
// input rule. Forms, backups and pulls check formats and limits where a record enters the app.

export const babySchema = z.object({
  id: z.string(),
  name: z.string(),
  birthDate: z.string(),
  avatar: z.string().nullable(),
  createdAt: z.string(),
  updatedAt: z.string(),
  deleted: z.boolean(),
});

export const trialSchema = z.object({
  id: z.string(),
  babyId: z.string(),
  foodId: z.string(),
  date: z.string(),
  trialNumber: z.number(),
  amount: z.enum(AMOUNTS),
  preference: z.enum(PREFERENCES),
  possibleReaction: z.boolean(),
  reactionNotes: z.string().nullable(),
  /** When `possibleReaction` or `reactionNotes` last changed; null if neither changed. */
  reactionUpdatedAt: z.string().nullable(),
  notes: z.string().nullable(),
  dishName: z.string().nullable(),
  createdAt: z.string(),
  updatedAt: z.string(),
  deleted: z.boolean(),
});

/** An unlocked achievement. A locked achievement has no record. */
export const achievementSchema = z.object({
  id: z.string(),
  babyId: z.string(),
  unlockedAt: z.string(),
  updatedAt: z.string(),
  deleted: z.boolean(),
});

const recordSetSchema = z.object({
  babies: z.array(babySchema),
  trials: z.array(trialSchema),
  achievements: z.array(achievementSchema),
});

export const anyRecordSchema = z.union([trialSchema, babySchema, achievementSchema]);

/** The records and settings that a backup holds and an import replaces. */
export const backupContentSchema = recordSetSchema.extend({
  settings: z.object({
    themeId: z.string(),
    /** When `themeId` last changed. */
    updatedAt: z.string(),
    activeBabyId: z.string().nullable(),
    disclaimerAcceptedAt: z.string().nullable(),
  }),
});

export type Baby = z.infer<typeof babySchema>;
export type Trial = z.infer<typeof trialSchema>;
export type Achievement = z.infer<typeof achievementSchema>;
export type RecordSet = z.infer<typeof recordSetSchema>;
export type AnyRecord = z.infer<typeof anyRecordSchema>;
export type BackupContent = z.infer<typeof backupContentSchema>;
export type BackupSettings = BackupContent['settings'];
export type SyncedSettings = Pick<BackupSettings, 'themeId' | 'updatedAt'>;

/** All that the server keeps of a deleted record. A baby's `babyId` is its own id. */
export interface Tombstone {
  recordType: 'baby' | 'trial' | 'achievement';
  id: string;
  babyId: string;
  updatedAt: string;
}
