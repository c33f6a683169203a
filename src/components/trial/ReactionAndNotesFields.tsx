import type { ReactElement, ReactNode } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ListCard } from '@/components/ui/Card';
import { useConfirmation } from '@/components/ui/ConfirmDialog';
import { FormTextField } from '@/components/ui/FormTextField';
import { Icon } from '@/components/ui/Icon';
import { PencilLineIcon, TriangleAlertIcon } from '@/components/ui/icons';
import { Column } from '@/components/ui/Stack';
import { SwitchRow } from '@/components/ui/SwitchRow';
import type { TrialDetailsValues } from '@/forms/trialDetailsForm';
import { SPACING } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

import { ReactionNotesField } from './ReactionNotesField';

interface ReactionAndNotesFieldsProps {
  /** Shown below the reaction notes while the reaction switch is on. */
  reactionScope?: ReactNode;
}

/** The reaction switch and both notes of a form that has `TrialDetailsValues`. */
export function ReactionAndNotesFields({
  reactionScope,
}: ReactionAndNotesFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { status } = useTheme();
  const requestConfirmation = useConfirmation();
  const { getValues } = useFormContext<TrialDetailsValues>();
  const { field, formState } = useController<TrialDetailsValues, 'possibleReaction'>({
    name: 'possibleReaction',
  });

  async function toggleReaction(isOn: boolean): Promise<void> {
    const hasReactionData =
      formState.defaultValues?.possibleReaction || getValues('reactionNotes').trim() !== '';
    if (!isOn && hasReactionData) {
      const isConfirmed = await requestConfirmation({
        title: t('trial.clearReactionTitle'),
        message: t('trial.clearReactionMessage'),
        confirmLabel: t('trial.clearReactionConfirm'),
      });
      if (!isConfirmed) return;
    }
    field.onChange(isOn);
  }

  return (
    <ListCard>
      <View>
        <SwitchRow
          label={t('food.status.reaction')}
          leading={<Icon icon={TriangleAlertIcon} color="reaction" />}
          isOn={field.value}
          activeColor={status.reaction.fill}
          onToggle={toggleReaction}
        />
        {field.value && (
          <Column gap="md" style={styles.reactionDetails}>
            <ReactionNotesField />
            {reactionScope}
          </Column>
        )}
      </View>
      <FormTextField<TrialDetailsValues>
        name="notes"
        variant="bare"
        icon={PencilLineIcon}
        label={t('trial.notes')}
        placeholder={t('trial.notesPlaceholder')}
        multiline
      />
    </ListCard>
  );
}

const styles = StyleSheet.create({
  reactionDetails: { paddingBottom: SPACING.lg },
});
