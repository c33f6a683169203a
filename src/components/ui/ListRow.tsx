import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useLayoutClass } from '@/hooks/useLayout';
import { joinLabelParts } from '@/i18n/formatters';
import type { ColorToken } from '@/theme/theme';
import { SPACING } from '@/theme/tokens';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { ChevronRightIcon } from './icons';
import { PressableScale, type PressableScaleProps } from './PressableScale';
import { Column, Row } from './Stack';

/** Keeps a long word on one line beside the row's picture. */
const TITLE_MAX_FONT_SCALE = 1.7;

interface ListRowProps {
  leading: ReactNode;
  title: string;
  titleColor?: ColorToken;
  subtitle?: string;
  subtitleColor?: ColorToken;
  trailing?: ReactNode;
}

/** A row of a `ListCard` that only displays. */
export function ListRow({
  leading,
  title,
  titleColor,
  subtitle,
  subtitleColor = 'textSecondary',
  trailing,
}: ListRowProps): ReactElement {
  return (
    <Row gap="md" style={styles.row}>
      {leading}
      <Column fill>
        <AppText
          variant="bodyStrong"
          color={titleColor}
          maxFontSizeMultiplier={TITLE_MAX_FONT_SCALE}
        >
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="caption" color={subtitleColor}>
            {subtitle}
          </AppText>
        )}
      </Column>
      {trailing}
    </Row>
  );
}

type PressableListRowProps = ListRowProps &
  Partial<Pick<PressableScaleProps, 'role' | 'aria-checked' | 'disabled' | 'style'>> & {
    onPress: () => void;
  };

/** By default a button with a chevron. */
export function PressableListRow({
  role = 'button',
  'aria-checked': isChecked,
  disabled,
  style,
  onPress,
  ...rowProps
}: PressableListRowProps): ReactElement {
  const hasChevron = useLayoutClass() !== 'stacked';
  const label = joinLabelParts([rowProps.title, rowProps.subtitle]);
  return (
    <PressableScale
      role={role}
      aria-label={label}
      aria-checked={isChecked}
      disabled={disabled}
      style={style}
      onPress={() => onPress()}
    >
      <ListRow
        trailing={hasChevron && <Icon icon={ChevronRightIcon} color="textSecondary" />}
        {...rowProps}
      />
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.md },
});
