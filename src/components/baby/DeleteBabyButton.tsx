import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmButton } from '@/components/ui/ConfirmButton';
import { TrashIcon } from '@/components/ui/icons';
import type { Baby } from '@/domain/records';
import { useAppSelector } from '@/hooks/useStore';
import { formatDeletionCounts } from '@/i18n/formatters';
import { selectBabyTrials } from '@/store/selectors';

export function DeleteBabyButton({
  baby,
  onConfirm,
}: {
  baby: Baby;
  onConfirm: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const trials = useAppSelector((state) => selectBabyTrials(state, baby.id));
  const hasInstallId = useAppSelector((state) => state.sync.hasInstallId);
  const message = t('baby.deleteMessage', formatDeletionCounts(trials));

  return (
    <ConfirmButton
      variant="destructive"
      icon={TrashIcon}
      label={t('baby.delete')}
      confirmation={{
        title: t('baby.deleteTitle', { name: baby.name }),
        message: hasInstallId ? `${message} ${t('common.linkedPhonesChange')}` : message,
        confirmLabel: t('baby.deleteConfirm'),
      }}
      onConfirm={onConfirm}
    />
  );
}
