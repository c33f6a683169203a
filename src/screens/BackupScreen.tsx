import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RecordCountTiles } from '@/components/backup/RecordCountTiles';
import { UndoImportCard } from '@/components/backup/UndoImportCard';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { IllustratedHeroCard } from '@/components/ui/HeroCard';
import { IconCircle } from '@/components/ui/IconCircle';
import { DownloadIcon, LockIcon, ShareIcon } from '@/components/ui/icons';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/ScreenHeader';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useBackupPicker } from '@/hooks/useBackupPicker';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { exportBackup } from '@/store/backupThunks';
import { selectRecordCounts } from '@/store/selectors';

export function BackupScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const counts = useAppSelector(selectRecordCounts);
  const importUndo = useAppSelector((state) => state.importUndo);
  const [startExport, isExporting] = useAsyncAction(
    () => dispatch(exportBackup()),
    t('backup.exportFailed'),
  );
  const [pickBackupFile, isPicking] = useBackupPicker();

  return (
    <Screen
      header={<StackHeader title={t('backup.title')} />}
      footer={
        <Button
          icon={ShareIcon}
          label={t('backup.export')}
          isDisabled={counts.babyCount === 0}
          isBusy={isExporting}
          onPress={startExport}
        />
      }
    >
      {importUndo && <UndoImportCard previousRecords={importUndo} />}
      <IllustratedHeroCard
        illustration="backup"
        title={t('backup.heroTitle')}
        subtitle={t('backup.heroMessage')}
      />
      <RecordCountTiles title={t('common.onThisPhone')} counts={counts} />
      <Button
        variant="secondary"
        icon={DownloadIcon}
        label={t('backup.restore')}
        isBusy={isPicking}
        onPress={pickBackupFile}
      />
      <SectionHeader title={t('backup.howItWorks')} />
      <ListCard>
        <ListRow
          leading={<IconCircle icon={ShareIcon} />}
          title={t('backup.exportTitle')}
          subtitle={t('backup.exportMessage')}
        />
        <ListRow
          leading={<IconCircle icon={DownloadIcon} />}
          title={t('backup.restoreTitle')}
          subtitle={t('backup.restoreMessage')}
        />
        <ListRow
          leading={<IconCircle icon={LockIcon} />}
          title={t('backup.privacyTitle')}
          subtitle={t('backup.privacyMessage')}
        />
      </ListCard>
    </Screen>
  );
}
