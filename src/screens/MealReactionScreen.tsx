import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';

import { MissingBabyNotice } from '@/components/baby/MissingBabyNotice';
import { ConsultNote } from '@/components/food/ConsultNote';
import { FoodImage } from '@/components/food/FoodImage';
import { MealTrialCheckboxes } from '@/components/trial/MealTrialCheckboxes';
import { ReactionNotesField } from '@/components/trial/ReactionNotesField';
import { Button } from '@/components/ui/Button';
import { HERO_ARTWORK_SIZE, HeroCard } from '@/components/ui/HeroCard';
import { LabeledField } from '@/components/ui/LabeledField';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/ScreenHeader';
import type { Meal } from '@/domain/meals';
import type { Baby } from '@/domain/records';
import { sanitizeOptionalText } from '@/domain/text';
import {
  getMealReactionValues,
  validateMealReaction,
  type MealReactionValues,
} from '@/forms/mealReactionForm';
import { useEditorForm } from '@/hooks/useEditorForm';
import { useRefreshOnOpen } from '@/hooks/useRefreshOnOpen';
import { useSaveNotice } from '@/hooks/useSaveNotice';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { useToday } from '@/hooks/useToday';
import { formatRelativeDate, joinDetails } from '@/i18n/formatters';
import type { StackScreenProps } from '@/navigation/routes';
import { selectBaby, selectCurrentVersion } from '@/store/selectors';
import { addReaction } from '@/store/trialThunks';

export function MealReactionScreen({ route }: StackScreenProps<'MealReaction'>): ReactElement {
  useRefreshOnOpen();
  const { meal } = route.params;
  const baby = useAppSelector((state) => selectBaby(state, meal.trials[0].babyId));
  return baby ? <MealReactionForm key={meal.key} baby={baby} meal={meal} /> : <MissingBabyNotice />;
}

function MealReactionForm({ baby, meal }: { baby: Baby; meal: Meal }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const today = useToday();
  const notifySaved = useSaveNotice();
  const currentTrials = useAppSelector(
    (state) => meal.trials.map((trial) => selectCurrentVersion(state, trial)),
    shallowEqual,
  );
  const { form, submitForm, commitAndExit } = useEditorForm(getMealReactionValues(meal), (values) =>
    validateMealReaction(values, currentTrials),
  );

  function saveReaction({ trialIds, reactionNotes }: MealReactionValues): void {
    const trials = meal.trials.filter((trial) => trialIds.includes(trial.id));
    commitAndExit(() => {
      dispatch(addReaction(trials, sanitizeOptionalText(reactionNotes)));
      notifySaved({ message: t('meal.reactionSaved') });
    });
  }

  return (
    <FormProvider {...form}>
      <Screen
        layout="form"
        header={<StackHeader isEditor title={t('meal.addReaction')} />}
        footer={<Button label={t('meal.saveReaction')} onPress={() => submitForm(saveReaction)} />}
      >
        <HeroCard
          artwork={<FoodImage foodId={meal.trials[0].foodId} size={HERO_ARTWORK_SIZE} />}
          title={meal.name}
          subtitle={joinDetails(baby.name, formatRelativeDate(meal.date, 'weekday', today))}
        />
        <LabeledField label={t('trial.reactionNotes')}>
          <ReactionNotesField />
        </LabeledField>
        <MealTrialCheckboxes meal={meal} />
        <ConsultNote />
      </Screen>
    </FormProvider>
  );
}
