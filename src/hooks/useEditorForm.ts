import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { hideToast, showErrorToast } from '@/components/ui/Toast';
import { createResolver, type FieldErrors } from '@/forms/validation';

import { useEditorExit, type CommitAndExit } from './useEditorExit';

interface EditorForm<Values extends FieldValues> {
  form: UseFormReturn<Values>;
  /** Calls `saveValues` if every field is valid, and shows the errors otherwise. */
  submitForm: (saveValues: (values: Values) => void) => void;
  commitAndExit: CommitAndExit;
}

/** react-hook-form revalidates only the changed field, but a change can resolve another's error. */
function useErrorRevalidation<Values extends FieldValues>({
  subscribe,
  trigger,
}: UseFormReturn<Values>): void {
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ errors = {} }) => {
          const invalidNames = Object.keys(errors) as FieldPath<Values>[];
          if (invalidNames.length > 0) void trigger(invalidNames);
        },
      }),
    [subscribe, trigger],
  );
}

/** The form of an editor screen, with validation and the guard against losing unsaved changes. */
export function useEditorForm<Values extends FieldValues>(
  initialValues: Values,
  validateValues: (values: Values) => FieldErrors<Values>,
): EditorForm<Values> {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const form = useForm<Values>({
    defaultValues: initialValues as DefaultValues<Values>,
    resolver: createResolver(validateValues),
    mode: 'onChange',
  });
  const commitAndExit = useEditorExit(form.formState.isDirty);
  useErrorRevalidation(form);

  // An error toast refers to this form, so it leaves with it.
  useEffect(() => navigation.addListener('beforeRemove', hideToast), [navigation]);

  function reportInvalidForm(): void {
    Keyboard.dismiss();
    showErrorToast(t('forms.invalid'));
  }

  function submitForm(saveValues: (values: Values) => void): void {
    void form.handleSubmit((values) => saveValues(values), reportInvalidForm)();
  }

  return { form, submitForm, commitAndExit };
}
