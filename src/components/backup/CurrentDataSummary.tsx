import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CircleCheckIcon, InfoIcon, TriangleAlertIcon } from '@/components/ui/icons';
import { Notice } from '@/components/ui/Notice';
import { useAppSelector } from '@/hooks/useStore';
import { selectRecordCounts } from '@/store/selectors';

import { RecordCountTiles } from './RecordCountTiles';

/** What an import would replace. */
export function CurrentDataSummary({
  missingReactionCount,
}: {
  missingReactionCount: number;
}): ReactElement {
  const { t } = useTranslation();
  const counts = useAppSelector(selectRecordCounts);
  const hasLoadFailed = useAppSelector((state) => state.session.loadStatus === 'failed');

  if (hasLoadFailed)
    return (
      <Notice
        tone="inProgress"
        icon={TriangleAlertIcon}
        message={t('importPreview.unreadablePhone')}
      />
    );
  if (counts.babyCount === 0)
    return <Notice icon={InfoIcon} message={t('importPreview.emptyPhone')} />;
  return (
    <>
      <RecordCountTiles title={t('importPreview.onPhone')} counts={counts} />
      {counts.reactionCount > 0 && missingReactionCount === 0 && (
        <Notice icon={CircleCheckIcon} message={t('importPreview.noMissingReactions')} />
      )}
    </>
  );
}
