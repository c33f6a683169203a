import { useTranslation } from 'react-i18next';

import type { Trial } from '@/domain/records';
import { celebrationEnded } from '@/store/sessionSlice';
import { deleteTrials } from '@/store/trialThunks';

import { useSaveNotice } from './useSaveNotice';
import { useAppDispatch } from './useStore';

/** Returns a function that deletes trials, ends any celebration that they caused and says so. */
export function useTrialDeletion(): (trials: Trial[]) => void {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const notifySaved = useSaveNotice();
  return (trials) => {
    dispatch(celebrationEnded());
    dispatch(deleteTrials(trials));
    notifySaved({ message: t('trial.deleted', { count: trials.length }) });
  };
}
