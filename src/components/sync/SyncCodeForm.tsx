import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Button } from '@/components/ui/Button';
import { IllustratedHeroCard } from '@/components/ui/HeroCard';
import { ClipboardPasteIcon, KeyRoundIcon } from '@/components/ui/icons';
import { LabeledField } from '@/components/ui/LabeledField';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/ScreenHeader';
import { TextField } from '@/components/ui/TextField';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useServices } from '@/hooks/useServices';
import { useAppDispatch } from '@/hooks/useStore';
import { fetchLinkPreview, type LinkFailure, type LinkPreview } from '@/store/sync/linkThunks';

/** The first step of linking. */
export function SyncCodeForm({
  onPreview,
}: {
  onPreview: (preview: LinkPreview) => void;
}): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { textSharing } = useServices();
  const [syncCode, setSyncCode] = useState('');
  const [failure, setFailure] = useState<LinkFailure>();

  function changeCode(text: string): void {
    setSyncCode(text);
    setFailure(undefined);
  }

  const [pasteCode] = useAsyncAction(
    async () => changeCode((await textSharing.pasteText()) || syncCode),
    t('link.pasteFailed'),
  );
  const [submitCode, isFetching] = useAsyncAction(async () => {
    Keyboard.dismiss();
    setFailure(undefined);
    const result = await dispatch(fetchLinkPreview(syncCode));
    if (result.ok) onPreview(result.preview);
    else setFailure(result.failure);
  }, t('sync.failure.unreachable'));

  return (
    <Screen
      layout="form"
      header={<StackHeader title={t('link.title')} />}
      footer={
        <Button
          label={t('link.continue')}
          isDisabled={syncCode.trim() === ''}
          isBusy={isFetching}
          onPress={submitCode}
        />
      }
    >
      <IllustratedHeroCard
        illustration="sync"
        title={t('link.heroTitle')}
        subtitle={t('link.heroMessage')}
      />
      <LabeledField label={t('sync.code')}>
        <TextField
          icon={KeyRoundIcon}
          label={t('sync.code')}
          placeholder={t('link.codePlaceholder')}
          value={syncCode}
          error={failure && t(`sync.failure.${failure}`)}
          onChangeText={changeCode}
          onSubmitEditing={submitCode}
          multiline
          submitBehavior="blurAndSubmit"
          returnKeyType="go"
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
        />
      </LabeledField>
      <Button
        variant="secondary"
        icon={ClipboardPasteIcon}
        label={t('link.paste')}
        onPress={pasteCode}
      />
    </Screen>
  );
}
