import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useCloseScreen } from '@/hooks/useCloseScreen';
import { FIXED_SHAPE_MAX_FONT_SCALE, HEADER_MAX_FONT_SCALE, SIZE, SPACING } from '@/theme/tokens';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { ChevronLeftIcon, XIcon } from './icons';
import { Column, Row } from './Stack';

/** Leaves the screen. An editor, which slides up, has a cross in place of the chevron. */
export function BackButton({ isEditor = false }: { isEditor?: boolean }): ReactElement {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  return (
    <IconButton
      icon={isEditor ? XIcon : ChevronLeftIcon}
      label={t(isEditor ? 'common.close' : 'common.back')}
      onPress={closeScreen}
    />
  );
}

export function StackHeader({
  title,
  isEditor,
}: {
  title: string;
  isEditor?: boolean;
}): ReactElement {
  return (
    <Row>
      <BackButton isEditor={isEditor} />
      <AppText
        role="heading"
        variant="button"
        align="center"
        numberOfLines={2}
        maxFontSizeMultiplier={HEADER_MAX_FONT_SCALE}
        style={styles.stackTitle}
      >
        {title}
      </AppText>
    </Row>
  );
}

/** A longer title, which holds a long name, uses a smaller size. */
const MAX_LARGE_TITLE_LENGTH = 28;

interface TabHeaderProps {
  title: string;
  subtitle?: string;
  trailing?: ReactNode;
}

export function TabHeader({ title, subtitle, trailing }: TabHeaderProps): ReactElement {
  return (
    <Row>
      <Column fill>
        <AppText
          role="heading"
          variant={title.length > MAX_LARGE_TITLE_LENGTH ? 'section' : 'title'}
          maxFontSizeMultiplier={FIXED_SHAPE_MAX_FONT_SCALE}
        >
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText color="textSecondary" maxFontSizeMultiplier={HEADER_MAX_FONT_SCALE}>
            {subtitle}
          </AppText>
        )}
      </Column>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  stackTitle: { flex: 1, marginRight: SIZE.touchTarget + SPACING.sm },
});
