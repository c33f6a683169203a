import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RecordCountTiles } from '@/components/backup/RecordCountTiles';
import { DeleteCloudCopyButton } from '@/components/sync/DeleteCloudCopyButton';
import { ForgetSyncCodeButton } from '@/components/sync/ForgetSyncCodeButton';
import { SyncCodeSection } from '@/components/sync/SyncCodeSection';
import { SyncDetails } from '@/components/sync/SyncDetails';
import { SyncHero } from '@/components/sync/SyncHero';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { useConfirmation } from '@/components/ui/ConfirmDialog';
import { IconCircle } from '@/components/ui/IconCircle';
import { CloudIcon, KeyRoundIcon, LinkIcon, RefreshCwIcon } from '@/components/ui/icons';
import { PressableListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/ScreenHeader';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import type { StackScreenProps } from '@/navigation/routes';
import { selectRecordCounts } from '@/store/selectors';
import { enableSync } from '@/store/sync/accountThunks';
import { refreshSync } from '@/store/sync/refreshThunks';
import { syncDisabled } from '@/store/syncSlice';

export function SyncStatusScreen({ navigation }: StackScreenProps<'SyncStatus'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const requestConfirmation = useConfirmation();
  const { isEnabled, hasInstallId, needsRelink, accountStatus } = useAppSelector(
    (state) => state.sync,
  );
  const isRefreshing = useAppSelector((state) => state.session.isRefreshing);
  const counts = useAppSelector(selectRecordCounts);
  const isRestricted = accountStatus === 'restricted';

  const [confirmAndEnableSync] = useAsyncAction(async () => {
    const hasConsented = await requestConfirmation({
      title: t('sync.enableTitle'),
      message: t('sync.enableMessage'),
      confirmLabel: t('sync.enableConfirm'),
      isDestructive: false,
    });
    if (hasConsented) await dispatch(enableSync());
  }, t('sync.failure.secureStorageError'));

  const footer = isEnabled ? (
    <Button
      icon={RefreshCwIcon}
      label={t('sync.refresh')}
      isBusy={isRefreshing}
      onPress={() => dispatch(refreshSync())}
    />
  ) : (
    <Button icon={CloudIcon} label={t('sync.enable')} onPress={confirmAndEnableSync} />
  );

  return (
    <Screen header={<StackHeader title={t('sync.title')} />} footer={footer}>
      <SyncHero />
      {needsRelink && (
        <Notice
          tone="inProgress"
          icon={KeyRoundIcon}
          title={t('sync.relinkTitle')}
          message={t('sync.relinkMessage')}
        />
      )}
      {isRestricted && <ForgetSyncCodeButton />}
      {!isEnabled && (
        <ListCard>
          <PressableListRow
            leading={<IconCircle icon={LinkIcon} />}
            title={t('link.title')}
            subtitle={t('link.subtitle')}
            onPress={() => navigation.navigate('LinkPhone')}
          />
        </ListCard>
      )}
      <SyncDetails
        onToggle={(isOn) => (isOn ? confirmAndEnableSync() : dispatch(syncDisabled()))}
      />
      <RecordCountTiles title={t('common.onThisPhone')} counts={counts} />
      {isEnabled && !isRestricted && <SyncCodeSection />}
      {hasInstallId && !isRestricted && <DeleteCloudCopyButton />}
    </Screen>
  );
}
