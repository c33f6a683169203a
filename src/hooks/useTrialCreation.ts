import { useTranslation } from 'react-i18next';

import { showErrorToast } from '@/components/ui/Toast';
import { MAX_TRIAL_COUNT } from '@/domain/limits';
import type { Trial } from '@/domain/records';
import type { NewTrialFields } from '@/domain/trials';
import { selectTrialCount } from '@/store/selectors';
import { createTrials, deleteTrials } from '@/store/trialThunks';

import type { CommitAndExit } from './useEditorExit';
import { useSaveNotice } from './useSaveNotice';
import { useAppDispatch, useAppSelector } from './useStore';

/** Returns a function that saves new trials, leaves the editor and offers Undo. */
export function useTrialCreation(
  commitAndExit: CommitAndExit,
): (fieldsList: readonly NewTrialFields[]) => void {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const notifySaved = useSaveNotice();
  const trialCount = useAppSelector(selectTrialCount);

  function undoCreation(trials: Trial[]): void {
    dispatch(deleteTrials(trials));
    notifySaved({ message: t('trial.deleted', { count: trials.length }) });
  }

  return (fieldsList) => {
    if (trialCount + fieldsList.length > MAX_TRIAL_COUNT) {
      showErrorToast(t('trial.limitReached', { limit: MAX_TRIAL_COUNT }));
      return;
    }
    commitAndExit(() => {
      const trials = dispatch(createTrials(fieldsList));
      notifySaved({
        message: t('trial.saved', { count: trials.length }),
        action: { label: t('common.undo'), onPress: () => undoCreation(trials) },
      });
    });
  };
}
