import { screen, within } from '@testing-library/react-native';
import { Modal } from 'react-native';

export type TestElement = ReturnType<typeof screen.getByRole>;
export type Name = string | RegExp;

export const DISCLAIMER = 'Checked is a log count, not a safety claim.';
export const CONSULT_NOTE = /^Talk to a pediatrician or allergist/;

/** Returns the topmost open sheet or dialog. */
export function queryModal(): TestElement | undefined {
  return screen.UNSAFE_queryAllByType(Modal).at(-1);
}

/** Returns a control that the user can reach: while a sheet or dialog is open, one inside it. */
export function getControl(role: string, name: Name): TestElement {
  return within(queryModal() ?? screen.UNSAFE_root).getByRole(role, { name });
}

export function getButton(name: Name): TestElement {
  return getControl('button', name);
}

export function queryButton(name: Name): TestElement | null {
  return screen.queryByRole('button', { name });
}

export function getHeading(name: Name): TestElement {
  return screen.getByRole('heading', { name });
}

export function getLabel({ props }: TestElement): string {
  return props['aria-label'] ?? props.accessibilityLabel;
}

/** Returns the accessible names of the matching elements, in display order. */
export function getLabels(role: string, name?: Name): string[] {
  return screen.queryAllByRole(role, { name }).map(getLabel);
}

/** Returns the names of the foods that have an atlas row or a grid cell. */
export function getListedFoodNames(): string[] {
  return getLabels('button', /, \d+ trials?/).map((label) => label.split(',')[0]!);
}

/** Returns each "Label: 3" on the screen, or in the group named `groupLabel`, by label. */
export function getCounts(groupLabel?: string): Record<string, number> {
  const container = groupLabel ? within(screen.getByLabelText(groupLabel)) : screen;
  const entries = container.getAllByRole('group', { name: /: \d+$/ }).map(({ props }) => {
    const [label, count] = props['aria-label'].split(': ');
    return [label, Number(count)];
  });
  return Object.fromEntries(entries);
}
