import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import {
  BookOpenIcon,
  HouseIcon,
  LayoutGridIcon,
  PlusIcon,
  SettingsIcon,
  type IconComponent,
} from '@/components/ui/icons';
import { PressableScale } from '@/components/ui/PressableScale';
import { useBottomInset } from '@/hooks/useBottomInset';
import { useAppSelector } from '@/hooks/useStore';
import { selectActiveBaby } from '@/store/selectors';
import { DISABLED_OPACITY, RADIUS, SIZE, SPACING } from '@/theme/tokens';
import { createStylesHook } from '@/theme/useTheme';

import type { TabParamList } from './routes';

const TAB_ICONS: Record<keyof TabParamList, IconComponent> = {
  Home: HouseIcon,
  FoodAtlas: BookOpenIcon,
  Progress: LayoutGridIcon,
  Settings: SettingsIcon,
};

/** VoiceOver announces tabs only inside a 'tabbar', a role that Android rejects. */
const TAB_LIST_ROLE = Platform.OS === 'ios' ? 'tabbar' : 'tablist';

export function FloatingTabBar({ state, navigation }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const bottomInset = useBottomInset();
  const hasBaby = useAppSelector((rootState) => selectActiveBaby(rootState) !== undefined);

  function selectTab(route: { key: string; name: string }): void {
    // `useScrollToTop` listens for this event.
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    navigation.navigate(route.name, undefined, { merge: true });
  }

  return (
    <>
      <View style={[styles.backdrop, { height: bottomInset + SIZE.tabBar / 2 }]} />
      <View style={[styles.bar, { bottom: bottomInset }]}>
        <View accessibilityRole={TAB_LIST_ROLE} style={styles.tabs}>
          {state.routes.map((route, index) => {
            const name = route.name as keyof TabParamList;
            const isSelected = index === state.index;
            const color = isSelected ? 'accent' : 'onTabBar';
            return (
              <PressableScale
                key={route.key}
                role="tab"
                aria-label={t(`tabs.${name}`)}
                aria-selected={isSelected}
                onPress={() => selectTab(route)}
                style={styles.tab}
              >
                <View style={[styles.tabIcon, isSelected && styles.selectedTabIcon]}>
                  <Icon icon={TAB_ICONS[name]} size={22} color={color} />
                </View>
                <AppText variant="tab" color={color} allowFontScaling={false}>
                  {t(`tabs.${name}`)}
                </AppText>
              </PressableScale>
            );
          })}
        </View>
        <PressableScale
          role="button"
          aria-label={t('tabs.action')}
          disabled={!hasBaby}
          onPress={() => navigation.navigate('QuickAdd')}
          style={[styles.action, !hasBaby && styles.disabledAction]}
        >
          <Icon icon={PlusIcon} size={26} color="onAccent" strokeWidth={2.6} />
        </PressableScale>
      </View>
    </>
  );
}

const ACTION_SIZE = SIZE.tabBar - 2 * SPACING.sm;

const useStyles = createStylesHook(({ colors, effects }) => ({
  // Hides the content that would otherwise scroll into view again below the bar.
  backdrop: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    backgroundColor: colors.backgroundGradient[1],
  },
  bar: {
    position: 'absolute',
    right: SPACING.lg,
    left: SPACING.lg,
    height: SIZE.tabBar,
    flexDirection: 'row',
    gap: SPACING.xs,
    padding: SPACING.sm,
    borderRadius: RADIUS.hero,
    backgroundColor: colors.tabBar,
    boxShadow: effects.floatingShadow,
  },
  tabs: { flex: 1, flexDirection: 'row' },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2 },
  tabIcon: {
    width: 48,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: 15,
  },
  selectedTabIcon: { backgroundColor: effects.tabHighlight },
  action: {
    width: ACTION_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.button,
    backgroundColor: colors.accent,
  },
  disabledAction: { opacity: DISABLED_OPACITY },
}));
