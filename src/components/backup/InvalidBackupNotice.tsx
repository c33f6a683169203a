import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/ScreenHeader';
import type { BackupFailure } from '@/domain/backup';
import { useBackupPicker } from '@/hooks/useBackupPicker';

import { describeBackupFailure } from './describeBackupFailure';

/** Replaces Import Preview for a file that cannot be imported. */
export function InvalidBackupNotice({ failure }: { failure: BackupFailure }): ReactElement {
  const { t } = useTranslation();
  const [pickBackupFile, isPicking] = useBackupPicker();
  return (
    <Screen
      header={<StackHeader title={t('importPreview.title')} />}
      footer={
        <Button
          label={t('importPreview.chooseAnother')}
          isBusy={isPicking}
          onPress={pickBackupFile}
        />
      }
    >
      <EmptyState illustration="invalid-file" {...describeBackupFailure(failure)} />
      <AppText variant="secondary" color="textSecondary" align="center">
        {t('importPreview.unchanged')}
      </AppText>
    </Screen>
  );
}
