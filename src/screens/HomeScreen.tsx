import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BabySwitcher } from '@/components/baby/BabySwitcher';
import { ActionTiles } from '@/components/home/ActionTiles';
import { FirstRun } from '@/components/home/FirstRun';
import { ProgressSummary } from '@/components/home/ProgressSummary';
import { RecentMeals } from '@/components/home/RecentMeals';
import { StreakLabel } from '@/components/home/StreakLabel';
import { SyncAlert } from '@/components/sync/SyncAlert';
import { Screen } from '@/components/ui/Screen';
import { TabHeader } from '@/components/ui/ScreenHeader';
import { useAppSelector } from '@/hooks/useStore';
import { useToday } from '@/hooks/useToday';
import { formatAge, formatDate, joinDetails } from '@/i18n/formatters';
import { selectActiveBaby } from '@/store/selectors';

export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const baby = useAppSelector(selectActiveBaby);
  if (!baby) return <FirstRun />;

  return (
    <Screen>
      <BabySwitcher activeBabyId={baby.id} trailing={<StreakLabel babyId={baby.id} />} />
      <TabHeader
        title={t('home.title', { name: baby.name })}
        subtitle={joinDetails(
          formatAge(baby.birthDate, today),
          formatDate(today, 'weekday', today),
        )}
      />
      <ProgressSummary babyId={baby.id} />
      <ActionTiles />
      <SyncAlert />
      <RecentMeals babyId={baby.id} />
    </Screen>
  );
}
