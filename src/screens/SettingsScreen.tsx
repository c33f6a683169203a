import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BabyAvatar } from '@/components/baby/BabyAvatar';
import { AppText } from '@/components/ui/AppText';
import { ListCard } from '@/components/ui/Card';
import { IconCircle } from '@/components/ui/IconCircle';
import {
  ArchiveIcon,
  CircleQuestionMarkIcon,
  CloudIcon,
  PaletteIcon,
  PlusIcon,
  TrophyIcon,
} from '@/components/ui/icons';
import { PressableListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { TabHeader } from '@/components/ui/ScreenHeader';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { ACHIEVEMENT_IDS } from '@/domain/achievements';
import { useAppSelector } from '@/hooks/useStore';
import { useToday } from '@/hooks/useToday';
import { formatAge, joinDetails } from '@/i18n/formatters';
import type { TabScreenProps } from '@/navigation/routes';
import { selectActiveBaby, selectBabies, selectUnlockedAchievements } from '@/store/selectors';
import { selectSyncStatus } from '@/store/sync/syncSelectors';
import { useTheme } from '@/theme/useTheme';

export function SettingsScreen({ navigation }: TabScreenProps<'Settings'>): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const today = useToday();
  const babies = useAppSelector(selectBabies);
  const appearance = useAppSelector((state) => state.settings.appearance);
  const syncStatus = useAppSelector(selectSyncStatus);
  const activeBaby = useAppSelector(selectActiveBaby);
  const unlockedCount = useAppSelector((state) =>
    activeBaby ? selectUnlockedAchievements(state, activeBaby.id).length : 0,
  );

  return (
    <Screen header={<TabHeader title={t('settings.title')} />}>
      <SectionHeader title={t('settings.babies')} />
      <ListCard>
        {babies.map((baby) => (
          <PressableListRow
            key={baby.id}
            leading={<BabyAvatar baby={baby} />}
            title={baby.name}
            subtitle={formatAge(baby.birthDate, today)}
            onPress={() => navigation.navigate('BabyEditor', { baby })}
          />
        ))}
        <PressableListRow
          leading={<IconCircle icon={PlusIcon} />}
          title={t('baby.add')}
          titleColor="primary"
          trailing={null}
          onPress={() => navigation.navigate('BabyEditor')}
        />
      </ListCard>

      <SectionHeader title={t('settings.personalize')} />
      <ListCard>
        <PressableListRow
          leading={<IconCircle icon={PaletteIcon} />}
          title={t('theme.title')}
          subtitle={joinDetails(t(`theme.name.${theme.id}`), t(`theme.appearance.${appearance}`))}
          onPress={() => navigation.navigate('Theme')}
        />
        <PressableListRow
          leading={<IconCircle icon={TrophyIcon} />}
          title={t('achievements.title')}
          subtitle={t('achievements.unlockedCount', {
            unlockedCount,
            total: ACHIEVEMENT_IDS.length,
          })}
          onPress={() => navigation.navigate('Achievements')}
        />
      </ListCard>

      <SectionHeader title={t('settings.data')} />
      <ListCard>
        <PressableListRow
          leading={<IconCircle icon={ArchiveIcon} />}
          title={t('backup.title')}
          subtitle={t('settings.backupSubtitle')}
          onPress={() => navigation.navigate('Backup')}
        />
        <PressableListRow
          leading={<IconCircle icon={CloudIcon} />}
          title={t('sync.title')}
          subtitle={t(syncStatus === 'off' ? 'sync.switchOff' : `sync.status.${syncStatus}`)}
          onPress={() => navigation.navigate('SyncStatus')}
        />
      </ListCard>

      <SectionHeader title={t('settings.about')} />
      <ListCard>
        <PressableListRow
          leading={<IconCircle icon={CircleQuestionMarkIcon} />}
          title={t('help.title')}
          subtitle={t('settings.helpSubtitle')}
          onPress={() => navigation.navigate('Help')}
        />
      </ListCard>

      <AppText variant="caption" color="textSecondary" align="center">
        {t('settings.version', { version: Constants.expoConfig?.version ?? '' })}
      </AppText>
    </Screen>
  );
}
