import type { AnyRecord } from './records';
import { isTrial } from './recordSet';

/**
 * Merges two versions of one record as the server does. `localVersion` wins only if it is strictly
 * newer. Between two live trials, the reaction follows the greater `reactionUpdatedAt` instead, so
 * that an edit made without sight of a reaction cannot erase it.
 */
export function mergeVersions(serverVersion: AnyRecord, localVersion: AnyRecord): AnyRecord {
  const isLocalNewer = localVersion.updatedAt > serverVersion.updatedAt;
  const [newer, older] = isLocalNewer
    ? [localVersion, serverVersion]
    : [serverVersion, localVersion];
  if (!isTrial(newer) || !isTrial(older) || newer.deleted || older.deleted) return newer;
  if ((older.reactionUpdatedAt ?? '') <= (newer.reactionUpdatedAt ?? '')) return newer;

  const { possibleReaction, reactionNotes, reactionUpdatedAt } = older;
  return { ...newer, possibleReaction, reactionNotes, reactionUpdatedAt };
}
