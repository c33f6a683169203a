import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { RefreshCwIcon } from '@/components/ui/icons';
import { Screen } from '@/components/ui/Screen';
import { showErrorToast } from '@/components/ui/Toast';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useBackupPicker } from '@/hooks/useBackupPicker';
import { useAppDispatch } from '@/hooks/useStore';
import { loadStoredState } from '@/store/persistence/persistenceThunks';

export function LoadFailureScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [pickBackupFile, isPicking] = useBackupPicker();
  const [retryLoad, isRetrying] = useAsyncAction(async () => {
    if (!(await dispatch(loadStoredState()))) showErrorToast(t('storage.loadRetryFailed'));
  }, t('storage.loadRetryFailed'));

  return (
    <Screen
      footer={
        <Button
          icon={RefreshCwIcon}
          label={t('common.retry')}
          isBusy={isRetrying}
          onPress={retryLoad}
        />
      }
    >
      <EmptyState
        illustration="error"
        title={t('storage.loadFailedTitle')}
        message={t('storage.loadFailedMessage')}
        action={{ label: t('backup.restore'), isBusy: isPicking, onPress: pickBackupFile }}
      />
    </Screen>
  );
}
