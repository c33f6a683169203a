import { showToast, type ToastOptions } from '@/components/ui/Toast';
import { flushState } from '@/store/persistence/persistenceThunks';

import { useServices } from './useServices';
import { useAppDispatch } from './useStore';

/**
 * Returns a function to call after a change. It plays the haptic and shows `toast` once the change
 * is stored. If the write fails, `WriteFailureBanner` appears instead.
 */
export function useSaveNotice(): (toast: ToastOptions) => void {
  const dispatch = useAppDispatch();
  const { haptics } = useServices();

  async function notifyAfterWrite(toast: ToastOptions): Promise<void> {
    if (!(await dispatch(flushState()))) return;
    haptics.playSuccess();
    showToast(toast);
  }

  // The screen draws the change before serializing the state occupies the JavaScript thread.
  return (toast) => requestAnimationFrame(() => setTimeout(() => notifyAfterWrite(toast)));
}
