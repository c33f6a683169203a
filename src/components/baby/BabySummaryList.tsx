import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { groupBy } from '@/domain/collections';
import type { RecordSet } from '@/domain/records';
import { formatDate, joinDetails } from '@/i18n/formatters';

import { BabyAvatar } from './BabyAvatar';

/** Lists the babies of a backup file or a cloud copy. */
export function BabySummaryList({ records }: { records: RecordSet }): ReactElement {
  const { t } = useTranslation();
  const trialsByBabyId = groupBy(records.trials, (trial) => trial.babyId);
  return (
    <ListCard>
      {records.babies.map((baby) => (
        <ListRow
          key={baby.id}
          leading={<BabyAvatar baby={baby} />}
          title={baby.name}
          subtitle={joinDetails(
            t('report.born', { date: formatDate(baby.birthDate, 'short') }),
            t('common.trialCount', { count: trialsByBabyId.get(baby.id)?.length ?? 0 }),
          )}
        />
      ))}
    </ListCard>
  );
}
