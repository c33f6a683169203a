import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ThemeCard } from '@/components/theme/ThemeCard';
import { Icon } from '@/components/ui/Icon';
import { MoonIcon, SmartphoneIcon, SunIcon, type IconComponent } from '@/components/ui/icons';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/ScreenHeader';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Column } from '@/components/ui/Stack';
import { APPEARANCES, THEME_IDS, type Appearance } from '@/domain/themeOptions';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { changeTheme } from '@/store/recordThunks';
import { appearanceSelected } from '@/store/settingsSlice';

const APPEARANCE_ICONS: Record<Appearance, IconComponent> = {
  system: SmartphoneIcon,
  light: SunIcon,
  dark: MoonIcon,
};

export function ThemeScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const selectedAppearance = useAppSelector((state) => state.settings.appearance);
  return (
    <Screen header={<StackHeader title={t('theme.title')} />}>
      <SegmentedControl
        label={t('theme.appearanceLabel')}
        values={APPEARANCES}
        selectedValue={selectedAppearance}
        getLabel={(appearance) => t(`theme.appearance.${appearance}`)}
        renderIcon={(appearance, color) => (
          <Icon icon={APPEARANCE_ICONS[appearance]} size={16} color={color} />
        )}
        onSelect={(appearance) => dispatch(appearanceSelected(appearance))}
      />
      <Column role="radiogroup" aria-label={t('theme.title')} gap="md">
        {THEME_IDS.map((themeId) => (
          <ThemeCard
            key={themeId}
            themeId={themeId}
            onSelect={() => dispatch(changeTheme(themeId))}
          />
        ))}
      </Column>
    </Screen>
  );
}
