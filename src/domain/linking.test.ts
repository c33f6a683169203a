import { createBabyRecord, createTrialRecord } from '@test/recordBuilders';

import {
  assignCloudBaby,
  findDuplicateCandidates,
  formatSyncCode,
  getCloudRecords,
  parseSyncCode,
} from './linking';
import { createTombstone } from './recordSet';

const INSTALL_ID = '0a1b2c3d-4e5f-4a6b-8c7d-9e0f1a2b3c4d';

describe('parseSyncCode', () => {
  it.each([
    INSTALL_ID,
    formatSyncCode(INSTALL_ID),
    ` ${INSTALL_ID.toUpperCase()}\n`,
    `\u200E${INSTALL_ID.replaceAll('-', '–')}`,
    `\u202A${INSTALL_ID}\u202C`,
    `\u2066${INSTALL_ID}\u2069`,
  ])('reads %j', (text) => {
    expect(parseSyncCode(text)).toBe(INSTALL_ID);
  });

  it.each(['', INSTALL_ID.slice(1), `${INSTALL_ID}0`, INSTALL_ID.replace('a', 'g')])(
    'refuses %j',
    (text) => {
      expect(parseSyncCode(text)).toBeNull();
    },
  );
});

describe('getCloudRecords', () => {
  it('omits a baby that a later page deletes, with its trials', () => {
    const baby = createBabyRecord();
    const emptyRecords = { babies: [], trials: [], achievements: [] };
    const pages = [
      { ...emptyRecords, babies: [baby], trials: [createTrialRecord()], tombstones: [] },
      { ...emptyRecords, tombstones: [createTombstone(baby)] },
    ];
    expect(getCloudRecords(pages)).toEqual(emptyRecords);
  });
});

describe('findDuplicateCandidates', () => {
  const localBaby = createBabyRecord({ id: 'local' });
  const twins = [createBabyRecord({ id: 'twinA' }), createBabyRecord({ id: 'twinB' })];

  it('offers every cloud baby with the same birth date', () => {
    const sibling = createBabyRecord({ id: 'sibling', birthDate: '2023-01-01' });
    expect(findDuplicateCandidates([localBaby], [...twins, sibling])).toEqual([
      { localBaby, cloudBabies: twins },
    ]);
  });

  it('skips babies that both sides hold under one id', () => {
    expect(findDuplicateCandidates([localBaby, ...twins], twins)).toEqual([]);
  });
});

describe('assignCloudBaby', () => {
  it('never maps two local babies to one cloud baby', () => {
    expect(assignCloudBaby({ localA: 'cloud' }, 'localB', 'cloud')).toEqual({ localB: 'cloud' });
  });

  it('lets several local babies stay separate', () => {
    expect(assignCloudBaby({ localA: null }, 'localB', null)).toEqual({
      localA: null,
      localB: null,
    });
  });
});
