import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Artwork } from '@/components/ui/Artwork';
import { Card } from '@/components/ui/Card';
import { IconCircle } from '@/components/ui/IconCircle';
import { LockIcon } from '@/components/ui/icons';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Column } from '@/components/ui/Stack';
import { ACHIEVEMENT_TARGETS, type AchievementId } from '@/domain/achievements';
import { getCalendarDate } from '@/domain/calendarDate';
import type { Timestamp } from '@/domain/timestamp';
import { useColumnCount } from '@/hooks/useLayout';
import { useToday } from '@/hooks/useToday';
import { formatDate, joinLabelParts } from '@/i18n/formatters';
import { DISABLED_OPACITY, SPACING } from '@/theme/tokens';
import { BADGE_IMAGES } from '@assets/images';

const MIN_CARD_WIDTH = 136;

interface AchievementCardProps {
  achievementId: AchievementId;
  /** Undefined while the achievement is locked. */
  unlockedAt: Timestamp | undefined;
  progressCount: number;
}

export function AchievementCard({
  achievementId,
  unlockedAt,
  progressCount,
}: AchievementCardProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const flexBasis = useColumnCount(MIN_CARD_WIDTH) > 1 ? '40%' : '100%';
  const name = t(`achievements.name.${achievementId}`);
  const goal = t(`achievements.goal.${achievementId}`);
  const target = ACHIEVEMENT_TARGETS[achievementId];
  const current = Math.min(progressCount, target);
  const isLocked = unlockedAt === undefined;
  const caption = isLocked
    ? t('achievements.progress', { current, target })
    : t('achievements.unlockedOn', {
        date: formatDate(getCalendarDate(new Date(unlockedAt)), 'short', today),
      });
  const labelParts = [name, goal, isLocked && t('achievements.locked'), caption];

  return (
    <Card
      accessible
      role="group"
      aria-label={joinLabelParts(labelParts)}
      style={[styles.card, { flexBasis }]}
    >
      <View>
        <View style={isLocked && styles.lockedBadge}>
          <Artwork source={BADGE_IMAGES[achievementId]} size={84} />
        </View>
        {isLocked && (
          <View style={styles.lock}>
            <IconCircle icon={LockIcon} tone="untried" size={28} />
          </View>
        )}
      </View>
      <Column style={styles.text}>
        <AppText variant="bodyStrong" align="center">
          {name}
        </AppText>
        <AppText variant="caption" color="textSecondary" align="center">
          {goal}
        </AppText>
      </Column>
      {isLocked && <ProgressBar fraction={current / target} />}
      <AppText variant="tab" color={isLocked ? 'textSecondary' : 'primary'} align="center">
        {caption}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, alignItems: 'center', gap: SPACING.sm, paddingHorizontal: SPACING.md },
  lockedBadge: { opacity: DISABLED_OPACITY },
  lock: { position: 'absolute', right: -SPACING.xs, bottom: 0 },
  text: { flexGrow: 1, alignSelf: 'stretch' },
});
