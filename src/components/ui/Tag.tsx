import type { ReactElement, ReactNode } from 'react';

import { RADIUS, SPACING } from '@/theme/tokens';
import { createStylesHook } from '@/theme/useTheme';

import { AppText } from './AppText';
import { Row } from './Stack';

/** Names the background that the tag is shown on. */
export type TagVariant = 'onSurface' | 'onHero';

interface TagProps {
  label: string;
  leading?: ReactNode;
  isEmphasized?: boolean;
  variant?: TagVariant;
}

/** A label in a pill. It is not a control. */
export function Tag({
  label,
  leading,
  isEmphasized = false,
  variant = 'onSurface',
}: TagProps): ReactElement {
  const styles = useStyles();
  return (
    <Row gap="xs" style={[styles.tag, styles[variant]]}>
      {leading}
      <AppText
        variant={variant === 'onHero' ? 'captionStrong' : 'tab'}
        color={isEmphasized ? 'text' : 'textSecondary'}
      >
        {label}
      </AppText>
    </Row>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  tag: { maxWidth: '100%', borderRadius: RADIUS.field },
  onSurface: {
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
    backgroundColor: colors.surfaceMuted,
  },
  onHero: { paddingHorizontal: 10, paddingVertical: 6, backgroundColor: colors.surface },
}));
