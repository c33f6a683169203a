import type { BackupFailure } from '@/domain/backup';
import * as limits from '@/domain/limits';
import { AMOUNTS, PREFERENCES, type RecordSet } from '@/domain/records';
import { t } from '@/i18n';

const LIMITS_BY_REASON = {
  tooLarge: limits.MAX_BACKUP_MEGABYTES,
  tooManyBabies: limits.MAX_BABY_COUNT,
  tooManyTrials: limits.MAX_TRIAL_COUNT,
  tooManyAchievements: limits.MAX_ACHIEVEMENT_COUNT,
};

function describeExpectation(field: string): string {
  if (field.endsWith('At')) return t('importError.expectation.timestamp');
  switch (field) {
    case 'date':
    case 'birthDate':
      return t('importError.expectation.date');
    case 'id':
    case 'babyId':
    case 'activeBabyId':
    case 'foodId':
    case 'themeId':
      return t('importError.expectation.id');
    case 'name':
      return t('importError.expectation.requiredText', { maxLength: limits.MAX_BABY_NAME_LENGTH });
    case 'avatar':
      return t('importError.expectation.text', { maxLength: limits.MAX_AVATAR_LENGTH });
    case 'dishName':
      return t('importError.expectation.text', { maxLength: limits.MAX_DISH_NAME_LENGTH });
    case 'notes':
    case 'reactionNotes':
      return t('importError.expectation.text', { maxLength: limits.MAX_NOTES_LENGTH });
    case 'trialNumber':
      return t('importError.expectation.trialNumber', { max: limits.MAX_TRIAL_NUMBER });
    case 'amount':
      return t('importError.expectation.oneOf', { values: AMOUNTS.join(', ') });
    case 'preference':
      return t('importError.expectation.oneOf', { values: PREFERENCES.join(', ') });
    case 'possibleReaction':
    case 'deleted':
      return t('importError.expectation.oneOf', { values: 'true, false' });
    case 'babies':
    case 'trials':
    case 'achievements':
      return t('importError.expectation.list');
    default:
      return t('importError.expectation.other');
  }
}

/** Names the record that `path` leads into, counting from 1, or else the file. */
function describeSubject([listName, index]: readonly PropertyKey[]): string {
  if (typeof index !== 'number') return t('importError.fileSubject');
  return t(`importError.recordSubject.${listName as keyof RecordSet}`, { position: index + 1 });
}

function describeInvalidField(path: readonly PropertyKey[]): string {
  const subject = describeSubject(path);
  const field = path.at(-1);
  if (typeof field !== 'string') return t('importError.invalidRecord', { subject });
  return t('importError.invalidField', { subject, field, expectation: describeExpectation(field) });
}

export function describeBackupFailure({ reason, path = [] }: BackupFailure): {
  title: string;
  message: string;
} {
  const invalidTitle = t('importError.invalidTitle');
  switch (reason) {
    case 'newerVersion':
      return { title: t('importError.newerTitle'), message: t('importError.newerVersion') };
    case 'empty':
    case 'malformedJson':
    case 'notABackup':
      return { title: invalidTitle, message: t(`importError.${reason}`) };
    case 'duplicateId':
    case 'missingBaby':
      return {
        title: invalidTitle,
        message: t(`importError.${reason}`, { subject: describeSubject(path) }),
      };
    case 'invalidField':
      return { title: invalidTitle, message: describeInvalidField(path) };
    default:
      return {
        title: t('importError.limitTitle'),
        message: t(`importError.${reason}`, { limit: LIMITS_BY_REASON[reason] }),
      };
  }
}
