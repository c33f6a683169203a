import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { FlameIcon } from '@/components/ui/icons';
import { Row } from '@/components/ui/Stack';
import { getCurrentStreak } from '@/domain/streak';
import { useAppSelector } from '@/hooks/useStore';
import { useToday } from '@/hooks/useToday';
import { selectTrialDates } from '@/store/selectors';

export function StreakLabel({ babyId }: { babyId: string }): ReactElement | null {
  const { t } = useTranslation();
  const today = useToday();
  const trialDates = useAppSelector((state) => selectTrialDates(state, babyId));
  const dayCount = useMemo(() => getCurrentStreak(trialDates, today), [trialDates, today]);
  if (dayCount === 0) return null;
  return (
    <Row gap="xs" style={styles.streak}>
      <Icon icon={FlameIcon} size={16} color="textSecondary" />
      <AppText variant="captionStrong" color="textSecondary">
        {t('home.streak', { count: dayCount })}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  streak: { marginLeft: 'auto' },
});
