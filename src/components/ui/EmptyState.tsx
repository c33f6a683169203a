import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { SPACING } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';
import { ILLUSTRATION_IMAGES } from '@assets/images';

import { AppText } from './AppText';
import { Artwork } from './Artwork';
import { Button, type ButtonProps } from './Button';
import { Circle } from './Circle';
import { Column } from './Stack';

const COMPACT_DISC_SIZE = 88;
const DISC_HEIGHT_FRACTION = 0.18;

interface EmptyStateProps {
  illustration: keyof typeof ILLUSTRATION_IMAGES;
  title: string;
  message?: string;
  action?: ButtonProps;
  /** Uses a smaller illustration, for a state that shares the screen with other content. */
  isCompact?: boolean;
}

export function EmptyState({
  illustration,
  title,
  message,
  action,
  isCompact = false,
}: EmptyStateProps): ReactElement {
  const { colors } = useTheme();
  const { height } = useWindowDimensions();
  const discSize = isCompact ? COMPACT_DISC_SIZE : Math.round(height * DISC_HEIGHT_FRACTION);
  return (
    <Column gap={isCompact ? 'md' : 'lg'} style={[styles.state, !isCompact && styles.expanded]}>
      <Circle size={discSize} color={colors.primaryMuted}>
        <Artwork source={ILLUSTRATION_IMAGES[illustration]} size={discSize * 0.8} />
      </Circle>
      <Column gap="xs" style={styles.text}>
        <AppText role="heading" variant={isCompact ? 'button' : 'section'} align="center">
          {title}
        </AppText>
        {message !== undefined && (
          <AppText variant={isCompact ? 'secondary' : 'body'} color="textSecondary" align="center">
            {message}
          </AppText>
        )}
      </Column>
      {action && <Button variant="secondary" style={styles.action} {...action} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  state: { alignItems: 'center', justifyContent: 'center', paddingVertical: SPACING.xs },
  expanded: { flexGrow: 1, paddingVertical: SPACING.xxl },
  action: { paddingHorizontal: SPACING.xxl },
  text: { width: '100%', maxWidth: 320 },
});
