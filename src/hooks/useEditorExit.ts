import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useConfirmation } from '@/components/ui/ConfirmDialog';

import { useCloseScreen } from './useCloseScreen';

export type CommitAndExit = (commit: () => void, exit?: () => void) => void;

/**
 * Asks before the back button, gesture or key discards unsaved changes. The returned function runs
 * `commit` and leaves without asking; it ignores later calls, so repeated taps save once.
 */
export function useEditorExit(hasUnsavedChanges: boolean): CommitAndExit {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const closeScreen = useCloseScreen();
  const hasCommitted = useRef(false);

  function confirmDiscard(): Promise<boolean> {
    return requestConfirmation({
      title: t('forms.discardTitle'),
      message: t('forms.discardMessage'),
      confirmLabel: t('forms.discard'),
      cancelLabel: t('forms.keepEditing'),
    });
  }

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (hasCommitted.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  return (commit, exit = closeScreen) => {
    if (hasCommitted.current) return;
    hasCommitted.current = true;
    Keyboard.dismiss();
    commit();
    exit();
  };
}
