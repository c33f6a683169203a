import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StethoscopeIcon } from '@/components/ui/icons';
import { Notice } from '@/components/ui/Notice';

export function ConsultNote(): ReactElement {
  const { t } = useTranslation();
  return <Notice icon={StethoscopeIcon} message={t('common.consultNote')} />;
}
