import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ShareIcon } from '@/components/ui/icons';
import type { Baby } from '@/domain/records';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useServices } from '@/hooks/useServices';
import { useAppSelector } from '@/hooks/useStore';
import { useToday } from '@/hooks/useToday';
import { renderReport } from '@/report/renderReport';
import { selectBabyTrials } from '@/store/selectors';

export function ShareReportButton({ baby }: { baby: Baby }): ReactElement {
  const { t } = useTranslation();
  const { pdfService } = useServices();
  const today = useToday();
  const trials = useAppSelector((state) => selectBabyTrials(state, baby.id));
  const [shareReport, isSharing] = useAsyncAction(
    () =>
      pdfService.sharePdf(`three-spoons-report-${today}.pdf`, renderReport(baby, trials, today)),
    t('reactions.shareFailed'),
  );
  return (
    <Button
      icon={ShareIcon}
      label={t('reactions.shareReport')}
      isBusy={isSharing}
      onPress={shareReport}
    />
  );
}
