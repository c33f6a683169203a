import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorToken } from '@/theme/theme';
import { SPACING } from '@/theme/tokens';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { ChevronRightIcon } from './icons';
import { PressableScale, type PressableScaleProps } from './PressableScale';
import { Column, Row } from './Stack';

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
        <AppText variant="bodyStrong" color={titleColor}>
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
  const label = [rowProps.title, rowProps.subtitle].filter(Boolean).join(', ');
  return (
    <PressableScale
      role={role}
      aria-label={label}
      aria-checked={isChecked}
      disabled={disabled}
      style={style}
      onPress={() => onPress()}
    >
      <ListRow trailing={<Icon icon={ChevronRightIcon} color="textSecondary" />} {...rowProps} />
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.md },
});
