import { useState, type ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MissingBabyNotice } from '@/components/baby/MissingBabyNotice';
import { BabyCheckboxes } from '@/components/quickAdd/BabyCheckboxes';
import { FoodChecklist } from '@/components/quickAdd/FoodChecklist';
import { VISIBLE_RESULTS_HEIGHT } from '@/components/quickAdd/FoodSearch';
import { ReactionScope } from '@/components/quickAdd/ReactionScope';
import { RecentDishes } from '@/components/quickAdd/RecentDishes';
import { SaveMealButton } from '@/components/quickAdd/SaveMealButton';
import { ReactionAndNotesFields } from '@/components/trial/ReactionAndNotesFields';
import { TrialOptionFields } from '@/components/trial/TrialOptionFields';
import { FormTextField } from '@/components/ui/FormTextField';
import { SoupIcon } from '@/components/ui/icons';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/ScreenHeader';
import type { Meal } from '@/domain/meals';
import {
  getQuickAddValues,
  parseQuickAdd,
  validateQuickAdd,
  type QuickAddValues,
} from '@/forms/quickAddForm';
import { useEditorForm } from '@/hooks/useEditorForm';
import { useAppSelector } from '@/hooks/useStore';
import { useToday } from '@/hooks/useToday';
import { useTrialCreation } from '@/hooks/useTrialCreation';
import type { StackScreenProps } from '@/navigation/routes';
import { selectActiveBaby, selectBabies } from '@/store/selectors';

export function QuickAddScreen({ route }: StackScreenProps<'QuickAdd'>): ReactElement {
  const repeatedMeal = route.params?.repeatedMeal;
  const activeBaby = useAppSelector(selectActiveBaby);
  if (!activeBaby) return <MissingBabyNotice />;
  return (
    <QuickAddForm
      key={repeatedMeal?.key}
      activeBabyId={activeBaby.id}
      repeatedMeal={repeatedMeal}
    />
  );
}

interface QuickAddFormProps {
  activeBabyId: string;
  repeatedMeal: Meal | undefined;
}

function QuickAddForm({ activeBabyId, repeatedMeal }: QuickAddFormProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const babies = useAppSelector(selectBabies);
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  const { form, submitForm, commitAndExit } = useEditorForm(
    getQuickAddValues(activeBabyId, repeatedMeal),
    (values) => validateQuickAdd(values, babies, today),
  );
  const saveNewTrials = useTrialCreation(commitAndExit);

  function clearRepeatedFoods(dishName: string): void {
    if (dishName === '') form.setValue('repeatedFoodIds', []);
  }

  function saveMeal(values: QuickAddValues): void {
    saveNewTrials(parseQuickAdd(values, babies, today));
  }

  return (
    <FormProvider {...form}>
      <Screen
        layout="form"
        header={<StackHeader isEditor title={t('quickAdd.title')} />}
        footer={<SaveMealButton onPress={() => submitForm(saveMeal)} />}
        focusClearance={isSearchOpen ? VISIBLE_RESULTS_HEIGHT : undefined}
      >
        <BabyCheckboxes />
        <FormTextField<QuickAddValues>
          name="dishName"
          variant="prominent"
          icon={SoupIcon}
          label={t('quickAdd.dishName')}
          placeholder={t('quickAdd.dishNamePlaceholder')}
          onChangeText={clearRepeatedFoods}
          autoFocus={!repeatedMeal}
          returnKeyType="done"
        />
        <RecentDishes babyId={activeBabyId} />
        <FoodChecklist isSearchOpen={isSearchOpen} onSearchOpenChange={setIsSearchOpen} />
        <TrialOptionFields />
        <ReactionAndNotesFields reactionScope={<ReactionScope />} />
      </Screen>
    </FormProvider>
  );
}
