import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useReturnHome } from '@/hooks/useReturnHome';

/** Replaces a stacked screen whose baby a pull has deleted. */
export function MissingBabyNotice(): ReactElement {
  const { t } = useTranslation();
  const returnHome = useReturnHome();
  return (
    <Screen>
      <EmptyState
        illustration="sync"
        title={t('baby.missingTitle')}
        message={t('baby.missingMessage')}
        action={{ label: t('baby.missingAction'), onPress: returnHome }}
      />
    </Screen>
  );
}
