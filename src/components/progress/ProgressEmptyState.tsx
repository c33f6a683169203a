import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { ATLAS_MIN_AGE_MONTHS } from '@/domain/atlas';

interface ProgressEmptyStateProps {
  maxAgeMonths: number | null;
  onClearFilters: () => void;
}

export function ProgressEmptyState({
  maxAgeMonths,
  onClearFilters,
}: ProgressEmptyStateProps): ReactElement {
  const { t } = useTranslation();
  if (maxAgeMonths !== null && maxAgeMonths < ATLAS_MIN_AGE_MONTHS) {
    return (
      <EmptyState
        illustration="too-young"
        title={t('progress.tooYoungTitle', { months: ATLAS_MIN_AGE_MONTHS })}
        message={t('progress.tooYoungMessage')}
        action={{ label: t('atlas.emptyAction'), onPress: onClearFilters }}
      />
    );
  }
  return (
    <EmptyState
      illustration="no-results"
      title={t('progress.emptyTitle')}
      message={t('progress.emptyMessage')}
      action={{ label: t('progress.emptyAction'), onPress: onClearFilters }}
    />
  );
}
