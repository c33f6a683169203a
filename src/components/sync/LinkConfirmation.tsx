import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BabySummaryList } from '@/components/baby/BabySummaryList';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { IllustratedHeroCard } from '@/components/ui/HeroCard';
import { CloudIcon, LinkIcon } from '@/components/ui/icons';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/ScreenHeader';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { assignCloudBaby, findDuplicateCandidates, type BabyMapping } from '@/domain/linking';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useCloseScreen } from '@/hooks/useCloseScreen';
import { useSaveNotice } from '@/hooks/useSaveNotice';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { formatDate } from '@/i18n/formatters';
import { selectBabies } from '@/store/selectors';
import { linkPhone, type LinkPreview } from '@/store/sync/linkThunks';

interface LinkConfirmationProps {
  preview: LinkPreview;
  onChangeCode: () => void;
}

/** The second step of linking. */
export function LinkConfirmation({ preview, onChangeCode }: LinkConfirmationProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const closeScreen = useCloseScreen();
  const notifySaved = useSaveNotice();
  const localBabies = useAppSelector(selectBabies);
  const [candidates] = useState(() =>
    findDuplicateCandidates(localBabies, preview.cloudRecords.babies),
  );
  const [babyMapping, setBabyMapping] = useState<BabyMapping>({});
  const isAnswered = candidates.every(({ localBaby }) => localBaby.id in babyMapping);

  const [confirmLink, isLinking] = useAsyncAction(async () => {
    await dispatch(linkPhone(preview, babyMapping));
    notifySaved({ message: t('link.linked') });
    closeScreen();
  }, t('sync.failure.secureStorageError'));

  return (
    <Screen
      header={<StackHeader title={t('link.title')} />}
      footer={
        <Button
          icon={isAnswered ? LinkIcon : undefined}
          label={t(isAnswered ? 'link.confirm' : 'link.answerRequired')}
          isDisabled={!isAnswered}
          isBusy={isLinking}
          onPress={confirmLink}
        />
      }
    >
      <IllustratedHeroCard
        illustration="sync"
        title={t('link.foundTitle')}
        subtitle={t('link.foundMessage')}
      />
      <SectionHeader title={t('link.cloudBabies')} />
      <BabySummaryList records={preview.cloudRecords} />
      {candidates.length > 0 && <SectionHeader title={t('link.duplicateTitle')} />}
      {candidates.map(({ localBaby, cloudBabies }) => {
        const options = [...cloudBabies, null];
        return (
          <Card key={localBaby.id}>
            <ChipGroup
              isSingleChoice
              label={t('link.duplicateQuestion', {
                name: localBaby.name,
                date: formatDate(localBaby.birthDate, 'short'),
              })}
              options={options}
              checkedOptions={options.filter(
                (baby) => (baby?.id ?? null) === babyMapping[localBaby.id],
              )}
              getLabel={(baby) =>
                baby ? t('link.sameChild', { name: baby.name }) : t('link.differentChild')
              }
              onPress={(baby) =>
                setBabyMapping(assignCloudBaby(babyMapping, localBaby.id, baby?.id ?? null))
              }
            />
          </Card>
        );
      })}
      <Notice icon={CloudIcon} title={t('link.mergeTitle')} message={t('sync.storedData')} />
      <Button variant="text" label={t('link.changeCode')} onPress={onChangeCode} />
    </Screen>
  );
}
