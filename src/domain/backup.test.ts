import * as fc from 'fast-check';

import { PROPERTY_PARAMETERS } from '@test/propertyParameters';
import { backupContentArbitrary } from '@test/recordArbitraries';
import {
  BABY_ID,
  createAchievementRecord,
  createBabyRecord,
  createBackupContent,
  createTrialRecord,
} from '@test/recordBuilders';

import { parseBackup, serializeBackup } from './backup';
import { MAX_BACKUP_TIMESTAMP } from './backupSchema';
import { EPOCH_TIMESTAMP } from './timestamp';

const exportedAt = '2026-03-09T12:00:00.000Z';
const baby = createBabyRecord();
const trial = createTrialRecord({ possibleReaction: true });
const achievement = createAchievementRecord();
const content = createBackupContent({ trials: [trial], achievements: [achievement] });
const backup = { formatVersion: 1, exportedAt, ...content };
const json = JSON.stringify(backup);

function serializeWith(fields: object): string {
  return JSON.stringify({ ...backup, ...fields });
}

function serializeWithTrial(fields: object): string {
  return serializeWith({ trials: [{ ...trial, ...fields }] });
}

describe('parseBackup', () => {
  it.each([
    ['a byte-order mark', `\uFEFF${json}`],
    ['CRLF and tabs', JSON.stringify(backup, null, '\t').replaceAll('\n', '\r\n')],
    ['another key order', JSON.stringify(Object.fromEntries(Object.entries(backup).reverse()))],
    ['unknown keys', serializeWith({ source: 'other', trials: [{ ...trial, mood: 1 }] })],
    ['absent optional fields', JSON.stringify(backup, (_key, value) => value ?? undefined)],
    ['a null deleted field', json.replaceAll('"deleted":false', '"deleted":null')],
    ['blank optional text', serializeWithTrial({ notes: ' ' })],
    ['timestamps with an offset', json.replaceAll('T10:00:00.000Z', 'T15:30:00+05:30')],
    ['timestamps with microseconds', json.replaceAll('.000Z', '.000000Z')],
    ['uppercase ids', json.replaceAll(BABY_ID, BABY_ID.toUpperCase())],
    ['a deleted trial', serializeWith({ trials: [trial, createTrialRecord({ deleted: true })] })],
    ['a locked achievement', serializeWith({ achievements: [achievement, { id: 'ten-foods' }] })],
  ])('reads a file with %s like the clean file', (_description, text) => {
    expect(parseBackup(text)).toEqual({ ok: true, backup });
  });

  it('reads a file without the fields that sync adds', () => {
    const text = serializeWith({
      trials: [{ ...trial, reactionUpdatedAt: undefined }],
      achievements: [{ id: achievement.id, unlockedAt: achievement.unlockedAt }],
      settings: { themeId: 'plum' },
    });
    const settings = {
      themeId: 'plum',
      updatedAt: EPOCH_TIMESTAMP,
      activeBabyId: null,
      disclaimerAcceptedAt: null,
    };
    expect(parseBackup(text)).toEqual({ ok: true, backup: { ...backup, settings } });
  });

  it('removes NUL and unpaired surrogates from text', () => {
    expect(parseBackup(serializeWithTrial({ reactionNotes: 'Ra\0sh\uD83E' }))).toMatchObject({
      backup: { trials: [{ reactionNotes: 'Rash' }] },
    });
  });

  it.each([
    ['a blank file', 'empty', ' \n'],
    ['truncated JSON', 'malformedJson', json.slice(0, -1)],
    ['null', 'notABackup', 'null'],
    ['other JSON', 'notABackup', '{"name":"Mia"}'],
    ['formatVersion 2', 'newerVersion', '{"formatVersion":2,"babies":7}'],
    ['a missing list', 'invalidField', serializeWith({ trials: undefined })],
    ['a repeated baby', 'duplicateId', serializeWith({ babies: [baby, baby] })],
    ['a repeated trial', 'duplicateId', serializeWith({ trials: [trial, trial] })],
    ['a trial with no baby', 'missingBaby', serializeWith({ babies: [] })],
    ['51 babies', 'tooManyBabies', serializeWith({ babies: Array(51).fill(0) })],
    ['50,001 trials', 'tooManyTrials', serializeWith({ trials: Array(50_001).fill(0) })],
    ['a file over 50 MB', 'tooLarge', json.padEnd(50_000_001)],
  ])('refuses %s as %s', (_description, reason, text) => {
    expect(parseBackup(text)).toMatchObject({ ok: false, reason });
  });

  it.each([
    ['possibleReaction', 'true'],
    ['possibleReaction', null],
    ['possibleReaction', undefined],
    ['date', '2026-02-29'],
    ['date', '0000-01-01'],
    ['date', '03/01/2026'],
    ['updatedAt', '2101-01-01T00:00:00Z'],
    ['updatedAt', '9999-12-31T23:00:00-05:00'],
    ['updatedAt', '2026-03-01T10:00:00'],
    ['createdAt', '2026-13-01T10:00:00Z'],
    ['reactionUpdatedAt', 'yesterday'],
    ['trialNumber', 0],
    ['trialNumber', 100],
    ['amount', 'huge'],
    ['foodId', ' '],
    ['dishName', 'a'.repeat(61)],
  ])('locates the invalid field %s=%j', (fieldName, value) => {
    expect(parseBackup(serializeWithTrial({ [fieldName]: value }))).toEqual({
      ok: false,
      reason: 'invalidField',
      path: ['trials', 0, fieldName],
    });
  });

  it('never throws', () => {
    const fieldNames = [backup, baby, trial, achievement, content.settings].flatMap(Object.keys);
    const replacedFieldArbitrary = fc
      .tuple(fc.constantFrom(...fieldNames), fc.jsonValue())
      .map(([name, replacement]) =>
        JSON.stringify(backup, (key, value) => (key === name ? replacement : value)),
      );
    const replacedCharacterArbitrary = fc
      .tuple(fc.nat(json.length), fc.string({ maxLength: 2 }))
      .map(([index, text]) => json.slice(0, index) + text + json.slice(index + 1));
    const textArbitrary = fc.oneof(
      fc.string({ unit: 'binary' }),
      fc.json(),
      replacedFieldArbitrary,
      replacedCharacterArbitrary,
    );

    const property = fc.property(fc.array(textArbitrary), (texts) => {
      for (const text of texts) expect(() => parseBackup(text)).not.toThrow();
    });
    fc.assert(property, PROPERTY_PARAMETERS);
  });
});

describe('serializeBackup', () => {
  it('round-trips any valid content', () => {
    const property = fc.property(backupContentArbitrary, (anyContent) => {
      expect(parseBackup(serializeBackup(anyContent, exportedAt))).toEqual({
        ok: true,
        backup: { formatVersion: 1, exportedAt, ...anyContent },
      });
    });
    fc.assert(property, PROPERTY_PARAMETERS);
  });

  it('clamps every timestamp from a clock set after 2100, so that the file imports', () => {
    const createContent = (timestamp: string) =>
      createBackupContent({
        trials: [{ ...trial, updatedAt: timestamp, reactionUpdatedAt: timestamp }],
        settings: { ...content.settings, disclaimerAcceptedAt: timestamp },
      });
    const lateTimestamp = '2150-01-01T00:00:00.000Z';

    expect(parseBackup(serializeBackup(createContent(lateTimestamp), lateTimestamp))).toMatchObject(
      { backup: createContent(MAX_BACKUP_TIMESTAMP) },
    );
  });
});
