import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/ui/FormTextField';

export function ReactionNotesField(): ReactElement {
  const { t } = useTranslation();
  return (
    <FormTextField<{ reactionNotes: string }>
      name="reactionNotes"
      variant="textArea"
      label={t('trial.reactionNotes')}
      placeholder={t('trial.reactionNotesPlaceholder')}
      multiline
    />
  );
}
