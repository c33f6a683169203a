import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { IconCircle } from '@/components/ui/IconCircle';
import { NotebookPenIcon, PlusIcon } from '@/components/ui/icons';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Column, Row } from '@/components/ui/Stack';
import { useBackupPicker } from '@/hooks/useBackupPicker';
import { useAppSelector } from '@/hooks/useStore';
import { SPACING } from '@/theme/tokens';

import { ActionTiles } from './ActionTiles';
import { BrandHero } from './BrandHero';

export function FirstRun(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [pickBackupFile, isPicking] = useBackupPicker();
  // Only a phone whose sync is off can adopt another sync code.
  const isSyncEnabled = useAppSelector((state) => state.sync.isEnabled);
  return (
    <Screen>
      <BrandHero />
      <Column>
        <AppText role="heading" variant="title" align="center">
          {t('common.appName')}
        </AppText>
        <AppText color="textSecondary" align="center">
          {t('firstRun.tagline')}
        </AppText>
      </Column>
      <Notice
        leading={<IconCircle icon={NotebookPenIcon} size={44} />}
        title={t('firstRun.disclaimerTitle')}
        message={t('firstRun.disclaimerMessage')}
      />
      <Button
        label={t('baby.add')}
        icon={PlusIcon}
        onPress={() => navigation.navigate('BabyEditor')}
      />
      <Row wrap style={styles.links}>
        <Button
          variant="text"
          label={t('backup.restore')}
          isBusy={isPicking}
          onPress={pickBackupFile}
        />
        <Button
          variant="text"
          label={t('link.title')}
          onPress={() => navigation.navigate(isSyncEnabled ? 'SyncStatus' : 'LinkPhone')}
        />
      </Row>
      <ActionTiles isDisabled />
    </Screen>
  );
}

const styles = StyleSheet.create({
  links: { justifyContent: 'space-evenly', gap: 0, marginVertical: -SPACING.xs },
});
