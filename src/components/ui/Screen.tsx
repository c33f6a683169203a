import { LinearGradient } from 'expo-linear-gradient';
import { useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBottomInset, useContentBottomPadding } from '@/hooks/useBottomInset';
import { GUTTER, SPACING } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

interface ScreenProps {
  /** Stays at the top, below the status bar. */
  header?: ReactNode;
  /** Fills the header and the status bar. */
  headerColor?: string;
  /** Stays at the bottom, above the keyboard and the home indicator. */
  footer?: ReactNode;
  /**
   * 'scroll' scrolls the children, and 'form' also keeps the focused field above the keyboard.
   * With 'list' the child scrolls itself.
   */
  layout?: 'scroll' | 'form' | 'list';
  /** For the 'form' layout: the height to keep visible below the focused field. */
  focusClearance?: number;
  children: ReactNode;
}

/** The root of every screen. It owns the background, the safe areas and the keyboard. */
export function Screen({
  header,
  headerColor,
  footer,
  layout = 'scroll',
  focusClearance = SPACING.xxxl,
  children,
}: ScreenProps): ReactElement {
  const { colors } = useTheme();
  const { top: topInset } = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const contentBottomPadding = useContentBottomPadding();
  const [footerHeight, setFooterHeight] = useState(0);

  // The keyboard covers the home indicator, so the footer then needs only its own padding.
  const openKeyboardOffset = bottomInset - SPACING.md;
  const contentStyle = [
    styles.content,
    { paddingBottom: footer ? SPACING.md : contentBottomPadding },
  ];

  return (
    <LinearGradient colors={colors.backgroundGradient} locations={[0, 0.6]} style={styles.screen}>
      <View style={{ paddingTop: topInset, backgroundColor: headerColor }}>
        {header && <View style={styles.header}>{header}</View>}
      </View>
      {layout === 'scroll' && (
        <ScrollView contentContainerStyle={contentStyle}>{children}</ScrollView>
      )}
      {layout === 'form' && (
        <KeyboardAwareScrollView
          bottomOffset={footerHeight - openKeyboardOffset + focusClearance}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="interactive"
          contentContainerStyle={contentStyle}
        >
          {children}
        </KeyboardAwareScrollView>
      )}
      {layout === 'list' && children}
      {footer && (
        <KeyboardStickyView
          enabled={layout === 'form'}
          offset={{ opened: openKeyboardOffset }}
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          style={[
            styles.footer,
            { paddingBottom: bottomInset, backgroundColor: colors.backgroundGradient[1] },
          ]}
        >
          {footer}
        </KeyboardStickyView>
      )}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: {
    gap: SPACING.md,
    paddingHorizontal: GUTTER,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.sm,
  },
  content: { flexGrow: 1, gap: SPACING.md, paddingHorizontal: GUTTER, paddingTop: SPACING.sm },
  footer: { gap: SPACING.sm, paddingHorizontal: GUTTER, paddingTop: SPACING.md },
});
