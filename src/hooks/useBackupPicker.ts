import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { pickBackup } from '@/store/backupThunks';

import { useAsyncAction } from './useAsyncAction';
import { useAppDispatch } from './useStore';

/** Returns a function that picks a backup file and opens Import Preview, and whether it is running. */
export function useBackupPicker(): ReturnType<typeof useAsyncAction> {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  return useAsyncAction(async () => {
    const result = await dispatch(pickBackup());
    if (result && navigation.isFocused()) navigation.navigate('ImportPreview', { result });
  }, t('backup.readFailed'));
}
