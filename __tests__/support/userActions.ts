import { fireEvent, screen } from '@testing-library/react-native';

import { flushUpdates } from './renderApp';

type Name = string | RegExp;

/** When a sheet or a dialog repeats a name from the screen below, the topmost wins. */
async function pressByRole(role: string, name: Name) {
  const elements = await screen.findAllByRole(role, { name });
  fireEvent.press(elements[elements.length - 1]);
  await flushUpdates();
}

export function pressButton(name: Name) {
  return pressByRole('button', name);
}

export function pressTab(name: Name) {
  return pressByRole('tab', name);
}

export function pressCheckbox(name: Name) {
  return pressByRole('checkbox', name);
}

export function pressRadio(name: Name) {
  return pressByRole('radio', name);
}

export async function enterText(label: Name, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await flushUpdates();
}

/** Opens the date picker through the button `name` and picks `date`. */
export async function pickDate(name: Name, date: string) {
  await pressButton(name);
  await enterText('Date picker', date);
  await pressButton('Done');
}

/** Opens the filter chip `chipName` and ticks `optionName` in its sheet. */
export async function selectFilter(chipName: Name, optionName: Name) {
  await pressButton(chipName);
  await pressCheckbox(optionName);
  await pressButton('Done');
}
