import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CountTile } from '@/components/ui/CountTile';
import { TileGrid } from '@/components/ui/TileGrid';
import { TRIAL_STATUSES, type StatusCounts } from '@/domain/foodStatus';
import { useTheme } from '@/theme/useTheme';

export function StatusCountTiles({ counts }: { counts: StatusCounts }): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  return (
    <TileGrid>
      {TRIAL_STATUSES.map((status) => (
        <CountTile
          key={status}
          label={t(`food.statusCount.${status}`)}
          count={counts[status]}
          dotColor={theme.status[status].fill}
        />
      ))}
    </TileGrid>
  );
}
