import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { PlusIcon } from '@/components/ui/icons';
import { Screen } from '@/components/ui/Screen';

/** Replaces a screen that shows a baby's data until the first baby exists. */
export function AddBabyPrompt({ header }: { header: ReactElement }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen header={header}>
      <EmptyState
        illustration="add-baby"
        title={t('baby.promptTitle')}
        message={t('baby.promptMessage')}
        action={{
          label: t('baby.add'),
          icon: PlusIcon,
          variant: 'primary',
          onPress: () => navigation.navigate('BabyEditor'),
        }}
      />
    </Screen>
  );
}
