import { useTranslation } from 'react-i18next';

import { showErrorToast } from '@/components/ui/Toast';
import { MAX_TRIAL_COUNT } from '@/domain/limits';
import type { NewTrialFields } from '@/domain/trials';
import { selectTrialCount } from '@/store/selectors';
import { createTrials } from '@/store/trialThunks';

import type { CommitAndExit } from './useEditorExit';
import { useSaveNotice } from './useSaveNotice';
import { useAppDispatch, useAppSelector } from './useStore';
import { useTrialDeletion } from './useTrialDeletion';

/** Returns a function that saves new trials, leaves the editor and offers Undo. */
export function useTrialCreation(
  commitAndExit: CommitAndExit,
): (fieldsList: readonly NewTrialFields[]) => void {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const notifySaved = useSaveNotice();
  const removeTrials = useTrialDeletion();
  const trialCount = useAppSelector(selectTrialCount);

  return (fieldsList) => {
    if (trialCount + fieldsList.length > MAX_TRIAL_COUNT) {
      showErrorToast(t('trial.limitReached', { limit: MAX_TRIAL_COUNT }));
      return;
    }
    commitAndExit(() => {
      const trials = dispatch(createTrials(fieldsList));
      notifySaved({
        message: t('trial.saved', { count: trials.length }),
        action: { label: t('common.undo'), onPress: () => removeTrials(trials) },
      });
    });
  };
}
