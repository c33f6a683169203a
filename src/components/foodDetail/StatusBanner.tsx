import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusDisclaimer } from '@/components/food/StatusDisclaimer';
import { TriangleAlertIcon } from '@/components/ui/icons';
import { Notice } from '@/components/ui/Notice';
import { CHECKED_TRIAL_COUNT, type FoodStatus } from '@/domain/foodStatus';
import type { TrialHistory } from '@/domain/trialIndex';
import { getReactionTrials } from '@/domain/trials';
import { useToday } from '@/hooks/useToday';
import { formatDate } from '@/i18n/formatters';
import { useTheme } from '@/theme/useTheme';

import { TrialCountIndicator } from './TrialCountIndicator';

interface StatusBannerProps {
  foodStatus: FoodStatus;
  history: TrialHistory;
}

export function StatusBanner({
  foodStatus: { status, trialCount },
  history,
}: StatusBannerProps): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const today = useToday();

  function getMessage(): string {
    const reactionTrials = getReactionTrials(history);
    if (reactionTrials[0]) {
      const date = formatDate(reactionTrials[0].date, 'long', today);
      return t('foodDetail.banner.reaction', { count: reactionTrials.length, date });
    }
    if (status === 'checked') return t('foodDetail.banner.checked', { count: trialCount });
    if (status === 'untried') return t('foodDetail.banner.untried');
    return t('foodDetail.banner.inProgress', { count: trialCount, target: CHECKED_TRIAL_COUNT });
  }

  return (
    <Notice
      tone={status}
      icon={status === 'reaction' ? TriangleAlertIcon : undefined}
      leading={<TrialCountIndicator trialCount={trialCount} color={theme.status[status].fill} />}
      title={t(`food.status.${status}`)}
      message={getMessage()}
      footer={<StatusDisclaimer color={status} />}
    />
  );
}
