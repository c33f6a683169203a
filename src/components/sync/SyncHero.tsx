import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { HERO_DISC_SIZE, HeroCard, IllustratedHeroCard } from '@/components/ui/HeroCard';
import { IconCircle, type IconTone } from '@/components/ui/IconCircle';
import {
  CloudAlertIcon,
  CloudCheckIcon,
  CloudUploadIcon,
  RefreshCwIcon,
  type IconComponent,
} from '@/components/ui/icons';
import { useAppSelector } from '@/hooks/useStore';
import { selectSyncStatus } from '@/store/sync/syncSelectors';
import { SPACING } from '@/theme/tokens';

const STATUS_ICONS = {
  upToDate: { icon: CloudCheckIcon, tone: 'primary' },
  syncing: { icon: RefreshCwIcon, tone: 'muted' },
  pending: { icon: CloudUploadIcon, tone: 'inProgress' },
  restricted: { icon: CloudAlertIcon, tone: 'reaction' },
} satisfies Record<string, { icon: IconComponent; tone: IconTone }>;

export function SyncHero(): ReactElement {
  const { t } = useTranslation();
  const status = useAppSelector(selectSyncStatus);
  const lastError = useAppSelector((state) => state.sync.lastError);
  const title = t(`sync.status.${status}`);
  const message = t(`sync.statusMessage.${status}`);

  if (status === 'off')
    return <IllustratedHeroCard illustration="sync" title={title} subtitle={message} />;
  if (status === 'failed') {
    const cause = t(`sync.failure.${lastError ?? 'unreachable'}`);
    return (
      <IllustratedHeroCard illustration="offline" title={title} subtitle={`${cause} ${message}`} />
    );
  }
  return (
    <HeroCard
      artwork={<IconCircle {...STATUS_ICONS[status]} size={HERO_DISC_SIZE - SPACING.sm} />}
      title={title}
      subtitle={message}
    />
  );
}
