import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { BackupParseResult } from '@/domain/backup';
import type { Meal } from '@/domain/meals';
import type { ProgressFilters } from '@/domain/progressFilters';
import type { Baby, Trial } from '@/domain/records';

export type TabParamList = {
  Home: undefined;
  FoodAtlas: undefined;
  Progress: { filters: ProgressFilters } | undefined;
  Settings: undefined;
};

// An editor receives the version of the record that the user opened, not its id. It compares the
// form with that version to find what the user changed, whatever a pull changes meanwhile.
// Navigating to an open editor only replaces its params, so each form is keyed by its record.
export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  BabyEditor: { baby: Baby } | undefined;
  QuickAdd: { repeatedMeal: Meal } | undefined;
  TrialEditor: { babyId: string; foodId: string; trial?: Trial };
  MealReaction: { meal: Meal };
  FoodDetail: { foodId: string };
  Theme: undefined;
  Reactions: undefined;
  Achievements: undefined;
  Backup: undefined;
  SyncStatus: undefined;
  LinkPhone: undefined;
  Help: undefined;
  ImportPreview: { result: BackupParseResult };
  LoadFailure: undefined;
};

export type StackScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  StackScreenProps<'Tabs'>
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
