import { screen, type userEvent } from '@testing-library/react-native';

import { advanceTimers } from './renderApp';

type User = ReturnType<typeof userEvent.setup>;
type Name = string | RegExp;

/** Presses a button and waits for validation and any screen transition. */
export async function pressButton(user: User, name: Name): Promise<void> {
  await user.press(screen.getByRole('button', { name }));
  await advanceTimers();
}

export async function selectOption(user: User, name: Name): Promise<void> {
  await user.press(screen.getByRole('radio', { name }));
}

/** Replaces the text of the input labelled `label`. */
export async function enterText(user: User, label: string, text: string): Promise<void> {
  await user.paste(screen.getByLabelText(label), text);
}

/** `date` must be in the month that the field labelled `label` shows. */
export async function pickDate(user: User, label: string, date: string): Promise<void> {
  await user.press(screen.getByRole('button', { name: new RegExp(`^${label},`) }));
  await user.press(screen.getByRole('button', { name: date }));
}

export async function toggleTrial(user: User): Promise<void> {
  await user.press(screen.getByRole('switch', { name: 'I’m on a free trial' }));
}

export async function openAddPlan(user: User, serviceName: string): Promise<void> {
  await pressButton(user, 'Add a subscription');
  await pressButton(user, serviceName);
}

export async function openManualEntry(user: User): Promise<void> {
  await pressButton(user, 'Add a subscription');
  await pressButton(user, 'Not listed');
}
