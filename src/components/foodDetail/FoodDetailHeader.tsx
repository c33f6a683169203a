import type { ReactElement } from 'react';

import { BabyAvatar } from '@/components/baby/BabyAvatar';
import { AppText } from '@/components/ui/AppText';
import { BackButton } from '@/components/ui/ScreenHeader';
import { Row } from '@/components/ui/Stack';
import type { Baby } from '@/domain/records';
import { HEADER_MAX_FONT_SCALE, RADIUS, SIZE, SPACING } from '@/theme/tokens';
import { createStylesHook } from '@/theme/useTheme';

/** The back button, and the baby whose status the screen shows. */
export function FoodDetailHeader({ baby }: { baby: Baby }): ReactElement {
  const styles = useStyles();
  return (
    <Row gap="lg" style={styles.header}>
      <BackButton />
      <Row style={styles.baby}>
        <BabyAvatar baby={baby} size={32} />
        <AppText
          variant="secondaryStrong"
          numberOfLines={2}
          maxFontSizeMultiplier={HEADER_MAX_FONT_SCALE}
        >
          {baby.name}
        </AppText>
      </Row>
    </Row>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  header: { justifyContent: 'space-between' },
  baby: {
    flexShrink: 1,
    minHeight: SIZE.touchTarget,
    paddingLeft: 6,
    paddingRight: SPACING.lg,
    borderRadius: RADIUS.hero,
    backgroundColor: colors.surface,
  },
}));
