import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmButton } from '@/components/ui/ConfirmButton';
import { KeyRoundIcon } from '@/components/ui/icons';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useAppDispatch } from '@/hooks/useStore';
import { forgetInstallId } from '@/store/sync/accountThunks';

export function ForgetSyncCodeButton(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [forgetCode] = useAsyncAction(
    () => dispatch(forgetInstallId()),
    t('sync.failure.secureStorageError'),
  );
  return (
    <ConfirmButton
      variant="secondary"
      icon={KeyRoundIcon}
      label={t('sync.forget')}
      confirmation={{
        title: t('sync.forgetTitle'),
        message: t('sync.forgetMessage'),
        confirmLabel: t('sync.forgetConfirm'),
      }}
      onConfirm={forgetCode}
    />
  );
}
