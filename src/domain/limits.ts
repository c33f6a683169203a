// Text lengths are in Unicode code points. The server enforces the same limits.
export const MAX_BABY_NAME_LENGTH = 40;
export const MAX_AVATAR_LENGTH = 16;
export const MAX_DISH_NAME_LENGTH = 60;
export const MAX_NOTES_LENGTH = 500;
/** Applies to `foodId`, `themeId` and an achievement's `id`. */
export const MAX_IDENTIFIER_LENGTH = 64;

export const MAX_TRIAL_NUMBER = 99;
export const MAX_BABY_COUNT = 50;
export const MAX_TRIAL_COUNT = 50_000;

export const MAX_PUSH_RECORD_COUNT = 500;

export const MAX_BACKUP_MEGABYTES = 50;
export const MAX_BACKUP_BYTES = MAX_BACKUP_MEGABYTES * 1_000_000;
/** Keeps an imported file far below the server's limit on rows. */
export const MAX_ACHIEVEMENT_COUNT = 5000;
