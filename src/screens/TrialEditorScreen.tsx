import { useState, type ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MissingBabyNotice } from '@/components/baby/MissingBabyNotice';
import { FoodImage } from '@/components/food/FoodImage';
import { ReactionAndNotesFields } from '@/components/trial/ReactionAndNotesFields';
import { TrialNumberField } from '@/components/trial/TrialNumberField';
import { TrialOptionFields } from '@/components/trial/TrialOptionFields';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { ConfirmButton } from '@/components/ui/ConfirmButton';
import { HERO_ARTWORK_SIZE, HeroCard } from '@/components/ui/HeroCard';
import { TrashIcon } from '@/components/ui/icons';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/ScreenHeader';
import { getFoodName } from '@/domain/atlas';
import { getChangedFields } from '@/domain/collections';
import type { Baby, Trial } from '@/domain/records';
import {
  getNewTrialValues,
  getTrialValues,
  parseTrial,
  validateTrial,
  type TrialValues,
} from '@/forms/trialForm';
import { useEditorForm } from '@/hooks/useEditorForm';
import { useRefreshOnOpen } from '@/hooks/useRefreshOnOpen';
import { useSaveNotice } from '@/hooks/useSaveNotice';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { useToday } from '@/hooks/useToday';
import { useTrialCreation } from '@/hooks/useTrialCreation';
import { useTrialDeletion } from '@/hooks/useTrialDeletion';
import { joinDetails } from '@/i18n/formatters';
import type { StackScreenProps } from '@/navigation/routes';
import { selectBaby, selectCurrentVersion, selectTrialHistory } from '@/store/selectors';
import { updateTrial } from '@/store/trialThunks';

export function TrialEditorScreen({ route }: StackScreenProps<'TrialEditor'>): ReactElement {
  useRefreshOnOpen();
  const { babyId, foodId, trial } = route.params;
  const baby = useAppSelector((state) => selectBaby(state, babyId));
  if (!baby) return <MissingBabyNotice />;
  return <TrialForm key={trial?.id ?? foodId} baby={baby} foodId={foodId} trial={trial} />;
}

interface TrialFormProps {
  baby: Baby;
  foodId: string;
  /** The trial being edited, or undefined for a new one. */
  trial: Trial | undefined;
}

function TrialForm({ baby, foodId, trial }: TrialFormProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const today = useToday();
  const notifySaved = useSaveNotice();
  const removeTrials = useTrialDeletion();
  const history = useAppSelector((state) => selectTrialHistory(state, baby.id, foodId));
  // Fixed on opening, so that the saved trial is not reported as its own duplicate on the way out.
  const [otherTrials] = useState(() => history.filter(({ id }) => id !== trial?.id));
  const currentTrial = useAppSelector((state) => trial && selectCurrentVersion(state, trial));
  const initialValues = trial ? getTrialValues(trial) : getNewTrialValues(otherTrials.length);
  const { form, submitForm, commitAndExit } = useEditorForm(initialValues, (values) =>
    validateTrial(values, { baby, trial, currentTrial, today }),
  );
  const saveNewTrials = useTrialCreation(commitAndExit);

  function saveTrial(values: TrialValues): void {
    const fields = parseTrial(values, today);
    if (!trial) {
      saveNewTrials([{ ...fields, babyId: baby.id, foodId, dishName: null }]);
      return;
    }
    commitAndExit(() => {
      dispatch(updateTrial(trial, getChangedFields(parseTrial(initialValues, today), fields)));
      notifySaved({ message: t('trial.saved', { count: 1 }) });
    });
  }

  return (
    <FormProvider {...form}>
      <Screen
        layout="form"
        header={<StackHeader isEditor title={t(trial ? 'trial.edit' : 'trial.add')} />}
        footer={
          <Button
            label={t(trial ? 'forms.saveChanges' : 'trial.save')}
            onPress={() => submitForm(saveTrial)}
          />
        }
      >
        <HeroCard
          artwork={<FoodImage foodId={foodId} size={HERO_ARTWORK_SIZE} />}
          title={getFoodName(foodId)}
          subtitle={joinDetails(t('trial.forBaby', { name: baby.name }), trial?.dishName)}
        />
        <ListCard>
          <TrialNumberField otherTrials={otherTrials} />
        </ListCard>
        <TrialOptionFields />
        <ReactionAndNotesFields />
        {trial && (
          <ConfirmButton
            variant="destructive"
            icon={TrashIcon}
            label={t('trial.delete')}
            confirmation={{
              title: t('trial.deleteTitle'),
              message: t(
                currentTrial?.possibleReaction
                  ? 'trial.deleteReactionMessage'
                  : 'trial.deleteMessage',
              ),
              confirmLabel: t('trial.deleteConfirm'),
            }}
            onConfirm={() => commitAndExit(() => removeTrials([trial]))}
          />
        )}
      </Screen>
    </FormProvider>
  );
}
