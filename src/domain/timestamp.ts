/** An instant in `Date.prototype.toISOString` form, so that string order is chronological. */
export type Timestamp = string;

export const EPOCH_TIMESTAMP: Timestamp = new Date(0).toISOString();

/**
 * Returns `now`, or 1 ms after `latestUpdatedAt` if that is later. An edit therefore supersedes
 * the version it was made from, even when that version came from a phone with a fast clock.
 */
export function getNextTimestamp(now: Date, latestUpdatedAt: Timestamp): Timestamp {
  return new Date(Math.max(now.getTime(), Date.parse(latestUpdatedAt) + 1)).toISOString();
}

export function getLatestTimestamp(timestamps: readonly Timestamp[]): Timestamp {
  return timestamps.reduce((latest, next) => (next > latest ? next : latest), EPOCH_TIMESTAMP);
}

/** Converts a valid ISO 8601 instant. One that is already a `Timestamp` is not parsed. */
export function normalizeTimestamp(isoInstant: string): Timestamp {
  return /\.\d{3}Z$/.test(isoInstant) ? isoInstant : new Date(isoInstant).toISOString();
}
