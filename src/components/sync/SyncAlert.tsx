import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/ui/Card';
import { IconCircle } from '@/components/ui/IconCircle';
import { CloudAlertIcon } from '@/components/ui/icons';
import { PressableListRow } from '@/components/ui/ListRow';
import { useAppSelector } from '@/hooks/useStore';

/** Tells the user on Home that sync has stopped and will not resume by itself. */
export function SyncAlert(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const needsAttention = useAppSelector(
    ({ sync }) =>
      sync.needsRelink || sync.lastError === 'restricted' || sync.lastError === 'rejected',
  );
  if (!needsAttention) return null;
  return (
    <ListCard>
      <PressableListRow
        leading={<IconCircle icon={CloudAlertIcon} tone="inProgress" />}
        title={t('sync.alertTitle')}
        subtitle={t('sync.alertMessage')}
        onPress={() => navigation.navigate('SyncStatus')}
      />
    </ListCard>
  );
}
