import { FlashList } from '@shopify/flash-list';
import { fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform, ScrollView } from 'react-native';

import type { CalendarDate } from '@/domain/calendarDate';
import { createPickedFile, type FakeServices } from '@test/fakes/fakeServices';

import { advanceTime, runAndFlush } from './environment';
import { getControl, getListedFoodNames, queryModal, type TestElement, type Name } from './queries';

const SHEET_ANIMATION_MS = 1000;
const SCROLL_STEP = 800;

/** With a `tapCount` above 1, every tap arrives before the app renders again. */
export async function pressElement(element: TestElement, tapCount = 1): Promise<void> {
  await runAndFlush(() => {
    for (let index = 0; index < tapCount; index += 1) fireEvent.press(element);
  });
}

export async function pressControl(role: string, name: Name): Promise<void> {
  await pressElement(getControl(role, name));
}

export async function pressButton(name: Name): Promise<void> {
  await pressControl('button', name);
}

/** Replaces the text of the field named `label`. */
export async function enterText(label: string, text: string): Promise<void> {
  const field = screen.getByLabelText(label);
  await runAndFlush(() => fireEvent.changeText(field, text));
}

/** Chooses `date` in the open date picker. */
export async function pickDate(services: FakeServices, date: CalendarDate): Promise<void> {
  const picker = screen.UNSAFE_getByType(services.DatePicker);
  await runAndFlush(() => picker.props.onChange(date));
}

/** Android sends the key to an open `Modal`, and otherwise to `BackHandler`. */
export async function pressAndroidBackKey(): Promise<void> {
  const modal = queryModal();
  await runAndFlush(() =>
    modal ? modal.props.onRequestClose() : DeviceEventEmitter.emit('hardwareBackPress'),
  );
}

/** Presses the button, then sends the measurements that the sheet needs to open and to close. */
export async function openSheet(buttonName: Name): Promise<void> {
  await pressButton(buttonName);
  const layout = { x: 0, y: 0, width: 400, height: 400 };
  const nativeViews = queryModal()!.findAll(({ type }: TestElement) => typeof type === 'string');
  await runAndFlush(() => {
    for (const { props } of nativeViews) {
      props.onLayout?.({ nativeEvent: { layout } });
      props.onContentSizeChange?.(layout.width, layout.height);
    }
  });
  await finishSheetAnimation();
}

export async function finishSheetAnimation(): Promise<void> {
  await advanceTime(SHEET_ANIMATION_MS);
}

export async function openTab(name: string): Promise<void> {
  await pressControl('tab', name);
}

export async function openSettingsRow(title: string): Promise<void> {
  await openTab('Settings');
  await pressButton(new RegExp(`^${title},`));
}

export async function openFoodDetail(foodName: string): Promise<void> {
  await openTab('Foods');
  await enterText('Search foods', foodName);
  await pressButton(new RegExp(`^${foodName},`));
}

export async function startMeal(dishName: string): Promise<void> {
  await pressButton('Log a meal');
  await enterText('Dish name', dishName);
}

export async function saveMeal(): Promise<void> {
  await pressButton(/^Save \d+ trials? for /);
}

export async function logMeal(dishName: string): Promise<void> {
  await startMeal(dishName);
  await saveMeal();
}

export async function pickBackupFile(services: FakeServices, text: string): Promise<void> {
  services.fileService.pickFile.mockResolvedValueOnce(createPickedFile(text));
  await pressButton('Restore a backup');
}

export async function confirmImport(): Promise<void> {
  await pressButton('Replace current data');
  await pressButton('Replace');
}

export async function addBaby(services: FakeServices, name: string): Promise<void> {
  await pressButton('Add baby');
  await enterText('Name', name);
  await pressButton(/^Birth date,/);
  await pickDate(services, '2025-07-01');
  await pressButton('Save baby');
}

/** Scrolls a virtualized list until no new food appears, and returns every food name it showed. */
export async function scrollThroughFoods(): Promise<Set<string>> {
  const list = screen.UNSAFE_getByType(FlashList).findByType(ScrollView);
  const foodNames = new Set<string>();
  for (
    let offset = SCROLL_STEP, previousSize = -1;
    foodNames.size > previousSize;
    offset += SCROLL_STEP
  ) {
    previousSize = foodNames.size;
    for (const foodName of getListedFoodNames()) foodNames.add(foodName);
    await runAndFlush(() =>
      fireEvent.scroll(list, { nativeEvent: { contentOffset: { x: 0, y: offset } } }),
    );
  }
  return foodNames;
}

/** Opens a trial from a recent meal on Home. A meal with no dish name has the name of its food. */
export async function openMealTrial(mealName: string, foodName = mealName): Promise<void> {
  await pressButton(new RegExp(`^${mealName},`));
  await pressButton(new RegExp(`^${foodName}, Trial`));
}

export async function applyFilters(checkboxNames: string[]): Promise<void> {
  await openSheet('Filters');
  for (const name of checkboxNames) await pressControl('checkbox', name);
  await pressButton(/^Show \d+ foods?$/);
  await finishSheetAnimation();
}

/** Android's back key, or the iOS swipe on a screen that has asked to intercept it. */
export async function performSystemBack(): Promise<void> {
  if (Platform.OS === 'android') return pressAndroidBackKey();
  const [nativeScreen] = screen.UNSAFE_getAllByProps({ preventNativeDismiss: true });
  await runAndFlush(() =>
    nativeScreen!.props.onNativeDismissCancelled({ nativeEvent: { dismissCount: 1 } }),
  );
}
