import { useEffect } from 'react';
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form';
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

/** The form of an editor screen, with validation and the guard against losing unsaved changes. */
export function useEditorForm<Values extends FieldValues>(
  initialValues: Values,
  validateValues: (values: Values) => FieldErrors<Values>,
): EditorForm<Values> {
  const { t } = useTranslation();
  const form = useForm<Values>({
    defaultValues: initialValues as DefaultValues<Values>,
    resolver: createResolver(validateValues),
    mode: 'onChange',
  });
  const commitAndExit = useEditorExit(form.formState.isDirty);

  // The previous toast would cover the form, and its Undo could delete the trial being edited.
  useEffect(hideToast, []);

  function reportInvalidForm(): void {
    Keyboard.dismiss();
    showErrorToast(t('forms.invalid'));
  }

  function submitForm(saveValues: (values: Values) => void): void {
    void form.handleSubmit((values) => saveValues(values), reportInvalidForm)();
  }

  return { form, submitForm, commitAndExit };
}
