import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AchievementCard } from '@/components/achievements/AchievementCard';
import { AddBabyPrompt } from '@/components/baby/AddBabyPrompt';
import { BabyAvatar } from '@/components/baby/BabyAvatar';
import { StatusDisclaimer } from '@/components/food/StatusDisclaimer';
import { HERO_DISC_SIZE, HeroCard } from '@/components/ui/HeroCard';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/ScreenHeader';
import { Row } from '@/components/ui/Stack';
import { ACHIEVEMENT_IDS } from '@/domain/achievements';
import type { Baby } from '@/domain/records';
import { useAppSelector } from '@/hooks/useStore';
import {
  selectAchievementCounts,
  selectActiveBaby,
  selectUnlockedAchievements,
} from '@/store/selectors';
import { useTheme } from '@/theme/useTheme';

export function AchievementsScreen(): ReactElement {
  const { t } = useTranslation();
  const baby = useAppSelector(selectActiveBaby);
  const header = <StackHeader title={t('achievements.title')} />;
  if (!baby) return <AddBabyPrompt header={header} />;
  return (
    <Screen header={header}>
      <BabyAchievements baby={baby} />
    </Screen>
  );
}

function BabyAchievements({ baby }: { baby: Baby }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const unlockedAchievements = useAppSelector((state) =>
    selectUnlockedAchievements(state, baby.id),
  );
  const counts = useAppSelector((state) => selectAchievementCounts(state, baby.id));
  return (
    <>
      <HeroCard
        artwork={<BabyAvatar baby={baby} size={HERO_DISC_SIZE} color={colors.surface} />}
        title={t('achievements.owner', { name: baby.name })}
        subtitle={t('achievements.unlockedCount', {
          unlockedCount: unlockedAchievements.length,
          total: ACHIEVEMENT_IDS.length,
        })}
      />
      <Row wrap gap="md" style={styles.grid}>
        {ACHIEVEMENT_IDS.map((achievementId) => (
          <AchievementCard
            key={achievementId}
            achievementId={achievementId}
            unlockedAt={unlockedAchievements.find(({ id }) => id === achievementId)?.unlockedAt}
            progressCount={counts[achievementId]}
          />
        ))}
      </Row>
      <StatusDisclaimer />
    </>
  );
}

const styles = StyleSheet.create({
  grid: { alignItems: 'stretch' },
});
