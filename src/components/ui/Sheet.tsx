import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBottomInset } from '@/hooks/useBottomInset';
import { GUTTER, RADIUS, SPACING, SPRING } from '@/theme/tokens';
import { createStylesHook } from '@/theme/useTheme';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { XIcon } from './icons';
import { Column, Row } from './Stack';

const SHEET_SPRING = { ...SPRING, overshootClamping: true };

interface SheetProps {
  title: string;
  subtitle?: string;
  /** Stays at the bottom. It can close the sheet with `useBottomSheet().forceClose`. */
  footer: ReactNode;
  /** Called after the sheet has slid away. The parent then unmounts it. */
  onClose: () => void;
  children: ReactNode;
}

/**
 * A bottom sheet that opens when mounted. The `Modal` puts it above the tab bar, confines screen
 * readers to it and receives Android's back key.
 */
export function Sheet({ title, subtitle, footer, onClose, children }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top: topInset } = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const sheetRef = useRef<BottomSheet>(null);
  const [footerHeight, setFooterHeight] = useState(0);

  function closeSheet(): void {
    sheetRef.current?.forceClose();
  }

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={closeSheet}
    >
      <GestureHandlerRootView>
        <BottomSheet
          ref={sheetRef}
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          enablePanDownToClose
          enableOverDrag={false}
          overDragResistanceFactor={0}
          topInset={topInset + SPACING.xxl}
          animationConfigs={SHEET_SPRING}
          backdropComponent={SheetBackdrop}
          backgroundComponent={SheetBackground}
          handleComponent={SheetHandle}
          onClose={onClose}
        >
          <BottomSheetScrollView>
            <Column gap="lg" style={[styles.content, { paddingBottom: footerHeight + SPACING.sm }]}>
              <Row>
                <Column fill>
                  <AppText role="heading" variant="section">
                    {title}
                  </AppText>
                  {subtitle !== undefined && (
                    <AppText variant="secondary" color="textSecondary">
                      {subtitle}
                    </AppText>
                  )}
                </Column>
                <IconButton icon={XIcon} label={t('common.close')} onPress={closeSheet} />
              </Row>
              {children}
            </Column>
          </BottomSheetScrollView>
          <View
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            style={[styles.footer, { paddingBottom: bottomInset }]}
          >
            {footer}
          </View>
        </BottomSheet>
      </GestureHandlerRootView>
    </Modal>
  );
}

function SheetBackdrop({ style, ...backdropProps }: BottomSheetBackdropProps): ReactElement {
  const styles = useStyles();
  return (
    <BottomSheetBackdrop
      {...backdropProps}
      accessible={false}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      style={[style, styles.backdrop]}
    />
  );
}

function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, useStyles().background]} />;
}

function SheetHandle(): ReactElement {
  return <View style={useStyles().handle} />;
}

const useStyles = createStylesHook(({ colors, effects }) => ({
  backdrop: { backgroundColor: effects.scrim },
  background: {
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
    pointerEvents: 'none',
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginVertical: SPACING.sm,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.border,
  },
  content: { paddingHorizontal: GUTTER },
  footer: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    paddingHorizontal: GUTTER,
    paddingTop: SPACING.md,
    backgroundColor: colors.surface,
  },
}));
