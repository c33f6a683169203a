import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmButton } from '@/components/ui/ConfirmButton';
import { CircleCheckIcon, UndoIcon } from '@/components/ui/icons';
import { Notice } from '@/components/ui/Notice';
import { showToast } from '@/components/ui/Toast';
import type { RecordSet } from '@/domain/records';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useLinkedPhonesWarning } from '@/hooks/useLinkedPhonesWarning';
import { useAppDispatch } from '@/hooks/useStore';
import { undoImport } from '@/store/backupThunks';

export function UndoImportCard({ previousRecords }: { previousRecords: RecordSet }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const message = useLinkedPhonesWarning(
    t('backup.undoMessage', {
      babies: t('common.babyCount', { count: previousRecords.babies.length }),
      trials: t('common.trialCount', { count: previousRecords.trials.length }),
    }),
  );
  const [restorePreviousData, isRestoring] = useAsyncAction(async () => {
    await dispatch(undoImport());
    showToast({ message: t('backup.undone') });
  }, t('backup.replaceFailed'));

  return (
    <Notice
      icon={CircleCheckIcon}
      title={t('backup.importedTitle')}
      message={t('backup.importedMessage')}
      footer={
        <ConfirmButton
          variant="secondary"
          icon={UndoIcon}
          label={t('backup.undo')}
          isBusy={isRestoring}
          confirmation={{
            title: t('backup.undoTitle'),
            message,
            confirmLabel: t('backup.undoConfirm'),
          }}
          onConfirm={restorePreviousData}
        />
      }
    />
  );
}
