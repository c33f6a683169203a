import {
  DefaultTheme,
  NavigationContainer,
  type Theme as NavigationTheme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useMemo, type ReactElement } from 'react';

import { hideToast } from '@/components/ui/Toast';
import { useAppSelector } from '@/hooks/useStore';
import { AchievementsScreen } from '@/screens/AchievementsScreen';
import { BabyEditorScreen } from '@/screens/BabyEditorScreen';
import { BackupScreen } from '@/screens/BackupScreen';
import { FoodDetailScreen } from '@/screens/FoodDetailScreen';
import { HelpScreen } from '@/screens/HelpScreen';
import { ImportPreviewScreen } from '@/screens/ImportPreviewScreen';
import { LinkPhoneScreen } from '@/screens/LinkPhoneScreen';
import { LoadFailureScreen } from '@/screens/LoadFailureScreen';
import { MealReactionScreen } from '@/screens/MealReactionScreen';
import { QuickAddScreen } from '@/screens/QuickAddScreen';
import { ReactionsScreen } from '@/screens/ReactionsScreen';
import { SyncStatusScreen } from '@/screens/SyncStatusScreen';
import { ThemeScreen } from '@/screens/ThemeScreen';
import { TrialEditorScreen } from '@/screens/TrialEditorScreen';
import type { Theme } from '@/theme/theme';
import { useTheme } from '@/theme/useTheme';

import type { RootStackParamList } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

function createNavigationTheme({ colors, colorScheme }: Theme): NavigationTheme {
  const { primary, text, border, surface, backgroundGradient } = colors;
  return {
    ...DefaultTheme,
    dark: colorScheme === 'dark',
    colors: {
      primary,
      text,
      border,
      card: surface,
      background: backgroundGradient[1],
      notification: primary,
    },
  };
}

/** Dismisses the previous screen's toast, whose Undo would be out of context. */
function StackedScreen({ children }: { children: ReactElement }): ReactElement {
  useEffect(hideToast, []);
  return children;
}

/** With Metro's inline requires, `getComponent` evaluates a screen's module when it first opens. */
export function RootNavigator(): ReactElement {
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const hasLoadFailed = useAppSelector((state) => state.session.loadStatus === 'failed');

  return (
    <NavigationContainer theme={navigationTheme}>
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        screenLayout={({ route, children }) =>
          route.name === 'Tabs' ? children : <StackedScreen>{children}</StackedScreen>
        }
      >
        {hasLoadFailed ? (
          <Stack.Screen name="LoadFailure" getComponent={() => LoadFailureScreen} />
        ) : (
          <Stack.Screen name="Tabs" component={TabNavigator} />
        )}
        <Stack.Screen name="FoodDetail" getComponent={() => FoodDetailScreen} />
        <Stack.Screen name="Theme" getComponent={() => ThemeScreen} />
        <Stack.Screen name="Reactions" getComponent={() => ReactionsScreen} />
        <Stack.Screen name="Achievements" getComponent={() => AchievementsScreen} />
        <Stack.Screen name="Backup" getComponent={() => BackupScreen} />
        <Stack.Screen name="SyncStatus" getComponent={() => SyncStatusScreen} />
        <Stack.Screen name="LinkPhone" getComponent={() => LinkPhoneScreen} />
        <Stack.Screen name="Help" getComponent={() => HelpScreen} />
        {/* The key closes this screen when a restore ends a failed load. */}
        <Stack.Screen
          name="ImportPreview"
          navigationKey={String(hasLoadFailed)}
          getComponent={() => ImportPreviewScreen}
        />
        {/* Editors are not native modals, which on iOS would cover toasts and dialogs. */}
        <Stack.Group screenOptions={{ animation: 'slide_from_bottom', animationDuration: 280 }}>
          <Stack.Screen name="QuickAdd" getComponent={() => QuickAddScreen} />
          <Stack.Screen name="TrialEditor" getComponent={() => TrialEditorScreen} />
          <Stack.Screen name="MealReaction" getComponent={() => MealReactionScreen} />
          <Stack.Screen name="BabyEditor" getComponent={() => BabyEditorScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
