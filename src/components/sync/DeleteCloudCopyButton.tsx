import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmButton } from '@/components/ui/ConfirmButton';
import { TrashIcon } from '@/components/ui/icons';
import { showErrorToast, showToast } from '@/components/ui/Toast';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useAppDispatch } from '@/hooks/useStore';
import { deleteCloudCopy } from '@/store/sync/accountThunks';

export function DeleteCloudCopyButton(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [startDeletion, isDeleting] = useAsyncAction(async () => {
    const result = await dispatch(deleteCloudCopy());
    if (result.ok) showToast({ message: t('sync.deleted') });
    else showErrorToast(t('sync.deleteFailed', { cause: t(`sync.failure.${result.failure}`) }));
  }, t('sync.failure.secureStorageError'));

  return (
    <ConfirmButton
      variant="destructive"
      icon={TrashIcon}
      label={t('sync.delete')}
      isBusy={isDeleting}
      confirmation={{
        title: t('sync.deleteTitle'),
        message: t('sync.deleteMessage'),
        confirmLabel: t('sync.deleteConfirm'),
      }}
      onConfirm={startDeletion}
    />
  );
}
