import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CountTile } from '@/components/ui/CountTile';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Column } from '@/components/ui/Stack';
import { TileGrid } from '@/components/ui/TileGrid';
import type { RecordCounts } from '@/domain/recordSet';

export function RecordCountTiles({
  title,
  counts,
}: {
  title: string;
  counts: RecordCounts;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Column role="group" aria-label={title} gap="md">
      <SectionHeader title={title} />
      <TileGrid>
        <CountTile label={t('settings.babies')} count={counts.babyCount} />
        <CountTile label={t('foodDetail.trials')} count={counts.trialCount} />
        <CountTile label={t('food.statusCount.reaction')} count={counts.reactionCount} />
      </TileGrid>
    </Column>
  );
}
