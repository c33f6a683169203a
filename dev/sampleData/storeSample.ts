import { getCalendarDate, type CalendarDate } from '@/domain/calendarDate';
import type { RecordSet } from '@/domain/records';
import { listRecords } from '@/domain/recordSet';
import type { Services } from '@/services/types';
import { unlockAchievements } from '@/store/achievementThunks';
import { createAppStore } from '@/store/createAppStore';
import { writeChunkedText } from '@/store/persistence/chunkedStorage';
import { serializeState } from '@/store/persistence/persistedState';
import { saveRecords } from '@/store/recordThunks';

import { createGeneratedSample } from './generatedSample';
import { createLongNamesSample, createNewBabySample, createTwinsSample } from './namedSamples';

function createSample(sampleName: string, today: CalendarDate): RecordSet {
  if (sampleName === 'twins') return createTwinsSample(today);
  if (sampleName === 'long-names') return createLongNamesSample(today);
  if (sampleName === 'new-baby') return createNewBabySample(today);
  const [, trialCount, seed = '1'] = /^trials-(\d+)(?:-seed-(\d+))?$/.exec(sampleName) ?? [];
  if (trialCount) return createGeneratedSample(Number(trialCount), Number(seed), today);
  throw new Error(
    `sample=${sampleName} is not twins, long-names, new-baby or trials-<count>[-seed-<seed>]`,
  );
}

/** Replaces the stored state with the sample named `sampleName`. */
export async function storeSample(sampleName: string, services: Services): Promise<void> {
  const records = createSample(sampleName, getCalendarDate(services.clock.getNow()));
  const store = createAppStore(services);
  store.dispatch(saveRecords(listRecords(records)));
  for (const baby of records.babies) store.dispatch(unlockAchievements(baby.id));
  await writeChunkedText(
    services.keyValueStorage,
    serializeState(store.getState()),
    services.generateUuid(),
  );
}
