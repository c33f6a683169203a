import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { IconCircle, type IconTone } from '@/components/ui/IconCircle';
import {
  LayoutGridIcon,
  PlusIcon,
  SproutIcon,
  TriangleAlertIcon,
  type IconComponent,
} from '@/components/ui/icons';
import { PressableScale } from '@/components/ui/PressableScale';
import { TileGrid } from '@/components/ui/TileGrid';
import {
  EMPTY_FILTERS,
  READY_TO_TRY_FILTERS,
  type ProgressFilters,
} from '@/domain/progressFilters';
import { DISABLED_OPACITY, RADIUS, SIZE, SPACING } from '@/theme/tokens';
import { createStylesHook } from '@/theme/useTheme';

interface Tile {
  label: string;
  icon: IconComponent;
  tone: IconTone;
  onPress: () => void;
}

export const ActionTiles = memo(function ActionTiles({
  isDisabled = false,
}: {
  isDisabled?: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();

  function openProgress(filters: ProgressFilters): void {
    navigation.navigate('Tabs', { screen: 'Progress', params: { filters } });
  }

  const tiles: Tile[] = [
    {
      label: t('home.quickAdd'),
      icon: PlusIcon,
      tone: 'primary',
      onPress: () => navigation.navigate('QuickAdd'),
    },
    {
      label: t('home.readyToTry'),
      icon: SproutIcon,
      tone: 'muted',
      onPress: () => openProgress(READY_TO_TRY_FILTERS),
    },
    {
      label: t('home.reactions'),
      icon: TriangleAlertIcon,
      tone: 'reaction',
      onPress: () => navigation.navigate('Reactions'),
    },
    {
      label: t('home.progress'),
      icon: LayoutGridIcon,
      tone: 'muted',
      onPress: () => openProgress(EMPTY_FILTERS),
    },
  ];

  return (
    <TileGrid>
      {tiles.map(({ label, icon, tone, onPress }) => (
        <PressableScale
          key={label}
          role="button"
          aria-label={label.replace('\n', ' ')}
          disabled={isDisabled}
          onPress={onPress}
          style={[styles.tile, isDisabled && styles.disabled]}
        >
          <IconCircle icon={icon} tone={isDisabled ? 'untried' : tone} size={SIZE.touchTarget} />
          <AppText variant="captionStrong" align="center" style={styles.label}>
            {label}
          </AppText>
        </PressableScale>
      ))}
    </TileGrid>
  );
});

const useStyles = createStylesHook(({ colors, effects }) => ({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 6,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
    boxShadow: effects.cardShadow,
  },
  label: { marginVertical: 'auto' },
  disabled: { opacity: DISABLED_OPACITY },
}));
