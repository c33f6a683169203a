import { useEffect, useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/AppText';
import { Pill } from '@/components/ui/Pill';
import { Column, Row } from '@/components/ui/Stack';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { flushState } from '@/store/persistence/persistenceThunks';
import { FIXED_SHAPE_MAX_FONT_SCALE, GUTTER, SPACING } from '@/theme/tokens';
import { createStylesHook } from '@/theme/useTheme';

const RETRY_INTERVAL_MS = 5000;

/** Shows a banner above `children`, and retries the write, for as long as changes are unstored. */
export function WriteFailureBanner({ children }: { children: ReactNode }): ReactElement {
  const hasWriteFailed = useAppSelector((state) => state.session.hasWriteFailed);
  const insets = useSafeAreaInsets();
  // The banner takes over the status bar's inset.
  const contentInsets = useMemo(
    () => (hasWriteFailed ? { ...insets, top: 0 } : insets),
    [hasWriteFailed, insets],
  );
  return (
    <Column fill>
      {hasWriteFailed && <RetryBanner topInset={insets.top} />}
      <SafeAreaInsetsContext value={contentInsets}>{children}</SafeAreaInsetsContext>
    </Column>
  );
}

function RetryBanner({ topInset }: { topInset: number }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  useAnnouncement(t('storage.writeFailedTitle'));

  useEffect(() => {
    const timer = setInterval(() => void dispatch(flushState()), RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [dispatch]);

  return (
    <Row gap="md" style={[styles.banner, { paddingTop: topInset + SPACING.sm }]}>
      <Column fill role="alert">
        <AppText
          variant="secondaryStrong"
          color="reaction"
          maxFontSizeMultiplier={FIXED_SHAPE_MAX_FONT_SCALE}
        >
          {t('storage.writeFailedTitle')}
        </AppText>
        <AppText
          variant="caption"
          color="reaction"
          maxFontSizeMultiplier={FIXED_SHAPE_MAX_FONT_SCALE}
        >
          {t('storage.writeFailedMessage')}
        </AppText>
      </Column>
      <Pill label={t('common.retry')} onPress={() => void dispatch(flushState())} />
    </Row>
  );
}

const useStyles = createStylesHook(({ status }) => ({
  banner: {
    paddingHorizontal: GUTTER,
    paddingBottom: SPACING.md,
    backgroundColor: status.reaction.background,
  },
}));
