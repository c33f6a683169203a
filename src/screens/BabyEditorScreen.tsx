import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AvatarPicker } from '@/components/baby/AvatarPicker';
import { BabyPreview } from '@/components/baby/BabyPreview';
import { BirthDateField } from '@/components/baby/BirthDateField';
import { DeleteBabyButton } from '@/components/baby/DeleteBabyButton';
import { MissingBabyNotice } from '@/components/baby/MissingBabyNotice';
import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { LabeledField } from '@/components/ui/LabeledField';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/ScreenHeader';
import { showErrorToast } from '@/components/ui/Toast';
import { getChangedFields } from '@/domain/collections';
import { MAX_BABY_COUNT } from '@/domain/limits';
import type { Baby } from '@/domain/records';
import { getBabyValues, parseBaby, validateBaby, type BabyValues } from '@/forms/babyForm';
import { useEditorForm } from '@/hooks/useEditorForm';
import { useReturnHome } from '@/hooks/useReturnHome';
import { useSaveNotice } from '@/hooks/useSaveNotice';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { useToday } from '@/hooks/useToday';
import type { StackScreenProps } from '@/navigation/routes';
import { createBaby, deleteBaby, updateBaby } from '@/store/babyThunks';
import { selectBabies, selectBaby, selectTrialDates } from '@/store/selectors';

export function BabyEditorScreen({ route }: StackScreenProps<'BabyEditor'>): ReactElement {
  const baby = route.params?.baby;
  const isDeleted = useAppSelector((state) => baby !== undefined && !selectBaby(state, baby.id));
  return isDeleted ? <MissingBabyNotice /> : <BabyForm key={baby?.id} baby={baby} />;
}

/** `baby` is the baby being edited, or undefined for a new one. */
function BabyForm({ baby }: { baby: Baby | undefined }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const today = useToday();
  const notifySaved = useSaveNotice();
  const returnHome = useReturnHome();
  const babyCount = useAppSelector(selectBabies).length;
  const trialDates = useAppSelector((state) => baby && selectTrialDates(state, baby.id)) ?? [];
  const initialValues = getBabyValues(baby);
  const { form, submitForm, commitAndExit } = useEditorForm(initialValues, (values) =>
    validateBaby(values, { baby, trialDates, today }),
  );

  function saveBaby(values: BabyValues): void {
    if (!baby && babyCount >= MAX_BABY_COUNT) {
      showErrorToast(t('baby.limitReached', { limit: MAX_BABY_COUNT }));
      return;
    }
    const fields = parseBaby(values);
    commitAndExit(() => {
      if (baby) dispatch(updateBaby(baby.id, getChangedFields(parseBaby(initialValues), fields)));
      else dispatch(createBaby(fields));
      notifySaved({ message: t('baby.saved', { name: fields.name }) });
    }, returnHome);
  }

  function removeBaby({ id, name }: Baby): void {
    commitAndExit(() => {
      dispatch(deleteBaby(id));
      notifySaved({ message: t('baby.deleted', { name }) });
    }, returnHome);
  }

  return (
    <FormProvider {...form}>
      <Screen
        layout="form"
        header={<StackHeader isEditor title={t(baby ? 'baby.edit' : 'baby.add')} />}
        footer={
          <Button
            label={t(baby ? 'forms.saveChanges' : 'baby.save')}
            onPress={() => submitForm(saveBaby)}
          />
        }
      >
        <BabyPreview />
        <LabeledField label={t('baby.name')}>
          <FormTextField<BabyValues>
            name="name"
            label={t('baby.name')}
            placeholder={t('baby.namePlaceholder')}
            autoFocus={!baby}
            autoCapitalize="words"
            autoCorrect={false}
            returnKeyType="done"
          />
        </LabeledField>
        <LabeledField label={t('baby.birthDate')}>
          <BirthDateField />
        </LabeledField>
        <LabeledField label={t('baby.avatar')}>
          <AvatarPicker />
        </LabeledField>
        {baby && <DeleteBabyButton baby={baby} onConfirm={() => removeBaby(baby)} />}
      </Screen>
    </FormProvider>
  );
}
