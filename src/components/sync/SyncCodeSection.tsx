import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { CopyIcon, KeyRoundIcon, ShareIcon } from '@/components/ui/icons';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Row } from '@/components/ui/Stack';
import { showErrorToast, showToast } from '@/components/ui/Toast';
import { formatSyncCode } from '@/domain/linking';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useServices } from '@/hooks/useServices';
import { useAppDispatch } from '@/hooks/useStore';
import { readInstallId } from '@/store/sync/accountThunks';
import { FIXED_SHAPE_MAX_FONT_SCALE, RADIUS, SIZE, SPACING } from '@/theme/tokens';
import { createStylesHook } from '@/theme/useTheme';

export function SyncCodeSection(): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [installId, setInstallId] = useState<string | null>(null);

  useEffect(() => {
    dispatch(readInstallId()).then(setInstallId, () =>
      showErrorToast(t('sync.failure.secureStorageError')),
    );
  }, [dispatch, t]);

  if (installId === null) return null;
  return (
    <>
      <SectionHeader title={t('sync.code')} />
      <SyncCodeCard syncCode={formatSyncCode(installId)} />
    </>
  );
}

function SyncCodeCard({ syncCode }: { syncCode: string }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { textSharing } = useServices();
  const [shareCode] = useAsyncAction(() => textSharing.shareText(syncCode), t('sync.shareFailed'));
  const [copyCode] = useAsyncAction(async () => {
    await textSharing.copyText(syncCode);
    showToast({ message: t('sync.copied') });
  }, t('sync.shareFailed'));

  return (
    <Card>
      <AppText variant="secondary" color="textSecondary">
        {t('sync.codeInstructions')}
      </AppText>
      <View
        accessible
        role="group"
        aria-label={`${t('sync.code')}: ${syncCode}`}
        style={styles.code}
      >
        {syncCode.split(' ').map((group, index) => (
          <AppText
            key={index}
            variant="button"
            align="center"
            maxFontSizeMultiplier={FIXED_SHAPE_MAX_FONT_SCALE}
            style={styles.codeGroup}
          >
            {group}
          </AppText>
        ))}
      </View>
      <Row wrap>
        <Button
          variant="secondary"
          icon={CopyIcon}
          label={t('sync.copy')}
          onPress={copyCode}
          style={styles.button}
        />
        <Button
          variant="secondary"
          icon={ShareIcon}
          label={t('sync.share')}
          onPress={shareCode}
          style={styles.button}
        />
      </Row>
      <Row gap="md">
        <Icon icon={KeyRoundIcon} color="textSecondary" />
        <AppText variant="caption" color="textSecondary">
          {t('sync.codeWarning')}
        </AppText>
      </Row>
    </Card>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  code: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    rowGap: SPACING.xs,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surfaceMuted,
  },
  codeGroup: { minWidth: '23%' },
  button: { flexGrow: 1, minHeight: SIZE.field },
}));
