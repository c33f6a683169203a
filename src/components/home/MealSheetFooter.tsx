import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { FieldMessage } from '@/components/ui/FieldMessage';
import { TrashIcon, TriangleAlertIcon } from '@/components/ui/icons';
import { Column } from '@/components/ui/Stack';
import type { Meal } from '@/domain/meals';
import { getReactionTrials } from '@/domain/trials';
import { formatDeletionCounts } from '@/i18n/formatters';

interface MealSheetFooterProps {
  meal: Meal;
  onAddReaction: () => void;
  onDelete: () => void;
}

/** Confirms a deletion in place, because iOS cannot present the dialog while the sheet is open. */
export function MealSheetFooter({
  meal,
  onAddReaction,
  onDelete,
}: MealSheetFooterProps): ReactElement {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const reactionCount = getReactionTrials(meal.trials).length;

  if (isConfirming) {
    const message = t('meal.deleteMessage', formatDeletionCounts(meal.trials));
    // Cancel takes the position of "Delete meal", so that a double tap deletes nothing.
    return (
      <Column gap="sm">
        <FieldMessage message={message} />
        <Button
          variant="destructive"
          icon={TrashIcon}
          label={t('trial.deleteConfirm')}
          onPress={onDelete}
        />
        <Button variant="text" label={t('common.cancel')} onPress={() => setIsConfirming(false)} />
      </Column>
    );
  }
  return (
    <Column gap="sm">
      {reactionCount < meal.trials.length && (
        <Button
          variant="destructive"
          icon={TriangleAlertIcon}
          label={t('meal.addReaction')}
          onPress={onAddReaction}
        />
      )}
      <Button variant="text" label={t('meal.delete')} onPress={() => setIsConfirming(true)} />
    </Column>
  );
}
