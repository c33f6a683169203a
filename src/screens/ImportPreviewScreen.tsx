import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BabySummaryList } from '@/components/baby/BabySummaryList';
import { CurrentDataSummary } from '@/components/backup/CurrentDataSummary';
import { InvalidBackupNotice } from '@/components/backup/InvalidBackupNotice';
import { RecordCountTiles } from '@/components/backup/RecordCountTiles';
import { Button } from '@/components/ui/Button';
import { ConfirmButton } from '@/components/ui/ConfirmButton';
import { IllustratedHeroCard } from '@/components/ui/HeroCard';
import { CloudAlertIcon, TriangleAlertIcon } from '@/components/ui/icons';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/ScreenHeader';
import { Row } from '@/components/ui/Stack';
import { showToast } from '@/components/ui/Toast';
import type { BackupFile } from '@/domain/backup';
import { countRecords } from '@/domain/recordSet';
import { countMissingReactions } from '@/domain/replacement';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useCloseScreen } from '@/hooks/useCloseScreen';
import { useLinkedPhonesWarning } from '@/hooks/useLinkedPhonesWarning';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { formatTimestamp } from '@/i18n/formatters';
import type { StackScreenProps } from '@/navigation/routes';
import { importBackup } from '@/store/backupThunks';
import { selectVisibleRecords } from '@/store/selectors';

export function ImportPreviewScreen({ route }: StackScreenProps<'ImportPreview'>): ReactElement {
  const { result } = route.params;
  return result.ok ? (
    <BackupPreview backup={result.backup} />
  ) : (
    <InvalidBackupNotice failure={result} />
  );
}

function BackupPreview({ backup }: { backup: BackupFile }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const closeScreen = useCloseScreen();
  const currentRecords = useAppSelector(selectVisibleRecords);
  const hasRefreshFailed = useAppSelector((state) => state.sync.lastError !== null);
  const missingReactionCount = countMissingReactions(currentRecords, backup);
  const confirmationMessage = useLinkedPhonesWarning(t('importPreview.replaceMessage'));

  const [replaceData, isReplacing] = useAsyncAction(async () => {
    await dispatch(importBackup(backup, currentRecords));
    showToast({ message: t('importPreview.replaced') });
    closeScreen();
  }, t('backup.replaceFailed'));

  return (
    <Screen
      header={<StackHeader title={t('importPreview.title')} />}
      footer={
        <Row>
          <Button
            variant="text"
            label={t('common.cancel')}
            isDisabled={isReplacing}
            onPress={closeScreen}
          />
          <ConfirmButton
            label={t('importPreview.replace')}
            isBusy={isReplacing}
            confirmation={{
              title: t('importPreview.replaceTitle'),
              message: confirmationMessage,
              confirmLabel: t('importPreview.replaceConfirm'),
            }}
            onConfirm={replaceData}
            style={{ flex: 1 }}
          />
        </Row>
      }
    >
      <IllustratedHeroCard
        illustration="backup"
        title={t('importPreview.heroTitle')}
        subtitle={t('importPreview.exportedAt', { dateTime: formatTimestamp(backup.exportedAt) })}
      />
      {missingReactionCount > 0 && (
        <Notice
          tone="reaction"
          icon={TriangleAlertIcon}
          title={t('importPreview.missingReactionsTitle', { count: missingReactionCount })}
          message={t('importPreview.missingReactionsMessage', { count: missingReactionCount })}
        />
      )}
      {hasRefreshFailed && (
        <Notice
          tone="inProgress"
          icon={CloudAlertIcon}
          message={t('importPreview.refreshFailed')}
        />
      )}
      <RecordCountTiles title={t('importPreview.inFile')} counts={countRecords(backup)} />
      <BabySummaryList records={backup} />
      <CurrentDataSummary missingReactionCount={missingReactionCount} />
    </Screen>
  );
}
