import { useTranslation } from 'react-i18next';

import { useAppSelector } from './useStore';

/** Returns `message`, followed by a warning that linked phones change too if sync is on. */
export function useLinkedPhonesWarning(message: string): string {
  const { t } = useTranslation();
  const isSyncEnabled = useAppSelector((state) => state.sync.isEnabled);
  return isSyncEnabled ? `${message} ${t('common.linkedPhonesChange')}` : message;
}
